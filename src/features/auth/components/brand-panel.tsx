import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';

import { BrandIdentity } from './brand-identity';
import { BrandRings } from './brand-rings';

const STATEMENTS = [
  { key: 'selfHosted', icon: 'server-outline' },
  { key: 'membersOnly', icon: 'people-outline' },
  { key: 'twoStep', icon: 'shield-checkmark-outline' },
] as const;

/** The panel beside the form in a wide window. */
export function BrandPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-[45%] justify-end gap-8 bg-brand p-8 large:p-16">
      <BrandRings size={720} />
      <BrandIdentity logoSize={96} />
      <View className="gap-4 border-t border-on-primary/15 pt-8">
        {STATEMENTS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <View className="h-10 w-10 items-center justify-center rounded-md bg-on-primary/10">
              <Icon name={icon} size={20} color="highlight" />
            </View>
            <AppText color="on-primary" className="flex-1">
              {t(`auth.brand.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
