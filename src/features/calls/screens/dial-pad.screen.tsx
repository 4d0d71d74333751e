import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DetailHeader } from '@/components/ui/detail-header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { CallButton } from '@/domains/calling/components/call-button';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { DialledMember } from '../components/dial-pad/dialled-member';
import { Keypad } from '../components/dial-pad/keypad';
import { useDialPad } from '../hooks/use-dial-pad.hook';

export function DialPadScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const { dialledNumber, changeNumber, member, errorMessage, canDial, dial } = useDialPad();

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
        {t('calls.dialPad.hint')}
      </AppText>
    );
  }

  return (
    <Screen>
      <DetailHeader title={t('calls.dialPad.title')} onBack={goBack} />
      <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="grow justify-center pb-6">
        <View className="max-h-64 grow justify-center px-4 py-2">
          {/* A field, so that a number can be pasted or typed on a keyboard. The keypad replaces the phone's. */}
          <TextInput
            aria-label={t('contacts.extension')}
            value={dialledNumber}
            onChangeText={changeNumber}
            onSubmitEditing={dial}
            autoFocus
            autoComplete="off"
            inputMode="none"
            submitBehavior="submit"
            maxFontSizeMultiplier={1.2}
            className="h-16 text-center font-semibold text-[40px] tracking-[1.5px] text-foreground outline-none"
          />
          <View className="min-h-10 items-center justify-center">{renderFeedback()}</View>
        </View>
        <Keypad
          onPressKey={(key) => changeNumber(dialledNumber + key)}
          callButton={
            <CallButton
              icon="call"
              size="large"
              tone="success"
              label={t('calls.call')}
              isDisabled={!canDial}
              onPress={dial}
            />
          }
          deleteButton={
            dialledNumber !== '' && (
              <IconButton
                icon="backspace-outline"
                iconSize={26}
                iconColor="foreground-muted"
                label={t('calls.dialPad.deleteDigit')}
                onPress={() => changeNumber(dialledNumber.slice(0, -1))}
              />
            )
          }
        />
      </ScrollView>
    </Screen>
  );
}
