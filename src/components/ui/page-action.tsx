import type { ReactElement } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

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
  if (variant === 'tonal') return <IconButton {...buttonProps} />;
  // A phone's bar is padded for plain icons; a filled button aligns with the screen's margin.
  return (
    <View className="me-2 medium:me-0">
      <IconButton variant="primary" {...buttonProps} />
    </View>
  );
}
