import type { TextFieldProps } from '@/components/ui/text-field';

/** For text that the keyboard must not correct, such as an address or a revealed password. */
export const VERBATIM_FIELD_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} satisfies Partial<TextFieldProps>;

export const PASSWORD_FIELD_PROPS = {
  ...VERBATIM_FIELD_PROPS,
  icon: 'lock-closed-outline',
  secureTextEntry: true,
} satisfies Partial<TextFieldProps>;

/** Keeps the keyboard open while the return key moves on. react-native-web reads only `blurOnSubmit`. */
export const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} satisfies Partial<TextFieldProps>;

/** The return key closes the keyboard. */
export const LAST_FIELD_PROPS = {
  enterKeyHint: 'done',
  submitBehavior: 'blurAndSubmit',
  blurOnSubmit: true,
} satisfies Partial<TextFieldProps>;
