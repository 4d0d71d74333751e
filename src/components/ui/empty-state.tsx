import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { type Tone, TONE_STYLES } from './tone.styles';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  description,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-4 px-8 py-4"
    >
      <View
        className={clsx('h-20 w-20 items-center justify-center rounded-xl', TONE_STYLES[tone].tintClassName)}
      >
        <Icon name={icon} size={36} color={tone} />
      </View>
      <View className="max-w-80 gap-1">
        <AppText variant="subtitle" className="text-center">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="foreground-muted" className="text-center">
            {description}
          </AppText>
        )}
      </View>
      {action}
    </ScrollView>
  );
}
