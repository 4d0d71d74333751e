import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface PanelProps {
  /** Runs from 0 (closed) to 1 (open). */
  progress: SharedValue<number>;
  heading: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}
