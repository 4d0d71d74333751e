import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DirectionView } from '@/components/ui/direction-view';
import { playGestureHaptic } from '@/infrastructure/feedback/haptics';

const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '*', '0', '#'];
const MIN_KEY_SIZE_PX = 52;
const MAX_KEY_SIZE_PX = 76;
const KEY_WINDOW_HEIGHT_RATIO = 0.09;

interface KeypadProps {
  onPressKey: (key: string) => void;
  /** A row below the keys. */
  children?: ReactNode;
}

/** A telephone keypad, which runs left to right in every language. */
export function Keypad({ onPressKey, children }: KeypadProps): ReactElement {
  const keySize = clamp(
    useWindowDimensions().height * KEY_WINDOW_HEIGHT_RATIO,
    MIN_KEY_SIZE_PX,
    MAX_KEY_SIZE_PX,
  );
  const rowGap = (keySize - MIN_KEY_SIZE_PX) / 2 + 4;

  function pressKey(key: string): void {
    playGestureHaptic();
    onPressKey(key);
  }

  return (
    <DirectionView direction="ltr" className="w-[306px] self-center" style={{ rowGap }}>
      {chunk(KEYS, 3).map((rowKeys) => (
        <View key={rowKeys.join()} className="flex-row justify-around">
          {rowKeys.map((key) => (
            <Pressable
              key={key}
              role="button"
              aria-label={key}
              onPress={() => pressKey(key)}
              className="items-center justify-center rounded-full bg-input-background hover:bg-accent/10 active:bg-accent/20"
              style={{ width: keySize, height: keySize }}
            >
              <AppText variant="display" weight="regular" allowFontScaling={false} className="select-none">
                {key}
              </AppText>
            </Pressable>
          ))}
        </View>
      ))}
      {children}
    </DirectionView>
  );
}
