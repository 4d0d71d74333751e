import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { formatCoordinates } from '@/domains/maps/coordinates.rules';
import { SystemEventText } from '@/domains/messaging/components/system-event-text';
import type { ArchiveEntry, SystemEvent } from '@/infrastructure/api/api.generated';
import { joinDetails } from '@/infrastructure/text/bidi.utils';
import { splitByRanges } from '@/infrastructure/text/text-range.utils';

import { EntryAttachment } from '../media/entry-attachment';
import { EditDifference } from './edit-difference';

function MessageContent({ entry }: { entry: ArchiveEntry }): ReactElement {
  const { attachment, location: archivedLocation } = entry.details;

  return (
    <>
      {attachment !== undefined && (
        <View className="max-w-full self-start py-0.5">
          <EntryAttachment entry={entry} file={attachment} />
        </View>
      )}
      {archivedLocation !== undefined && (
        <View className="flex-row items-center gap-1">
          <Icon name="location" size={16} color="accent" />
          <AppText selectable variant="secondary" className="flex-1">
            {joinDetails([archivedLocation.placeLabel, formatCoordinates(archivedLocation)])}
          </AppText>
        </View>
      )}
      {entry.body !== null && (
        <AppText selectable variant="secondary">
          {splitByRanges(entry.body, entry.highlights).map(({ start, text, range }) =>
            range === undefined ? (
              text
            ) : (
              <AppText key={start} variant="secondary" weight="semibold" className="bg-highlight/30">
                {text}
              </AppText>
            ),
          )}
        </AppText>
      )}
    </>
  );
}

function SystemContent({ entry, event }: { entry: ArchiveEntry; event: SystemEvent }): ReactElement {
  const { t } = useTranslation();
  const { people = [] } = entry.details;
  const actor = { id: entry.senderId, name: entry.senderName };
  const recordedNames = Object.fromEntries([actor, ...people].map(({ id, name }) => [id, name]));
  const names = people.map(({ name }) => name).join(t('ui.listSeparator'));
  return (
    <AppText selectable variant="secondary" color="foreground-muted">
      <SystemEventText actorId={actor.id} event={event} recordedNames={recordedNames} />
      {event.type === 'archiving_enabled' && `\n${t('archive.entry.members', { names })}`}
    </AppText>
  );
}

/** Quotes the target of a reaction, a forward, a transfer or a rejected deletion. */
function ActionContent({ entry: { details, target } }: { entry: ArchiveEntry }): ReactElement {
  const { t } = useTranslation();
  const { emoji, destination } = details;
  return (
    <>
      {destination !== undefined && (
        <AppText selectable variant="secondary">
          {t('archive.entry.destination', {
            ...destination,
            targets: destination.targets.join(t('ui.listSeparator')),
          })}
        </AppText>
      )}
      <AppText
        variant="secondary"
        color="foreground-muted"
        numberOfLines={emoji === undefined || target === null ? 3 : 1}
      >
        {emoji !== undefined && `${emoji}  `}
        {target === null
          ? t('archive.entry.unarchivedMessage')
          : [target.senderName, target.text].filter(Boolean).join(': ')}
      </AppText>
    </>
  );
}

export function EntryContent({ entry }: { entry: ArchiveEntry }): ReactElement {
  const { systemEvent, previousBody } = entry.details;
  if (previousBody !== undefined)
    return <EditDifference previousText={previousBody} text={entry.body ?? ''} />;
  if (systemEvent !== undefined) return <SystemContent entry={entry} event={systemEvent} />;
  return entry.action === 'sent' ? <MessageContent entry={entry} /> : <ActionContent entry={entry} />;
}
