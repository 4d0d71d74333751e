import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DeliveryIcon, type MessageState } from '@/domains/messaging/components/delivery-icon';
import type { ColorToken } from '@/theme/tokens';

export interface BubbleFooterProps {
  label: string;
  color: ColorToken;
  deliveryState: MessageState | null;
  className?: string;
}

export function BubbleFooter({ label, color, deliveryState, className }: BubbleFooterProps): ReactElement {
  return (
    <View className={clsx('ms-auto max-w-full flex-row items-center gap-1 self-end', className)}>
      <AppText variant="caption" color={color} className="shrink select-none">
        {label}
      </AppText>
      {deliveryState !== null && <DeliveryIcon state={deliveryState} isInBubble />}
    </View>
  );
}
