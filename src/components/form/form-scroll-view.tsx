import type { PropsWithChildren, ReactElement } from 'react';

import { KeyboardAwareScrollView } from '@/components/ui/keyboard/keyboard-controller';

/** Room for the focused field's error message and a side panel's footer. */
const KEYBOARD_CLEARANCE_PX = 150;

/** Scrolls the focused field clear of the keyboard. Its content fills at least the available height. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE_PX}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
