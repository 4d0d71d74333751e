import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { type Tone, TONE_STYLES } from './tone.styles';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone = 'accent', icon }: StatusBadgeProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TONE_STYLES[tone].tintClassName,
      )}
    >
      {icon !== undefined && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="caption" weight="semibold" color={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
