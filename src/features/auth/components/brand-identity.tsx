import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Logo } from '@/components/ui/logo';

/** The share of the logo's width that lies between its edge and the speech bubble. */
const LOGO_PADDING_RATIO = 0.2;

export function BrandIdentity({ logoSize }: { logoSize: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View className="pb-1" style={{ marginStart: -logoSize * LOGO_PADDING_RATIO }}>
        <Logo size={logoSize} />
      </View>
      <AppText variant="display" color="on-primary">
        {t('common.appName')}
      </AppText>
      <AppText color="on-primary-muted">{t('auth.brand.tagline')}</AppText>
    </View>
  );
}
