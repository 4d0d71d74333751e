import { createContext, type ReactElement, type ReactNode, use, useCallback, useState } from 'react';

import { type ConfirmOptions, ConfirmSheet } from './sheet/confirm-sheet';

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function settleRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request !== null && <ConfirmSheet {...request} onAnswer={settleRequest} />}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (requestConfirmation === null) throw new Error('useConfirmation requires a ConfirmProvider ancestor');
  return requestConfirmation;
}
