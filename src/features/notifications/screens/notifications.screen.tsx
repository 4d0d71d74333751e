import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import { Footnote } from '@/features/settings/components/footnote';
import { SettingsPage } from '@/features/settings/components/settings-page';
import type { PushTopic } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';

import { useNotificationSettings } from '../notification-settings.context';
import {
  type NotificationPreferences,
  PREVIEW_LEVELS,
  PUSH_TOPICS,
} from '../rules/notification-preferences.rules';

const TOPIC_ICONS: Record<PushTopic, IconName> = {
  directMessages: 'chatbubble',
  groupMessages: 'people',
  mentions: 'at',
  calls: 'call',
  meetings: 'calendar',
};

interface OptionsProps {
  preferences: NotificationPreferences;
  onChange: (changes: Partial<NotificationPreferences>) => void;
}

function TopicOptions({ preferences, onChange }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionLabel label={t('notifications.topics.section')} />
      <ListGroup>
        {PUSH_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            label={t(`notifications.topics.${topic}.label`)}
            description={t(`notifications.topics.${topic}.description`)}
            value={preferences[topic]}
            onChange={(isOn) => onChange({ [topic]: isOn })}
          />
        ))}
      </ListGroup>
    </View>
  );
}

function PreviewOptions({ preferences, onChange }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('notifications.preview.section')}>
      <SectionLabel label={t('notifications.preview.section')} />
      <ListGroup>
        {PREVIEW_LEVELS.map((previewLevel) => (
          <ListRow
            key={previewLevel}
            label={t(`notifications.preview.${previewLevel}`)}
            isChecked={previewLevel === preferences.previewLevel}
            onPress={() => onChange({ previewLevel })}
          />
        ))}
      </ListGroup>
    </View>
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const deviceKind = useDependencies().device.platform === 'web' ? 'browser' : 'phone';
  const settings = useNotificationSettings();
  const { permission, preferences, hasRemoteDelivery } = useStore(settings.state);
  const update = useAction(async (changes: Partial<NotificationPreferences>) => {
    if (changes.isEnabled && permission === 'prompt') await settings.requestPermission();
    await settings.updatePreferences(changes);
  });
  const isOn = permission === 'granted' && preferences.isEnabled;

  return (
    <SettingsPage title={t('notifications.title')}>
      {permission === 'denied' && <PermissionNotice message={t(`notifications.denied.${deviceKind}`)} />}
      <ListGroup>
        <SwitchRow
          icon="notifications"
          label={t('notifications.allow.label')}
          description={t('notifications.allow.description')}
          value={isOn}
          isDisabled={permission === 'denied'}
          onChange={(isEnabled) => update.run({ isEnabled })}
        />
        {isOn && (
          <SwitchRow
            icon="volume-high"
            label={t('notifications.sound.label')}
            description={t('notifications.sound.description')}
            value={preferences.hasSound}
            onChange={(hasSound) => update.run({ hasSound })}
          />
        )}
      </ListGroup>
      {isOn && (
        <>
          {hasRemoteDelivery === false && <Footnote text={t(`notifications.localOnly.${deviceKind}`)} />}
          <TopicOptions preferences={preferences} onChange={update.run} />
          <PreviewOptions preferences={preferences} onChange={update.run} />
          {hasRemoteDelivery === true && <Footnote text={t(`notifications.preview.remote.${deviceKind}`)} />}
        </>
      )}
    </SettingsPage>
  );
}
