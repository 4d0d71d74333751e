import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';

interface ThreadNoticeProps {
  icon?: IconName;
  children: ReactNode;
}

export function ThreadNotice({ icon, children }: ThreadNoticeProps): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-8 pb-1 pt-3">
      {icon !== undefined && <Icon name={icon} size={12} />}
      <AppText variant="caption" color="foreground-muted" className="shrink text-center">
        {children}
      </AppText>
    </View>
  );
}
