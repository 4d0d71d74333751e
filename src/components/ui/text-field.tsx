import { clsx } from 'clsx';
import { type ReactElement, type Ref, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/theme/theme.provider';
import { useTextInputStyle } from '@/theme/use-text-input-style.hook';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';

export interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

const LEFT_TO_RIGHT_INPUT_MODES: TextInputProps['inputMode'][] = [
  'decimal',
  'email',
  'numeric',
  'tel',
  'url',
];

function getBorderClassName(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-outline';
}

/** A labelled input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  icon,
  hint,
  errorMessage,
  secureTextEntry = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyle = useTextInputStyle();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const messageId = useId();
  const hasError = errorMessage !== undefined;
  const isLeftToRight = LEFT_TO_RIGHT_INPUT_MODES.includes(inputProps.inputMode);

  return (
    <View className="gap-1.5">
      <AppText variant="secondary" weight="semibold">
        {label}
      </AppText>
      <View className="min-h-[52px] flex-row items-center gap-2.5 pe-1 ps-3.5">
        {/* The border is a layer of its own, so that its width changes without moving the text. */}
        <View
          className={clsx(
            'pointer-events-none absolute inset-0 rounded-md',
            isFocused ? 'border-2' : 'border',
            getBorderClassName(hasError, isFocused),
          )}
        />
        {icon !== undefined && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={hasError || hint !== undefined ? messageId : undefined}
          className="min-w-0 flex-1 self-stretch py-3 pe-2 font-regular text-[16px] text-foreground"
          style={[inputStyle, isLeftToRight && { writingDirection: 'ltr' }, style]}
          placeholderTextColor={colors['foreground-muted']}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={20}
            iconColor="foreground-muted"
            label={isRevealed ? t('ui.hidePassword') : t('ui.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {hasError && (
        <AppText id={messageId} role="alert" variant="secondary" color="danger">
          {errorMessage}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText id={messageId} variant="secondary" color="foreground-muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
