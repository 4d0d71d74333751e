import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { type Tone, TONE_STYLES } from '@/components/ui/tone.styles';
import type { AuditCategory, AuditEntry } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { getAuditDetails } from '../../rules/audit-details.rules';
import { getAuditSentence } from '../../rules/audit-sentence.rules';

const CATEGORY_STYLES: Record<AuditCategory, { icon: IconName; tone: Tone }> = {
  sign_in: { icon: 'log-in-outline', tone: 'success' },
  failed_sign_in: { icon: 'warning', tone: 'danger' },
  member: { icon: 'person', tone: 'accent' },
  group: { icon: 'chatbubbles', tone: 'accent' },
  setting: { icon: 'options', tone: 'accent' },
  archive_access: { icon: 'eye', tone: 'warning' },
};

interface AuditEventCellProps {
  entry: AuditEntry;
  /** A last line, for the values that have no column on a phone. */
  footnote?: string;
}

export function AuditEventCell({ entry, footnote }: AuditEventCellProps): ReactElement {
  const { t } = useTranslation();
  const details = getAuditDetails(t, useDateFormat(), entry.event);
  const { icon, tone } = CATEGORY_STYLES[entry.category];

  return (
    <View className="shrink grow flex-row items-start gap-3 medium:py-1">
      <View
        className={clsx('h-9 w-9 items-center justify-center rounded-full', TONE_STYLES[tone].tintClassName)}
      >
        <Icon name={icon} size={18} color={tone} />
      </View>
      <View className="min-h-9 flex-1 justify-center gap-0.5">
        <AppText variant="secondary" weight="medium" selectable>
          {getAuditSentence(t, entry)}
        </AppText>
        {details.concat(footnote ?? []).map((line, index) => (
          <AppText key={index} variant="caption" color="foreground-muted" selectable>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}
