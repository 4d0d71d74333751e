import { clsx } from 'clsx';
import { formatRelative } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { type Tone, TONE_STYLES } from '@/components/ui/tone.styles';
import { useSession } from '@/domains/session/session.provider';
import type { ArchiveFolder } from '@/infrastructure/api/api.generated';
import { useToday } from '@/infrastructure/dates/use-today.hook';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { ARCHIVE_QUERY_KEY } from '../../archive.constants';

/** A folder with millions of entries takes longer than an ordinary request may. */
const CHECK_TIMEOUT_MS = 600_000;
/** At the default text size. */
const MIN_WIDTH_FOR_ACTION_LABEL_PX = 360;

interface CardContent {
  tone: Tone;
  icon: IconName;
  title: string;
  details: string[];
}

export function IntegrityCard({ folder }: { folder: ArchiveFolder }): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const { dateLocale } = useLanguage();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const check = useAction(async () => {
    const lastCheck = await api.get('/archive/folders/{id}/integrity', {
      path: { id: folder.id },
      timeoutMs: CHECK_TIMEOUT_MS,
    });
    queryClient.setQueryData([...ARCHIVE_QUERY_KEY, 'folder', folder.id], { ...folder, lastCheck });
    await queryClient.invalidateQueries({ queryKey: ARCHIVE_QUERY_KEY });
  });

  function getContent({ lastCheck, entryCount }: ArchiveFolder): CardContent {
    if (check.isRunning || lastCheck === null) {
      const title = t(check.isRunning ? 'archive.integrity.running' : 'archive.integrity.unchecked');
      return {
        tone: 'accent',
        icon: 'shield-outline',
        title,
        details: [t('archive.entryCount', { count: entryCount })],
      };
    }
    const checkedAt = formatRelative(lastCheck.checkedAt, today, { locale: dateLocale });
    if (lastCheck.failureReason === null) {
      const details = [t('archive.entryCount', { count: lastCheck.entryCount }), checkedAt];
      return { tone: 'success', icon: 'shield-checkmark', title: t('archive.integrity.passed'), details };
    }
    return {
      tone: 'danger',
      icon: 'alert-circle',
      title: t('archive.integrity.failed', { entryNumber: lastCheck.failedEntryNumber }),
      details: [t(`archive.integrity.reasons.${lastCheck.failureReason}`), checkedAt],
    };
  }

  const { tone, icon, title, details } = getContent(folder);
  const actionLabel = t(folder.lastCheck === null ? 'archive.integrity.run' : 'archive.integrity.runAgain');
  // A failure, a small phone and large text need the width for the result.
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ACTION_LABEL_PX;
  const hasIconAction = tone === 'danger' || (isNarrow && folder.lastCheck !== null);
  return (
    <View
      className={clsx(
        'min-h-14 flex-row items-center gap-2.5 rounded-md py-1.5 pe-1 ps-3',
        TONE_STYLES[tone].tintClassName,
      )}
    >
      <View className="w-7 items-center">
        {check.isRunning ? <Spinner /> : <Icon name={icon} size={26} color={tone} />}
      </View>
      <View aria-live="polite" className="flex-1">
        <AppText variant="secondary" weight="semibold" color={tone}>
          {title}
        </AppText>
        <AppText variant="caption" color={tone}>
          {joinDetails(details)}
        </AppText>
      </View>
      <Pressable
        role="button"
        aria-label={actionLabel}
        aria-busy={check.isRunning}
        onPress={() => !check.isRunning && check.run()}
        className="min-h-11 min-w-11 max-w-[35%] items-center justify-center rounded-sm px-2 hover:bg-background/60 active:opacity-60"
      >
        {hasIconAction ? (
          <Icon name="refresh" color={tone} />
        ) : (
          <AppText
            variant="secondary"
            weight="semibold"
            color={check.isRunning ? 'foreground-muted' : tone}
            className="text-center"
          >
            {actionLabel}
          </AppText>
        )}
      </Pressable>
    </View>
  );
}
