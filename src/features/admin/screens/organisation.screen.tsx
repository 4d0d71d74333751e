import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import { FormField } from '@/components/form/form-field';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useToast } from '@/components/ui/toast.provider';
import { useSession } from '@/domains/session/session.provider';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { LanguageField } from '@/infrastructure/i18n/picker/language-field';
import { useDiscardConfirmation } from '@/infrastructure/navigation/use-discard-confirmation.hook';

import { MAX_NAME_LENGTH } from '../admin.constants';
import { AdminPage } from '../components/admin-page';
import { MapAreaField } from '../components/organisation/map-area-field';
import { getChangedValues } from '../rules/form-changes.rules';
import {
  type OrganisationValues,
  toOrganisationRequest,
  toOrganisationValues,
} from '../rules/organisation-form.rules';

export function OrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, organisation } = useSession();
  const showToast = useToast();
  const [savedValues, setSavedValues] = useState(() => toOrganisationValues(organisation));
  const form = useForm<OrganisationValues>({ defaultValues: savedValues });
  const { field: languageField } = useController({ control: form.control, name: 'defaultLanguage' });
  const { isDirty } = form.formState;
  useDiscardConfirmation(isDirty);

  const save = useMutation({
    mutationFn: (values: OrganisationValues) =>
      api.patch('/admin/organisation', {
        body: getChangedValues(toOrganisationRequest(savedValues), toOrganisationRequest(values)),
      }),
    onSuccess: (savedOrganisation) => {
      const values = toOrganisationValues(savedOrganisation);
      setSavedValues(values);
      form.reset(values);
      showToast(t('admin.saved'), 'success');
    },
  });

  return (
    <AdminPage
      section="organisation"
      subtitle={t('admin.organisation.subtitle')}
      hasUnsavedInput={isDirty}
      actions={
        <Button
          label={t('common.save')}
          size="compact"
          isDisabled={!isDirty}
          isLoading={save.isPending}
          onPress={createSubmitHandler(form, save)}
          className="me-2 medium:me-0"
        />
      }
    >
      <FormScrollView>
        <View className="w-full max-w-[800px] gap-5 p-4 large:px-8">
          {save.error !== null && <InlineAlert message={getErrorMessage(t, save.error)} />}
          <View className="gap-5 large:flex-row">
            <View className="large:flex-1">
              <FormField
                control={form.control}
                name="name"
                label={t('admin.fields.name')}
                icon="business-outline"
                hint={t('admin.organisation.nameHint')}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                autoComplete="organization"
                enterKeyHint="done"
                validate={(value) => value.trim() !== '' || t('admin.validation.name')}
              />
            </View>
            <View className="large:flex-1">
              <LanguageField
                label={t('admin.fields.defaultLanguage')}
                hint={t('admin.organisation.languageHint')}
                selectedValue={languageField.value}
                onSelect={languageField.onChange}
              />
            </View>
          </View>
          <MapAreaField form={form} />
        </View>
      </FormScrollView>
    </AdminPage>
  );
}
