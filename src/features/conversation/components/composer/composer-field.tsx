import type { ReactElement } from 'react';

import { useScriptTextStyle } from '@/theme/script-font.context';
import { useTheme } from '@/theme/theme.provider';

import { ComposerInput } from './composer-input';
import type { ComposerInputProps } from './composer-input.types';

export function ComposerField({
  label,
  ...inputProps
}: ComposerInputProps & { label: string }): ReactElement {
  const { colors } = useTheme();
  const fontStyle = useScriptTextStyle('regular');
  return (
    <ComposerInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors['foreground-muted']}
      className="max-h-36 min-h-11 min-w-0 flex-1 rounded-xl bg-input-background px-4 py-[11px] font-regular text-body text-foreground"
      style={fontStyle}
      {...inputProps}
    />
  );
}
