import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import type { ActiveCall } from '@/domains/calling/active-call';
import { useCalling } from '@/domains/calling/calling.provider';

import { useCallStatusText } from '../../hooks/use-call-status-text.hook';

interface CallHeaderProps {
  activeCall: ActiveCall;
  /** Undefined while the stage shows the title and the status. */
  title: string | undefined;
  participantCount: number;
  onShowParticipants: () => void;
}

export function CallHeader({
  activeCall,
  title,
  participantCount,
  onShowParticipants,
}: CallHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { calls } = useCalling();
  const statusText = useCallStatusText(activeCall);
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className="w-16">
        <IconButton
          icon="chevron-down"
          iconColor="on-primary"
          label={t('calls.minimise')}
          onPress={() => calls.setMinimised(true)}
        />
      </View>
      <View className="flex-1">
        {title !== undefined && (
          <>
            <AppText
              role="heading"
              weight="semibold"
              color="on-primary"
              numberOfLines={1}
              className="text-center"
            >
              {title}
            </AppText>
            <AppText
              variant="caption"
              color="on-primary-muted"
              numberOfLines={1}
              className="text-center tabular-nums"
            >
              {statusText}
            </AppText>
          </>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('calls.participants.count', { count: participantCount })}
        onPress={onShowParticipants}
        className="h-11 min-w-16 flex-row items-center justify-center gap-1.5 rounded-full hover:bg-on-primary/10 active:bg-on-primary/15"
      >
        <Icon name="people" size={18} color="on-primary" />
        <AppText variant="secondary" weight="semibold" color="on-primary">
          {participantCount}
        </AppText>
      </Pressable>
    </View>
  );
}
