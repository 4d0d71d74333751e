import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { ComposerInputProps } from './composer-input.types';

/** On a phone the return key starts a new line, so no key command applies, and the input grows by itself. */
export function ComposerInput({
  keyCommands: _keyCommands,
  ...inputProps
}: ComposerInputProps): ReactElement {
  return <TextInput multiline {...inputProps} />;
}
