import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';

import { useAppLock } from '../app-lock.provider';
import { AppLockSection } from '../components/app-lock-section';
import { DeviceList } from '../components/device-list';
import { Footnote } from '../components/footnote';
import { SettingsPage } from '../components/settings-page';

export function SecurityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appLock = useAppLock();
  return (
    <SettingsPage title={t('settings.security.title')}>
      <ListGroup>
        <ListRow
          icon="lock-closed"
          label={t('settings.password.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
      {appLock && <AppLockSection appLock={appLock} />}
      <View>
        <SectionLabel label={t('settings.devices.title')} />
        <DeviceList />
      </View>
      <Footnote text={t('settings.devices.footnote')} />
    </SettingsPage>
  );
}
