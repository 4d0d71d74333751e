import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';

import type { TabName } from '../routes.types';
import type { TabDefinition } from '../tabs.types';

export interface TabSelectionProps {
  tabs: TabDefinition[];
  selectedTab: TabDefinition | undefined;
  onSelect: (tabName: TabName) => void;
}

interface TabButtonsProps extends TabSelectionProps {
  direction: 'row' | 'column';
}

export function TabButtons({ tabs, selectedTab, onSelect, direction }: TabButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" className={direction === 'row' ? 'flex-row' : 'gap-1 self-stretch'}>
      {tabs.map((tab) => {
        const isSelected = tab === selectedTab;
        const badgeId = `tab-badge-${tab.name}`;
        return (
          <Pressable
            key={tab.name}
            role="tab"
            aria-label={t(`navigation.tabs.${tab.name}`)}
            aria-selected={isSelected}
            aria-describedby={badgeId}
            onPress={() => onSelect(tab.name)}
            className={clsx(
              'group items-center gap-0.5 rounded-md py-1.5 active:opacity-60',
              // A tab is as wide as its label needs, and all share the remaining width.
              direction === 'row' && 'shrink grow',
            )}
          >
            <View
              className={clsx(
                'h-8 w-14 items-center justify-center rounded-lg',
                isSelected
                  ? 'bg-accent-tint group-hover:bg-accent-tint'
                  : 'bg-transparent group-hover:bg-accent/5',
              )}
            >
              <Icon
                name={isSelected ? tab.selectedIcon : tab.icon}
                color={isSelected ? 'accent' : 'foreground-muted'}
              />
              <View id={badgeId} className="absolute -top-1 start-8">
                {tab.Badge !== undefined && !isSelected && <tab.Badge />}
              </View>
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'accent' : 'foreground-muted'}
              numberOfLines={direction === 'row' ? 1 : 2}
              className={clsx('text-center', direction === 'row' && 'px-0.5')}
              maxFontSizeMultiplier={1.4}
            >
              {t(`navigation.tabs.${tab.name}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
