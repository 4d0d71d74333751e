import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { PressableRow, type PressableRowProps } from '@/components/ui/pressable-row';

import { useParty } from '../../hooks/use-party.hook';

interface PhoneRowProps extends Omit<PressableRowProps, 'children'> {
  phoneNumber: string | null;
  description: string;
  accessory: ReactNode;
}

export function PhoneRow({ phoneNumber, description, accessory, ...rowProps }: PhoneRowProps): ReactElement {
  const { avatar, name, nameDirection } = useParty({ userId: null, phoneNumber });
  return (
    <PressableRow className="min-h-[60px] py-2" {...rowProps}>
      <Avatar {...avatar} size={42} />
      <View className="flex-1">
        <AppText weight="semibold" direction={nameDirection} numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary" color="foreground-muted" numberOfLines={1}>
          {description}
        </AppText>
      </View>
      {accessory}
    </PressableRow>
  );
}
