import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DetailHeader } from '@/components/ui/detail-header';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ConversationCallButtons } from '@/domains/calling/components/conversation-call-buttons';
import { useUser } from '@/domains/directory/use-user.hook';
import { formatJobDescription } from '@/domains/directory/user.utils';
import { ConversationAvatar } from '@/domains/messaging/components/conversation-avatar';
import { useConversationTitle } from '@/domains/messaging/hooks/use-conversation-title.hook';
import { useTypingLabel } from '@/domains/messaging/hooks/use-typing-label.hook';
import type { ConversationIdentity } from '@/domains/messaging/messaging.types';
import type { Conversation } from '@/infrastructure/api/api.generated';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';
import { joinDetails } from '@/infrastructure/text/bidi.utils';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { useInfoPanel } from '../hooks/use-info-panel.hook';

/** In a narrower window, the lock icon replaces the label. */
const MIN_ARCHIVE_LABEL_WINDOW_WIDTH_PX = 375;

type ConversationHeaderProps = ConversationIdentity & Pick<Conversation, 'archived' | 'memberCount'>;

/** Takes single fields, because every message and receipt replaces the conversation object. */
export const ConversationHeader = memo(function ConversationHeader(
  conversation: ConversationHeaderProps,
): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useBackAction();
  const isLarge = useBreakpoint('large');
  const infoPanel = useInfoPanel();
  const title = useConversationTitle(conversation);
  const typingLabel = useTypingLabel(conversation);
  const peer = useUser(conversation.peerId);
  const peerDescription = peer === undefined ? '' : formatJobDescription(peer);
  const description =
    conversation.type === 'group'
      ? t('groups.memberCount', { count: conversation.memberCount })
      : peerDescription;
  const archiveLabel = conversation.archived ? t('conversation.archive.on') : '';
  const isCompact = useWindowDimensions().width < MIN_ARCHIVE_LABEL_WINDOW_WIDTH_PX && description !== '';
  const subtitle = typingLabel ?? joinDetails([isCompact ? '' : archiveLabel, description]);
  const infoLabel = t(`conversation.info.${conversation.type}`);

  function showInfo(): void {
    if (infoPanel.isAvailable) infoPanel.togglePanel();
    else navigation.navigate('ConversationInfo', { conversationId: conversation.id });
  }

  return (
    <DetailHeader
      onBack={goBack}
      title={
        <Pressable
          role="button"
          accessibilityHint={infoLabel}
          onPress={showInfo}
          className="min-h-[54px] flex-row items-center gap-2.5 rounded-md active:opacity-60"
        >
          <ConversationAvatar conversation={conversation} size={40} />
          <View className="flex-1">
            <AppText role="heading" weight="semibold" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle !== '' && (
              <View className="flex-row items-center gap-1">
                {conversation.archived && typingLabel === null && (
                  <Icon name="lock-closed" size={11} label={isCompact ? archiveLabel : undefined} />
                )}
                <AppText
                  variant="caption"
                  color={typingLabel === null ? 'foreground-muted' : 'accent'}
                  numberOfLines={typingLabel === null ? 2 : 1}
                  className="shrink"
                >
                  {subtitle}
                </AppText>
              </View>
            )}
          </View>
        </Pressable>
      }
      actions={
        <>
          {peer?.active !== false && <ConversationCallButtons conversationId={conversation.id} />}
          {isLarge && (
            <IconButton
              icon="search-outline"
              label={t('conversation.search.placeholder')}
              onPress={() => navigation.navigate('ConversationSearch', { conversationId: conversation.id })}
            />
          )}
          {isLarge && <IconButton icon="information-circle-outline" label={infoLabel} onPress={showInfo} />}
        </>
      }
    />
  );
});
