import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import type { ActiveCall } from '@/domains/calling/active-call';
import { useSession } from '@/domains/session/session.provider';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

interface LeaveMeetingSheetProps {
  activeCall: ActiveCall;
  onClosed: () => void;
}

/** Asks the host whether the meeting continues without them. */
export function LeaveMeetingSheet({ activeCall, onClosed }: LeaveMeetingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const endForAll = useAction(() => api.post('/calls/{id}/end', { path: { id: activeCall.callId } }));
  return (
    <Sheet title={t('calls.host.leaveTitle')} onClosed={onClosed}>
      <SheetAction icon="exit-outline" label={t('calls.host.leave')} onSelect={() => activeCall.hangUp()} />
      <SheetAction
        icon="close-circle-outline"
        label={t('calls.host.endForAll')}
        isDestructive
        onSelect={() => endForAll.run()}
      />
    </Sheet>
  );
}
