import { useQuery } from '@tanstack/react-query';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { Skeleton } from '@/components/ui/skeleton';
import { useSession } from '@/domains/session/session.provider';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { loadEmojiCatalog } from '../emoji.catalog';
import { DEFAULT_EMOJI_PREFERENCES, type EmojiPreferences } from '../rules/emoji-preferences.rules';
import { EMOJI_COLUMN_COUNT } from '../rules/emoji-rows.rules';
import { EmojiBrowser } from './emoji-browser';

const CACHE_KEY = 'emoji-preferences';
const SKELETON_ROW_COUNT = 8;

function EmojiSkeleton(): ReactElement {
  return (
    <Skeleton>
      {range(SKELETON_ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row items-center justify-around px-1">
          {range(EMOJI_COLUMN_COUNT).map((columnIndex) => (
            <View key={columnIndex} className="h-8 w-8 rounded-full bg-divider" />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

/** The content of a sheet that offers every emoji. A selection closes the sheet. */
export function EmojiPicker({ onSelect }: { onSelect: (emoji: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { cache } = useSession();
  const closeSheet = useCloseSheet();
  const { data, isError, refetch } = useQuery({
    queryKey: ['emoji-picker'],
    queryFn: async () => ({
      catalog: await loadEmojiCatalog(),
      preferences: (await cache.get<EmojiPreferences>(CACHE_KEY)) ?? DEFAULT_EMOJI_PREFERENCES,
    }),
    // Each opening reads the preferences again.
    gcTime: 0,
  });

  function renderContent(): ReactElement {
    if (isError) return <ErrorState message={t('conversation.emoji.loadFailed')} onRetry={() => refetch()} />;
    if (data === undefined) return <EmojiSkeleton />;
    return (
      <EmojiBrowser
        catalog={data.catalog}
        initialPreferences={data.preferences}
        onChangePreferences={(preferences) => cache.set(CACHE_KEY, preferences).catch(logBackgroundError)}
        onSelect={(emoji) => {
          onSelect(emoji);
          closeSheet();
        }}
      />
    );
  }

  return <View className="h-[420px] shrink">{renderContent()}</View>;
}
