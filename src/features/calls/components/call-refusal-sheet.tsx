import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet/sheet';
import type { CallRefusal } from '@/domains/calling/call.manager';
import { useCalling } from '@/domains/calling/calling.provider';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';

export function CallRefusalSheet({ refusal }: { refusal: CallRefusal }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useCalling();
  const message = t(`calls.refusals.${refusal}.message`);

  function returnToCall(): void {
    calls.dismissRefusal();
    calls.setMinimised(false);
  }

  return (
    <Sheet title={t(`calls.refusals.${refusal}.title`)} onClosed={() => calls.dismissRefusal()}>
      <View className="gap-3 px-4 pb-2">
        {refusal === 'microphoneDenied' ? (
          <PermissionNotice message={message} />
        ) : (
          <AppText color="foreground-muted">{message}</AppText>
        )}
        {refusal === 'alreadyInCall' && <Button label={t('calls.returnToCall')} onPress={returnToCall} />}
        <Button label={t('common.close')} variant="plain" onPress={() => calls.dismissRefusal()} />
      </View>
    </Sheet>
  );
}
