import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { VirtualList } from '@/components/ui/virtual-list';
import { formatJobDescription } from '@/domains/directory/user.utils';

import { useParty } from '../../hooks/use-party.hook';
import type { Tile } from '../../rules/call-layout.rules';
import { AudioStateIcon } from './audio-state-icon';

const ESTIMATED_ROW_HEIGHT_PX = 80;

function RosterRow({ tile }: { tile: Tile }): ReactElement {
  const { t } = useTranslation();
  const { avatar, name, nameDirection, user } = useParty(tile);

  function getDescription(): string {
    if (tile.isOwn) return t('contacts.you');
    if (!tile.isConnected) return t('calls.status.connecting');
    if (tile.userId === null) return t('telephony.phone');
    return user === undefined ? '' : formatJobDescription(user);
  }

  return (
    <View className="pb-2">
      <View
        role="group"
        aria-label={name}
        className={clsx(
          'w-full max-w-content flex-row items-center gap-3 self-center rounded-lg border-2 bg-call-tile py-2.5 pe-4 ps-3',
          tile.isSpeaking ? 'border-highlight' : 'border-call-tile',
        )}
      >
        <Avatar {...avatar} />
        <View className="flex-1">
          <AppText weight="semibold" direction={nameDirection} color="on-primary" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="secondary" color="on-primary-muted" numberOfLines={1}>
            {getDescription()}
          </AppText>
        </View>
        <AudioStateIcon tile={tile} size={22} />
      </View>
    </View>
  );
}

/** The participants of a call without video. */
export function AudioRoster({ tiles }: { tiles: Tile[] }): ReactElement {
  return (
    <VirtualList
      tabIndex={0}
      data={tiles}
      keyExtractor={(tile) => tile.participantId}
      renderItem={({ item }) => <RosterRow tile={item} />}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
    />
  );
}
