import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { Button } from './button';
import type { IconName } from './icon';
import { IconButton } from './icon-button';

interface PageActionProps {
  icon: IconName;
  label: string;
  variant?: 'primary' | 'tonal';
  onPress: (event: GestureResponderEvent) => void;
}

/** An action of a `PageHeader`. It shows its label where there is room. */
export function PageAction({ variant = 'primary', ...buttonProps }: PageActionProps): ReactElement {
  const isLarge = useBreakpoint('large');
  if (isLarge) return <Button size="compact" variant={variant} {...buttonProps} />;
  return <IconButton variant={variant === 'primary' ? 'primary' : 'plain'} {...buttonProps} />;
}
