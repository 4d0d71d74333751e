import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { DirectionView } from '@/components/ui/direction-view';
import { useTheme } from '@/theme/theme.provider';
import { fontFamilies, radiiPx, textSizesPx } from '@/theme/tokens';

import { extractOneTimeCode, ONE_TIME_CODE_LENGTH } from '../one-time-code.rules';

interface OneTimeCodeFieldProps {
  ref: RefObject<OtpInputRef | null>;
  hasError: boolean;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
}

export function OneTimeCodeField({ ref, hasError, onChange, onFilled }: OneTimeCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <DirectionView direction="ltr">
      <OtpInput
        ref={ref}
        numberOfDigits={ONE_TIME_CODE_LENGTH}
        type="numeric"
        // The caret's animation requests the native driver, which browsers lack.
        hideStick={Platform.OS === 'web'}
        focusColor={hasError ? colors.danger : colors.accent}
        onTextChange={onChange}
        onFilled={onFilled}
        textProps={{ maxFontSizeMultiplier: 1.5 }}
        textInputProps={{
          'aria-label': t('auth.code.label'),
          // The library's own limit and filter would cut off or refuse a pasted "123 456".
          maxLength: undefined,
          onChangeText: (text) => ref.current?.setValue(extractOneTimeCode(text)),
        }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            height: 58,
            borderRadius: radiiPx.md,
            borderColor: hasError ? colors.danger : colors.outline,
          },
          focusedPinCodeContainerStyle: { borderWidth: 2 },
          pinCodeTextStyle: {
            color: colors.foreground,
            fontFamily: fontFamilies.semibold,
            fontSize: textSizesPx.title.fontSize,
          },
        }}
      />
    </DirectionView>
  );
}
