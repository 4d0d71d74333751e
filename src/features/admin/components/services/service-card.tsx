import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { StatusBadge } from '@/components/ui/status-badge';
import { type Tone, TONE_STYLES } from '@/components/ui/tone.styles';
import type { EndpointState, ServiceName, ServiceStatus } from '@/infrastructure/api/api.generated';

/** `settingNames` are the server's environment variables, which are the same in every language. */
const SERVICES: Record<ServiceName, { icon: IconName; settingNames: string }> = {
  mail: { icon: 'mail-outline', settingNames: 'SMTP_URL' },
  phone_push: { icon: 'phone-portrait-outline', settingNames: 'PUSH_RELAY_URL' },
  web_push: { icon: 'desktop-outline', settingNames: 'WEB_PUSH_HOSTS' },
  conferencing: { icon: 'videocam-outline', settingNames: 'JANUS_URL, JANUS_API_SECRET' },
  turn: { icon: 'git-network-outline', settingNames: 'TURN_URLS, TURN_SECRET' },
};

const STATE_TONES: Record<EndpointState | 'notConfigured', Tone> = {
  reachable: 'success',
  unreachable: 'danger',
  rejected: 'danger',
  unchecked: 'accent',
  notConfigured: 'foreground-muted',
};

function StatusRow({ text, state }: { text: string; state: keyof typeof STATE_TONES }): ReactElement {
  const { t } = useTranslation();
  const tone = STATE_TONES[state];
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="secondary" selectable className="min-w-0 shrink grow basis-36">
          {text}
        </AppText>
        <StatusBadge tone={tone} icon={TONE_STYLES[tone].icon} label={t(`services.states.${state}`)} />
      </View>
      {(state === 'unreachable' || state === 'rejected') && (
        <AppText variant="secondary" color="danger">
          {t(`services.advice.${state}`)}
        </AppText>
      )}
    </View>
  );
}

export function ServiceCard({ status: { service, endpoints } }: { status: ServiceStatus }): ReactElement {
  const { t } = useTranslation();
  const { icon, settingNames } = SERVICES[service];
  const name = t(`services.${service}.name`);

  return (
    <View role="group" aria-label={name} className="rounded-lg border border-divider large:flex-row">
      <View className="flex-row gap-3 p-4 large:flex-1">
        <IconTile icon={icon} />
        <View className="flex-1">
          <AppText role="heading" weight="semibold">
            {name}
          </AppText>
          <AppText variant="secondary" color="foreground-muted">
            {t(`services.${service}.description`)}
          </AppText>
        </View>
      </View>
      <View className="justify-center gap-3 border-t border-divider px-4 py-3 large:w-2/5 large:border-t-0">
        {endpoints.length === 0 && (
          <StatusRow state="notConfigured" text={t('services.requiredSettings', { settingNames })} />
        )}
        {endpoints.map(({ address, state }) => (
          <StatusRow key={address} state={state} text={address} />
        ))}
      </View>
    </View>
  );
}
