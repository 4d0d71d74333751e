import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { shadows } from '@/theme/tokens';

import { useThreadActions } from '../../thread.context';

interface DatePillProps {
  date: string;
  isFloating?: boolean;
}

/** Names a day and opens the calendar at it. */
export function DatePill({ date, isFloating = false }: DatePillProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useThreadActions();
  const day = useDateFormat().formatDay(date);

  return (
    <Pressable
      role="button"
      aria-label={t('conversation.dateJump.open', { day })}
      onPress={() => openSheet({ type: 'calendar', date })}
      className="-mb-1.5 mt-1 min-h-11 max-w-full justify-center self-center rounded-full active:opacity-60"
    >
      <View
        className="flex-row items-center gap-1.5 rounded-full bg-surface-elevated px-3 py-1.5"
        style={{ boxShadow: isFloating ? shadows.floating : shadows.raised }}
      >
        <Icon name="calendar-outline" size={13} />
        <AppText variant="caption" weight="semibold" color="foreground-muted" className="shrink text-center">
          {day}
        </AppText>
        <Icon name="chevron-down" size={12} />
      </View>
    </Pressable>
  );
}
