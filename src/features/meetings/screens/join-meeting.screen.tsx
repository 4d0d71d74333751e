import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import { FormField } from '@/components/form/form-field';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { Button } from '@/components/ui/button';
import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/domains/session/session.provider';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { meetingQueryKeys } from '../hooks/use-meetings.hook';
import { formatMeetingCode, MEETING_CODE_LENGTH, parseMeetingCode } from '../rules/meeting-code.rules';

const PLACEHOLDER_CODE = formatMeetingCode('0'.repeat(MEETING_CODE_LENGTH));

export function JoinMeetingScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const goBack = useBackAction();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { code: '' } });
  const lookup = useMutation({
    mutationFn: ({ code }: { code: string }) =>
      api.post('/meetings/lookup', { body: { code: parseMeetingCode(code) } }),
    onSuccess: (meeting) => {
      Keyboard.dismiss();
      queryClient.setQueryData(meetingQueryKeys.getSummary(meeting.code), meeting);
      navigation.navigate('MeetingLobby', { code: meeting.code });
    },
    onError: (error) => form.setError('code', { message: getErrorMessage(t, error) }),
  });
  const submitForm = createSubmitHandler(form, lookup);

  return (
    <Screen>
      <DetailHeader title={t('meetings.joinByCode')} onBack={goBack} />
      <FormScrollView>
        <View className="w-full max-w-content gap-6 self-center p-4 pt-6">
          <FormField
            control={form.control}
            name="code"
            label={t('meetings.code')}
            icon="keypad-outline"
            hint={t('meetings.codeHint')}
            placeholder={PLACEHOLDER_CODE}
            validate={(code) =>
              parseMeetingCode(code).length === MEETING_CODE_LENGTH || t('meetings.codeInvalid')
            }
            autoFocus
            autoComplete="off"
            inputMode="numeric"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <Button label={t('common.continue')} isLoading={lookup.isPending} onPress={submitForm} />
        </View>
      </FormScrollView>
    </Screen>
  );
}
