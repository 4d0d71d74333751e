import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/ui/inline-alert';
import { useSessionState } from '@/domains/session/session.provider';

/** Says why the server ended the last session, if it did. */
export function SessionEndNotice(): ReactElement | null {
  const { t } = useTranslation();
  const state = useSessionState();
  if (state.status !== 'signedOut' || state.endReason === null) return null;
  return <InlineAlert tone="warning" message={t(`errors.${state.endReason}`)} />;
}
