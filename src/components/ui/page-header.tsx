import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { AppText } from './app-text';
import { DetailHeader } from './detail-header';
import { Icon, type IconName } from './icon';

interface PageHeaderProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Used on a phone. A wide window has the rail instead. */
  onBack?: () => void;
  actions?: ReactNode;
}

/** The top of a page that fills the width beside the rail. On a phone it is a bar. */
export function PageHeader({ icon, title, subtitle, onBack, actions }: PageHeaderProps): ReactElement {
  const isWide = useBreakpoint('medium');
  const wideTitleVariant = useBreakpoint('large') ? 'display' : 'title';

  const heading = (
    <View>
      <AppText
        role="heading"
        variant={isWide ? wideTitleVariant : 'subtitle'}
        color={isWide ? 'heading' : 'foreground'}
        numberOfLines={2}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant={isWide ? 'secondary' : 'caption'} color="foreground-muted" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </View>
  );

  if (!isWide) return <DetailHeader title={heading} onBack={onBack} actions={actions} />;
  return (
    <View className="flex-row items-center gap-4 px-4 pb-1 pt-6 large:px-8">
      <View className="h-[52px] w-[52px] items-center justify-center rounded-md bg-accent-tint">
        <Icon name={icon} size={28} color="accent" />
      </View>
      <View className="flex-1">{heading}</View>
      <View className="flex-row items-center gap-3">{actions}</View>
    </View>
  );
}
