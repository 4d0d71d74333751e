import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { type Tone, TONE_STYLES } from './tone.styles';

interface InlineAlertProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** A "card" sits inside a form; a "banner" spans the screen below its header. */
  shape?: 'card' | 'banner';
  action?: ReactNode;
}

export function InlineAlert({
  message,
  tone = 'danger',
  icon = TONE_STYLES[tone].icon,
  shape = 'card',
  action,
}: InlineAlertProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2',
        shape === 'card' ? 'rounded-md p-3' : 'px-4 py-2',
        TONE_STYLES[tone].tintClassName,
      )}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText role="alert" aria-live="polite" variant="secondary" color={tone} className="flex-1">
        {message}
      </AppText>
      {action}
    </View>
  );
}
