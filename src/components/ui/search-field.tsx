import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/theme/theme.provider';
import { useTextInputStyle } from '@/theme/use-text-input-style.hook';

import { Icon } from './icon';
import { IconButton } from './icon-button';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  autoFocus,
  className,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyle = useTextInputStyle();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-md border bg-input-background ps-3',
        isFocused ? 'border-accent' : 'border-input-background',
        className,
      )}
    >
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        className="min-h-11 min-w-0 flex-1 py-2 pe-2 font-regular text-[16px] text-foreground"
        style={inputStyle}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors['foreground-muted']}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          iconColor="foreground-muted"
          label={t('ui.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
