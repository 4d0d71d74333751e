import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import { FormField } from '@/components/form/form-field';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DetailHeader } from '@/components/ui/detail-header';
import { InlineAlert } from '@/components/ui/inline-alert';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select/select-field';
import { useSession } from '@/domains/session/session.provider';
import type { CreateMeetingRequest, Meeting } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';
import { useDiscardConfirmation } from '@/infrastructure/navigation/use-discard-confirmation.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

import { useMeetingFormat } from '../hooks/use-meeting-format.hook';
import { meetingQueryKeys } from '../hooks/use-meetings.hook';
import {
  findStartValidationError,
  getDurationOptions,
  MAX_TITLE_LENGTH,
} from '../rules/meeting-schedule.rules';
import { InviteeField } from './invitee-field';
import { StartField } from './start-field';

type MeetingValues = Pick<Meeting, 'title' | 'startAt' | 'durationMin' | 'inviteeIds'>;

interface MeetingFormProps {
  mode: 'create' | 'edit';
  initialValues: MeetingValues;
  onSubmit: (request: CreateMeetingRequest) => Promise<Meeting>;
}

/** The screen that schedules or edits a meeting, and then opens it. */
export function MeetingForm({ mode, initialValues, onSubmit }: MeetingFormProps): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const { formatMinutes } = useMeetingFormat();
  const goBack = useBackAction();
  const openDetail = useOpenDetail();
  const form = useForm({ defaultValues: initialValues });
  const submission = useMutation({
    mutationFn: (values: MeetingValues) =>
      onSubmit({ ...values, timeZone: getCalendars()[0].timeZone ?? undefined }),
    onSuccess: (meeting) => {
      queryClient.setQueryData(meetingQueryKeys.getMeeting(meeting.id), meeting);
      void queryClient.invalidateQueries({ queryKey: meetingQueryKeys.upcoming });
      openDetail('Calls', 'Meeting', { meetingId: meeting.id });
    },
  });

  useDiscardConfirmation(form.formState.isDirty && !submission.isPending);

  function validateTitle(title: string): string | true {
    const { length } = [...title.trim()];
    if (length === 0) return t('meetings.form.titleRequired');
    return length <= MAX_TITLE_LENGTH || t('meetings.form.titleTooLong', { count: MAX_TITLE_LENGTH });
  }

  function validateStart(startAt: string): string | true {
    // A meeting that has begun can still get another title or more invitees.
    if (mode === 'edit' && startAt === initialValues.startAt) return true;
    const validationError = findStartValidationError(new Date(startAt), new Date());
    return validationError === null || t(`meetings.form.${validationError}`);
  }

  return (
    <Screen>
      <DetailHeader
        title={t(mode === 'create' ? 'meetings.new' : 'meetings.edit')}
        onBack={goBack}
        actions={
          <Button
            size="compact"
            label={t(mode === 'create' ? 'meetings.form.schedule' : 'common.save')}
            isLoading={submission.isPending}
            onPress={createSubmitHandler(form, submission)}
          />
        }
      />
      {submission.isError && <InlineAlert shape="banner" message={getErrorMessage(t, submission.error)} />}
      <FormScrollView>
        <View className="w-full max-w-content gap-4 self-center p-4">
          <FormField
            control={form.control}
            name="title"
            label={t('meetings.form.title')}
            placeholder={t('meetings.form.titlePlaceholder')}
            validate={validateTitle}
            autoComplete="off"
            enterKeyHint="done"
          />
          <Controller
            control={form.control}
            name="startAt"
            rules={{ validate: validateStart }}
            render={({ field, fieldState }) => (
              <StartField
                value={new Date(field.value)}
                errorMessage={fieldState.error?.message}
                onChange={(start) => field.onChange(start.toISOString())}
              />
            )}
          />
          <Controller
            control={form.control}
            name="durationMin"
            render={({ field }) => (
              <SelectField
                label={t('meetings.form.duration')}
                options={getDurationOptions(field.value).map((value) => ({
                  value,
                  label: formatMinutes(value),
                }))}
                selectedValue={field.value}
                onSelect={field.onChange}
              />
            )}
          />
          <Controller
            control={form.control}
            name="inviteeIds"
            render={({ field }) => <InviteeField inviteeIds={field.value} onChange={field.onChange} />}
          />
          <AppText variant="secondary" color="foreground-muted">
            {t(`meetings.form.mailHint.${mode}`)}
          </AppText>
        </View>
      </FormScrollView>
    </Screen>
  );
}
