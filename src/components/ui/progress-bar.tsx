import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 rounded-full bg-divider"
    >
      <View className="h-2 min-w-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
