import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { SectionLabel } from '@/components/ui/section-label';
import { VirtualList } from '@/components/ui/virtual-list';
import { hasHoverPointer } from '@/infrastructure/feedback/pointer';

import type { EmojiCategory, EmojiEntry } from '../emoji.catalog';
import { addRecentEmoji, type EmojiPreferences } from '../rules/emoji-preferences.rules';
import {
  buildEmojiRows,
  EMOJI_COLUMN_COUNT,
  type EmojiRow,
  type EmojiSection,
} from '../rules/emoji-rows.rules';
import { CategoryTabs } from './category-tabs';
import { EmojiButton } from './emoji-button';
import { SkinToneButton, SkinToneOptions } from './skin-tone-options';

const ROW_HEIGHT_PX = 44;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

interface EmojiBrowserProps {
  catalog: EmojiEntry[];
  initialPreferences: EmojiPreferences;
  onChangePreferences: (preferences: EmojiPreferences) => void;
  onSelect: (emoji: string) => void;
}

export function EmojiBrowser({
  catalog,
  initialPreferences,
  onChangePreferences,
  onSelect,
}: EmojiBrowserProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<LegendListRef>(null);
  const [query, setQuery] = useState('');
  const [preferences, setPreferences] = useState(initialPreferences);
  const [isChoosingSkinTone, setIsChoosingSkinTone] = useState(false);
  const [topSection, setTopSection] = useState<EmojiSection>('recent');
  const rows = useMemo(() => buildEmojiRows(catalog, preferences, query), [catalog, preferences, query]);

  function selectEmoji(emoji: string): void {
    // The state keeps the earlier recent emoji, so that the rows do not move while the sheet closes.
    onChangePreferences(addRecentEmoji(preferences, emoji));
    onSelect(emoji);
  }

  function selectSkinTone(skinTone: number): void {
    setIsChoosingSkinTone(false);
    setPreferences({ ...preferences, skinTone });
    onChangePreferences({ ...preferences, skinTone });
  }

  function scrollToCategory(category: EmojiCategory): void {
    const index = rows.findIndex(({ section }) => section === category);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function renderRow(row: EmojiRow): ReactElement {
    if (row.type === 'heading')
      return <SectionLabel label={t(`conversation.emoji.sections.${row.section}`)} />;
    return (
      <View className="flex-row px-1">
        {row.emojis.map((emoji) => (
          <View key={emoji} className="items-center" style={{ width: `${100 / EMOJI_COLUMN_COUNT}%` }}>
            <EmojiButton emoji={emoji} onPress={() => selectEmoji(emoji)} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-1 py-1 pe-2 ps-3">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('conversation.emoji.search')}
          autoFocus={hasHoverPointer()}
          className="flex-1"
        />
        <SkinToneButton
          skinTone={preferences.skinTone}
          isExpanded={isChoosingSkinTone}
          onPress={() => setIsChoosingSkinTone(!isChoosingSkinTone)}
        />
      </View>
      {isChoosingSkinTone && <SkinToneOptions skinTone={preferences.skinTone} onSelect={selectSkinTone} />}
      {!isChoosingSkinTone && query.trim() === '' && (
        <CategoryTabs
          selectedSection={topSection === 'recent' ? 'people' : topSection}
          onSelect={scrollToCategory}
        />
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('chats.search.noResults', { query: query.trim() })}
          description={t('conversation.emoji.noResultsHint')}
        />
      ) : (
        <VirtualList
          key={query}
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item }) => renderRow(item)}
          estimatedItemSize={ROW_HEIGHT_PX}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems: [topRow] }) =>
            topRow && setTopSection(topRow.item.section)
          }
        />
      )}
    </>
  );
}
