import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { StatusBadge } from '@/components/ui/status-badge';
import { type Tone, TONE_STYLES } from '@/components/ui/tone.styles';
import type { SipRegistrationState, TelephonySettings } from '@/infrastructure/api/api.generated';

const STATE_TONES: Record<SipRegistrationState, Tone> = {
  not_configured: 'foreground-muted',
  connecting: 'accent',
  registered: 'success',
  rejected: 'danger',
  unreachable: 'danger',
  janus_unavailable: 'danger',
};

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-divider px-4 py-3">
      <AppText variant="secondary" color="foreground-muted">
        {label}
      </AppText>
      <AppText variant="secondary" selectable className="max-w-full shrink">
        {value}
      </AppText>
    </View>
  );
}

export function ExchangeCard({ settings }: { settings: TelephonySettings }): ReactElement {
  const { t } = useTranslation();
  const { state, exchange, activeCallCount } = settings;
  const tone = STATE_TONES[state];
  return (
    <View
      role="group"
      aria-label={t('telephony.admin.exchange')}
      className="rounded-lg border border-divider"
    >
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon="call-outline" />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <AppText role="heading" weight="semibold">
              {t('telephony.admin.exchange')}
            </AppText>
            <StatusBadge
              tone={tone}
              icon={TONE_STYLES[tone].icon}
              label={t(`telephony.states.${state}.label`)}
            />
          </View>
        </View>
        <AppText variant="secondary" color={tone === 'danger' ? tone : 'foreground-muted'}>
          {t(`telephony.states.${state}.description`)}
        </AppText>
      </View>
      {exchange !== null && (
        <>
          <DetailRow label={t('telephony.admin.address')} value={exchange.url} />
          <DetailRow label={t('telephony.admin.account')} value={exchange.username} />
          <DetailRow
            label={t('telephony.admin.encryption')}
            value={exchange.isSecure ? t('telephony.admin.encrypted') : t('telephony.admin.unencrypted')}
          />
          <DetailRow
            label={t('telephony.admin.lines')}
            value={t('telephony.admin.lineUsage', { used: activeCallCount, limit: exchange.maxCallCount })}
          />
        </>
      )}
    </View>
  );
}
