import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';

import type { StageLayout, Tile } from '../../rules/call-layout.rules';
import { AudioStateIcon } from './audio-state-icon';

interface OverflowBarProps {
  layout: StageLayout;
  tiles: Tile[];
  maxTileCount: number;
  onPress: () => void;
}

/** Counts the participants that the stage has no room for, and names the speaker, who may be one of them. */
export function OverflowBar({ layout, tiles, maxTileCount, onPress }: OverflowBarProps): ReactElement | null {
  const { t } = useTranslation();
  const speakerTile = tiles.find((tile) => tile.isSpeaking);
  const speaker = useUser(speakerTile?.userId ?? null);
  const getUserName = useUserName();
  if (tiles.length <= maxTileCount) return null;

  return (
    <View className="w-full max-w-content self-center px-2 pt-2">
      <Pressable
        role="button"
        className="min-h-11 flex-row items-center gap-2 rounded-lg bg-call-tile px-3 active:opacity-70"
        onPress={onPress}
      >
        <Icon name="people" size={18} color="on-primary-muted" />
        <AppText
          variant="secondary"
          weight="semibold"
          color="on-primary"
          numberOfLines={1}
          className="shrink"
        >
          {layout.type === 'roster'
            ? t('calls.participants.count', { count: tiles.length })
            : t('conferences.audioOnlyCount', { count: tiles.length - maxTileCount })}
        </AppText>
        {speakerTile !== undefined && (
          <View className="flex-1 flex-row items-center justify-end gap-1.5">
            <AudioStateIcon tile={speakerTile} size={16} />
            <AppText variant="secondary" color="on-primary" numberOfLines={1} className="shrink">
              {speakerTile.isOwn ? t('contacts.you') : getUserName(speaker)}
            </AppText>
          </View>
        )}
      </Pressable>
    </View>
  );
}
