import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { StatusBadge } from '@/components/ui/status-badge';
import type { Tone } from '@/components/ui/tone.styles';
import type { ArchiveAction, ArchiveEntry } from '@/infrastructure/api/api.generated';

const ACTION_TONES: Record<ArchiveAction, Tone> = {
  sent: 'accent',
  edited: 'warning',
  reaction_added: 'foreground-muted',
  reaction_removed: 'foreground-muted',
  forwarded: 'warning',
  sent_by_mail: 'warning',
  saved_to_drive: 'warning',
  deletion_rejected: 'danger',
};

interface EntryBadgeProps {
  entry: ArchiveEntry;
  onShowEntry: (entryNumber: number) => void;
}

/** Names what sets an entry apart from a plain message, and leads to the entry that it refers to. */
export function EntryBadge({
  entry: { action, details, target },
  onShowEntry,
}: EntryBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (details.forwarded) return <StatusBadge label={t('archive.entry.forwardedCopy')} />;
  if (action === 'sent' && details.replyToId === undefined) return null;

  const tone = ACTION_TONES[action];
  if (target === null) return <StatusBadge tone={tone} label={t(`archive.entry.actions.${action}`)} />;
  return (
    <Pressable
      role="button"
      onPress={() => onShowEntry(target.entryNumber)}
      className="-my-2.5 min-h-11 max-w-full justify-center rounded-full hover:opacity-95 active:opacity-60"
    >
      <StatusBadge
        tone={tone}
        label={t(`archive.entry.actionsOnEntry.${action}`, { entryNumber: target.entryNumber })}
      />
    </Pressable>
  );
}
