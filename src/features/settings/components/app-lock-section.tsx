import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/ui/list-group';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import { useToast } from '@/components/ui/toast.provider';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import type { AppLockService } from '../services/app-lock.service';

export function AppLockSection({ appLock }: { appLock: AppLockService }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { preferences } = useStore(appLock.state);

  const lockChange = useAction(async (isEnabled: boolean) => {
    const result = await appLock.setLockEnabled(isEnabled, t('settings.appLock.confirmPrompt'));
    if (result === 'noScreenLock') showToast(t('settings.appLock.noScreenLock'), 'warning');
  });
  const appSwitcherChange = useAction((isHidden: boolean) => appLock.setHiddenInAppSwitcher(isHidden));

  return (
    <View>
      <SectionLabel label={t('settings.appLock.section')} />
      <ListGroup>
        <SwitchRow
          icon="finger-print"
          label={t('settings.appLock.label')}
          description={t('settings.appLock.description')}
          value={preferences.isLockEnabled}
          onChange={lockChange.run}
        />
        <SwitchRow
          icon="eye-off"
          label={t('settings.appSwitcher.label')}
          description={t(
            Platform.OS === 'android'
              ? 'settings.appSwitcher.androidDescription'
              : 'settings.appSwitcher.description',
          )}
          value={preferences.isHiddenInAppSwitcher}
          onChange={appSwitcherChange.run}
        />
      </ListGroup>
    </View>
  );
}
