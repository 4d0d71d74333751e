import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import type { Message } from '@/infrastructure/api/api.generated';

import { useExportActions } from '../../hooks/use-export-actions.hook';
import { SaveToDrivePanel } from './save-to-drive-panel';

/** For the dark header of the media viewer. */
export function SaveToDriveButton({ message }: { message: Message }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const action = useExportActions(message).find(({ type }) => type === 'saveToDrive');
  if (action === undefined) return null;
  return (
    <>
      <IconButton
        icon={action.icon}
        iconColor="on-primary"
        label={action.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SaveToDrivePanel message={message} onClosed={() => setIsOpen(false)} />}
    </>
  );
}
