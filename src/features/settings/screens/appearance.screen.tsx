import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { Appearance } from '@/theme/theme.provider';

import { APPEARANCES, useAppearance } from '../appearance.provider';
import { Footnote } from '../components/footnote';
import { SettingsPage } from '../components/settings-page';

const ICONS: Record<Appearance, IconName> = { system: 'contrast', light: 'sunny', dark: 'moon' };

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { appearance, chooseAppearance } = useAppearance();
  return (
    <SettingsPage title={t('settings.appearance.title')}>
      <View role="radiogroup" aria-label={t('settings.appearance.title')}>
        <ListGroup>
          {APPEARANCES.map((option) => (
            <ListRow
              key={option}
              icon={ICONS[option]}
              label={t(`settings.appearance.${option}`)}
              isChecked={option === appearance}
              onPress={() => chooseAppearance(option)}
            />
          ))}
        </ListGroup>
      </View>
      <Footnote text={t('settings.appearance.footnote')} />
    </SettingsPage>
  );
}
