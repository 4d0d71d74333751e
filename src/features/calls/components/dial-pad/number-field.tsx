import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';

const MIN_FONT_SIZE_PX = 19;
const MAX_FONT_SIZE_PX = 40;
/** This many digits fit the narrowest screen at MAX_FONT_SIZE_PX. */
const FULL_SIZE_DIGIT_COUNT = 10;

interface NumberFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

/** A field, so that a number can be pasted or typed on a keyboard. A `Keypad` replaces the phone's own. */
export function NumberField({ label, value, onChangeText, onSubmit }: NumberFieldProps): ReactElement {
  const fittingSize = (MAX_FONT_SIZE_PX * FULL_SIZE_DIGIT_COUNT) / Math.max(value.length, 1);
  return (
    <DirectionView direction="ltr">
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus
        autoComplete="off"
        inputMode="none"
        submitBehavior="submit"
        maxFontSizeMultiplier={1.2}
        className="h-16 text-center font-semibold tracking-[1.5px] text-foreground outline-none"
        style={{ fontSize: clamp(fittingSize, MIN_FONT_SIZE_PX, MAX_FONT_SIZE_PX), writingDirection: 'ltr' }}
      />
    </DirectionView>
  );
}
