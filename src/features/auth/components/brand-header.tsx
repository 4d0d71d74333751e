import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Logo } from '@/components/ui/logo';

import { BrandIdentity } from './brand-identity';

const MIN_FULL_HEADER_WINDOW_HEIGHT_PX = 700;

/** The panel above the form on a phone. In a short window it takes one line, so that the form fits. */
export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  if (height >= MIN_FULL_HEADER_WINDOW_HEIGHT_PX) {
    return (
      <View className="pb-8 pt-9">
        <BrandIdentity logoSize={64} />
      </View>
    );
  }
  return (
    <View className="-ms-2 flex-row items-center py-3">
      <Logo size={48} />
      <AppText variant="title" color="on-primary">
        {t('common.appName')}
      </AppText>
    </View>
  );
}
