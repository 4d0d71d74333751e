import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DetailHeader } from '@/components/ui/detail-header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { CallButton } from '@/domains/calling/components/call-button';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { useSession } from '@/domains/session/session.provider';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { DialledMember } from '../components/dial-pad/dialled-member';
import { Keypad } from '../components/dial-pad/keypad';
import { NumberField } from '../components/dial-pad/number-field';
import { useDialPad } from '../hooks/use-dial-pad.hook';

export function DialPadScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const { hasPhoneExchange } = useSession().organisation;
  const { dialledNumber, changeNumber, member, errorMessage, canDial, dialNumber } = useDialPad();

  function renderFeedback(): ReactElement | null {
    if (errorMessage !== null) {
      return (
        <AppText role="alert" variant="secondary" weight="medium" color="danger" className="text-center">
          {errorMessage}
        </AppText>
      );
    }
    if (member !== undefined) return <DialledMember user={member} />;
    if (dialledNumber !== '') return null;
    return (
      <AppText variant="secondary" color="foreground-muted" className="text-center">
        {hasPhoneExchange ? t('telephony.dialHint') : t('calls.dialPad.hint')}
      </AppText>
    );
  }

  return (
    <Screen>
      <DetailHeader title={t('calls.dialPad.title')} onBack={goBack} />
      <ConnectionBanner offlineMessage={t('calls.offline')} />
      <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="grow justify-center pb-6">
        <View className="max-h-64 grow justify-center px-4 py-2">
          <NumberField
            label={hasPhoneExchange ? t('telephony.numberLabel') : t('contacts.extension')}
            value={dialledNumber}
            onChangeText={changeNumber}
            onSubmit={dialNumber}
          />
          <View className="min-h-10 items-center justify-center">{renderFeedback()}</View>
        </View>
        <Keypad onPressKey={(key) => changeNumber(dialledNumber + key)}>
          <View className="flex-row items-center">
            <View className="flex-1 items-center">
              {hasPhoneExchange && dialledNumber === '' && (
                <IconButton
                  icon="add"
                  iconSize={26}
                  iconColor="foreground-muted"
                  label={t('telephony.plusSign')}
                  onPress={() => changeNumber('+')}
                />
              )}
            </View>
            <View className="flex-1 items-center">
              <CallButton
                icon="call"
                size="large"
                tone="success"
                label={t('calls.call')}
                isDisabled={!canDial}
                onPress={dialNumber}
              />
            </View>
            <View className="flex-1 items-center">
              {dialledNumber !== '' && (
                <IconButton
                  icon="backspace-outline"
                  iconSize={26}
                  iconColor="foreground-muted"
                  label={t('calls.dialPad.deleteDigit')}
                  onPress={() => changeNumber(dialledNumber.slice(0, -1))}
                />
              )}
            </View>
          </View>
        </Keypad>
      </ScrollView>
    </Screen>
  );
}
