import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable } from 'react-native';

import { KEYBOARD_SCROLL_PROPS } from './virtual-list.constants';

/** A virtualised list that fills its parent and recycles its rows. */
export function VirtualList<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactElement {
  const { t } = useTranslation();
  const { onRefresh } = props;

  function handlePull(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onRefresh?.();
  }

  return (
    <>
      {/* A screen reader's alternative to pulling. */}
      {onRefresh && Platform.OS !== 'web' && (
        <Pressable
          role="button"
          aria-label={t('ui.refresh')}
          onPress={() => onRefresh()}
          className="absolute h-px w-px"
        />
      )}
      <LegendList
        recycleItems
        style={{ flex: 1 }}
        {...KEYBOARD_SCROLL_PROPS}
        {...props}
        onRefresh={onRefresh && handlePull}
      />
    </>
  );
}
