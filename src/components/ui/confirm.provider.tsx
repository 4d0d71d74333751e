import { createContext, type ReactElement, type ReactNode, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet/sheet';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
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
      {request !== null && (
        <Sheet title={request.title} onClosed={() => settleRequest(false)}>
          <View className="gap-2 px-4 pb-2">
            <AppText color="foreground-muted" className="pb-3">
              {request.message}
            </AppText>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive === true ? 'danger' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <Button label={t('common.cancel')} variant="plain" onPress={() => settleRequest(false)} />
          </View>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (requestConfirmation === null) throw new Error('useConfirmation requires a ConfirmProvider ancestor');
  return requestConfirmation;
}
