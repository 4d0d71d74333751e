import { type ReactElement, useLayoutEffect } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';

import { hasHoverPointer } from '@/infrastructure/feedback/pointer.web';

import type { ComposerInputProps } from './composer-input.types';

/** Safari reports the Enter that confirms an input method's composition with this code and no `isComposing`. */
const INPUT_METHOD_KEY_CODE = 229;

function fitHeightToContent(textArea: HTMLTextAreaElement): void {
  textArea.style.height = 'auto';
  // Reading `scrollHeight` forces a layout, which an empty field does not need.
  if (textArea.value !== '') textArea.style.height = `${textArea.scrollHeight}px`;
}

export function ComposerInput({ ref, keyCommands, ...inputProps }: ComposerInputProps): ReactElement {
  useLayoutEffect(() => {
    if (ref.current instanceof HTMLTextAreaElement) fitHeightToContent(ref.current);
  }, [ref, inputProps.value]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const keyEvent = event.nativeEvent;
    if (!(keyEvent instanceof KeyboardEvent) || !hasHoverPointer()) return;
    if (keyEvent.shiftKey || keyEvent.isComposing || keyEvent.keyCode === INPUT_METHOD_KEY_CODE) return;

    const runCommand = keyCommands[keyEvent.key];
    if (runCommand === undefined) return;
    event.preventDefault();
    runCommand();
  }

  return (
    <TextInput
      ref={ref}
      multiline
      numberOfLines={1}
      autoFocus={hasHoverPointer()}
      onKeyPress={handleKeyPress}
      {...inputProps}
    />
  );
}
