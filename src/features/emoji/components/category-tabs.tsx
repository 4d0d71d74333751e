import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';

import { EMOJI_CATEGORIES, type EmojiCategory } from '../emoji.catalog';
import type { EmojiSection } from '../rules/emoji-rows.rules';

interface CategoryTabsProps {
  selectedSection: EmojiSection;
  onSelect: (category: EmojiCategory) => void;
}

export function CategoryTabs({ selectedSection, onSelect }: CategoryTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row border-b border-divider">
      {EMOJI_CATEGORIES.map(({ name, icon }) => {
        const isSelected = name === selectedSection;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`conversation.emoji.sections.${name}`)}
            onPress={() => onSelect(name)}
            className="h-11 flex-1 items-center justify-center hover:bg-accent/5 active:opacity-60"
          >
            <Icon name={icon} size={20} color={isSelected ? 'accent' : 'foreground-muted'} />
            {isSelected && <View className="absolute bottom-0 h-[3px] w-6 rounded-t-xs bg-accent" />}
          </Pressable>
        );
      })}
    </View>
  );
}
