import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/icon';
import type { DeliveryState } from '@/infrastructure/api/api.generated';
import type { ColorToken } from '@/theme/tokens';

import type { OutboxEntry } from '../outbox/outbox.rules';

export type MessageState = OutboxEntry['state'] | DeliveryState;

export const DELIVERY_STATE_STYLES: Record<
  MessageState,
  { icon: IconName; listColor: ColorToken; bubbleColor: ColorToken }
> = {
  pending: { icon: 'time-outline', listColor: 'foreground-muted', bubbleColor: 'on-primary-muted' },
  sent: { icon: 'checkmark', listColor: 'foreground-muted', bubbleColor: 'on-primary-muted' },
  delivered: { icon: 'checkmark-done', listColor: 'foreground-muted', bubbleColor: 'on-primary-muted' },
  read: { icon: 'checkmark-done-circle', listColor: 'accent', bubbleColor: 'highlight' },
  failed: { icon: 'alert-circle', listColor: 'danger', bubbleColor: 'on-primary-danger' },
};

interface DeliveryIconProps {
  state: MessageState;
  isInBubble?: boolean;
}

export function DeliveryIcon({ state, isInBubble = false }: DeliveryIconProps): ReactElement {
  const { t } = useTranslation();
  const { icon, listColor, bubbleColor } = DELIVERY_STATE_STYLES[state];
  return (
    <Icon
      name={icon}
      size={16}
      color={isInBubble ? bubbleColor : listColor}
      label={t(`conversation.delivery.${state}`)}
    />
  );
}
