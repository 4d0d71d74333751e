import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/theme.provider';
import type { ColorToken } from '@/theme/tokens';

export function Spinner({ color = 'accent' }: { color?: ColorToken }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={t('ui.loading')} />;
}
