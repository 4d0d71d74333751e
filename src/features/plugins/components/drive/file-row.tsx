import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkmark } from '@/components/ui/checkmark';
import { PressableRow } from '@/components/ui/pressable-row';
import type { DriveEntry, RemoteFile } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { findRefusalMessage } from '../../rules/remote-file.rules';
import { RemoteFileLabel } from '../remote-file-label';

export interface EntrySelection {
  entries: DriveEntry[];
  onChange: (entries: DriveEntry[]) => void;
}

interface FileRowProps {
  entry: DriveEntry;
  file: RemoteFile;
  /** Without it the row only displays. */
  selection: EntrySelection | undefined;
}

export function FileRow({ entry, file, selection }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const modifiedAt = entry.modifiedAt === null ? undefined : dateFormat.formatRecency(entry.modifiedAt);
  const refusalMessage = selection && findRefusalMessage(t, file);

  if (selection === undefined || refusalMessage !== undefined) {
    return (
      <PressableRow className="min-h-16 py-2.5">
        <RemoteFileLabel file={file} detail={refusalMessage ?? modifiedAt} isDimmed />
      </PressableRow>
    );
  }

  const otherEntries = selection.entries.filter(({ path }) => path !== entry.path);
  const isChecked = otherEntries.length < selection.entries.length;
  return (
    <PressableRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => selection.onChange(isChecked ? otherEntries : [...otherEntries, entry])}
      className="min-h-16 py-2.5"
    >
      <RemoteFileLabel file={file} detail={modifiedAt} isDimmed={false} />
      <Checkmark isChecked={isChecked} />
    </PressableRow>
  );
}
