import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, View } from 'react-native';

import { AppText } from '../app-text';
import { Icon, type IconName } from '../icon';

interface FilterChipProps {
  label: string;
  icon?: IconName;
  onPress: (event: GestureResponderEvent) => void;
  /** Defined while the filter is set. */
  onClear?: () => void;
}

export function FilterChip({ label, icon, onPress, onClear }: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const isSet = onClear !== undefined;
  const contentColor = isSet ? 'on-primary' : 'foreground-muted';

  return (
    <View className="max-w-full flex-row">
      {/* The pill is a layer of its own, so that the targets above it are 44 pt high. */}
      <View
        className={clsx(
          'absolute inset-x-0 inset-y-1.5 rounded-full border',
          isSet ? 'border-primary bg-primary' : 'border-divider bg-transparent',
        )}
      />
      <Pressable
        role="button"
        onPress={onPress}
        className={clsx(
          'min-h-11 shrink flex-row items-center gap-1.5 rounded-full py-3 ps-3.5 hover:opacity-90 active:opacity-60',
          isSet ? 'pe-0' : 'pe-3',
        )}
      >
        {icon !== undefined && <Icon name={icon} size={15} color={contentColor} />}
        <AppText
          variant="secondary"
          weight="medium"
          color={contentColor}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
        {!isSet && <Icon name="chevron-down" size={15} />}
      </Pressable>
      {isSet && (
        <Pressable
          role="button"
          aria-label={t('ui.clearFilter', { label })}
          onPress={onClear}
          className="-ms-2.5 w-11 items-end justify-center rounded-full pe-3 hover:opacity-80 active:opacity-60"
        >
          <Icon name="close" size={16} color="on-primary" />
        </Pressable>
      )}
    </View>
  );
}
