import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SystemEventText } from '@/domains/messaging/components/system-event-text';
import { useSession } from '@/domains/session/session.provider';
import { DocumentCard } from '@/features/attachments/components/document-card';
import type { ArchiveEntry } from '@/infrastructure/api/api.generated';
import { splitByRanges } from '@/infrastructure/text/text-range.utils';

import { EditDifference } from './edit-difference';

const COORDINATE_DIGIT_COUNT = 5;

function MessageContent({ entry }: { entry: ArchiveEntry }): ReactElement {
  const { api } = useSession();
  const { attachment, location: place } = entry.details;

  async function fetchAttachmentUrl(): Promise<string> {
    const path = { id: entry.folderId, entryNumber: entry.entryNumber };
    return (await api.get('/archive/folders/{id}/entries/{entryNumber}/attachment-link', { path })).url;
  }

  return (
    <>
      {attachment !== undefined && (
        <View className="max-w-full self-start py-0.5">
          <DocumentCard file={attachment} getUrl={fetchAttachmentUrl} />
        </View>
      )}
      {place !== undefined && (
        <View className="flex-row items-center gap-1">
          <Icon name="location" size={16} color="accent" />
          <AppText selectable variant="secondary" className="flex-1">
            {place.placeLabel !== null && `${place.placeLabel} · `}
            {[place.lat, place.lng].map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', ')}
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

export function EntryContent({ entry }: { entry: ArchiveEntry }): ReactElement {
  const { t } = useTranslation();
  const { systemEvent, people = [], previousBody, emoji } = entry.details;

  if (previousBody !== undefined)
    return <EditDifference previousText={previousBody} text={entry.body ?? ''} />;
  if (systemEvent !== undefined) {
    const names = people.map(({ name }) => name).join(t('ui.listSeparator'));
    return (
      <AppText selectable variant="secondary" color="foreground-muted">
        <SystemEventText actorId={entry.senderId} event={systemEvent} />
        {systemEvent.type === 'archiving_enabled' && `\n${t('archive.entry.members', { names })}`}
      </AppText>
    );
  }
  if (entry.action === 'sent') return <MessageContent entry={entry} />;

  const { target } = entry;
  return (
    <AppText variant="secondary" color="foreground-muted" numberOfLines={emoji === undefined ? 3 : 1}>
      {emoji !== undefined && `${emoji}  `}
      {target === null
        ? t('archive.entry.unarchivedMessage')
        : [target.senderName, target.text].filter(Boolean).join(': ')}
    </AppText>
  );
}
