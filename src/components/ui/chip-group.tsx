import { clsx } from 'clsx';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';

import { useLayoutDirection } from '@/theme/direction.context';

import { AppText } from './app-text';

interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: ChipOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Wraps instead of scrolling, which a mouse cannot do sideways. */
  isWrapped?: boolean;
}

/** A row of chips of which exactly one is selected. It scrolls when the labels do not fit. */
export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
  isWrapped = false,
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [selectedCentre, setSelectedCentre] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // From right to left, a browser's scroll offsets are negative and end at 0.
  const minOffset =
    useLayoutDirection() === 'rtl' && Platform.OS === 'web' ? viewportWidth - contentWidth : 0;

  useEffect(() => {
    if (viewportWidth === 0) return;
    scrollViewRef.current?.scrollTo({
      x: minOffset + Math.max(0, selectedCentre - viewportWidth / 2),
      animated: false,
    });
  }, [minOffset, selectedCentre, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      horizontal={!isWrapped}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View role="tablist" className={clsx('flex-row gap-x-2 px-4', isWrapped && 'flex-wrap')}>
        {options.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Pressable
              key={value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              onLayout={({ nativeEvent: { layout } }) => {
                if (isSelected) setSelectedCentre(layout.x + layout.width / 2);
              }}
              className="group min-h-11 min-w-11 justify-center rounded-full active:opacity-60"
            >
              <View
                className={clsx(
                  'rounded-full px-3.5 py-1.5',
                  isSelected
                    ? 'bg-primary group-hover:bg-primary/90'
                    : 'bg-input-background group-hover:bg-accent-tint',
                )}
              >
                <AppText
                  variant="secondary"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'on-primary' : 'foreground-muted'}
                >
                  {label}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
