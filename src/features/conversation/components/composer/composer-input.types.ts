import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Handlers by `KeyboardEvent.key`, for a physical keyboard. */
export type KeyCommands = Partial<Record<string, () => void>>;

export interface ComposerInputProps extends TextInputProps {
  ref: RefObject<TextInput | null>;
  keyCommands: KeyCommands;
}
