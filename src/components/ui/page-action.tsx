import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { Button } from './button';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { useIsPageWide } from './use-is-page-wide.hook';

interface PageActionProps {
  icon: IconName;
  label: string;
  variant?: 'primary' | 'tonal';
  onPress: (event: GestureResponderEvent) => void;
}

/** An action of a `PageHeader`. It shows its label where there is room. */
export function PageAction({ variant = 'primary', ...buttonProps }: PageActionProps): ReactElement {
  const isWide = useIsPageWide();
  if (isWide) return <Button size="compact" variant={variant} {...buttonProps} />;
  return <IconButton variant={variant === 'primary' ? 'primary' : 'plain'} {...buttonProps} />;
}
