import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { PressableRow } from './pressable-row';
import { TONE_STYLES } from './tone.styles';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** The current setting, shown at the end of the row. */
  value?: string;
  /** A control at the end of the row. */
  accessory?: ReactNode;
  /** Without it the row only displays. */
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** When defined, the row is one option of a radio group. */
  isChecked?: boolean;
}

export function ListRow({
  label,
  description,
  icon,
  value,
  accessory,
  onPress,
  hasChevron = false,
  isDestructive = false,
  isSelected,
  isChecked,
}: ListRowProps): ReactElement {
  const tone = isDestructive ? 'danger' : 'accent';
  return (
    <PressableRow
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      isSelected={isSelected}
      onPress={onPress}
      className="min-h-[52px] py-2.5"
    >
      {icon !== undefined && (
        <View
          className={clsx('h-8 w-8 items-center justify-center rounded-sm', TONE_STYLES[tone].tintClassName)}
        >
          <Icon name={icon} size={18} color={tone} />
        </View>
      )}
      <View className="flex-1">
        {/* The value moves below the label when both do not fit. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText color={isDestructive ? 'danger' : 'foreground'} className="shrink">
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="secondary" color="foreground-muted" className="shrink">
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="secondary" color="foreground-muted">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
      {isChecked === true && <Icon name="checkmark" color="accent" />}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </PressableRow>
  );
}
