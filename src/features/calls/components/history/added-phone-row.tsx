import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useStartCall } from '@/domains/calling/hooks/use-start-call.hook';

import { useParty } from '../../hooks/use-party.hook';

/** A phone that was part of the call in the row above. */
export function AddedPhoneRow({ phoneNumber }: { phoneNumber: string | null }): ReactElement {
  const { t } = useTranslation();
  const startCall = useStartCall();
  const { name, nameDirection } = useParty({ userId: null, phoneNumber });
  return (
    <View className="min-h-11 flex-row items-center gap-3 pe-1 ps-[38px]">
      <View
        className="h-[22px] w-[22px] self-start rounded-es-sm border-b border-outline/50"
        style={{ borderStartWidth: 1 }}
      />
      <AppText
        variant="secondary"
        weight="medium"
        direction={nameDirection}
        numberOfLines={1}
        className="flex-1"
      >
        {name}
      </AppText>
      {phoneNumber !== null && (
        <IconButton
          icon="call-outline"
          iconSize={22}
          label={t('calls.history.callName', { name })}
          isDisabled={startCall.isRunning}
          onPress={() => startCall.run({ kind: 'extension', extension: phoneNumber })}
        />
      )}
    </View>
  );
}
