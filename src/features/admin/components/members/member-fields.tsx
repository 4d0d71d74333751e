import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LAST_FIELD_PROPS, NEXT_FIELD_PROPS, VERBATIM_FIELD_PROPS } from '@/components/form/field-presets';
import { FormField } from '@/components/form/form-field';
import { InlineAlert } from '@/components/ui/inline-alert';
import { LanguageField } from '@/infrastructure/i18n/picker/language-field';

import { MAX_NAME_LENGTH } from '../../admin.constants';
import { isEmailAddress, isExtension, type MemberValues } from '../../rules/member-form.rules';

export function MemberFields({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<MemberValues>();
  const { dirtyFields } = useFormState({ control });
  const { field: languageField } = useController({ control, name: 'language' });
  // Autofill would offer the admin's own details.
  const fieldProps = { ...NEXT_FIELD_PROPS, control, autoComplete: 'off' } as const;
  const nameFieldProps = { ...fieldProps, autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH } as const;

  return (
    <View className="gap-4 px-4 pt-4">
      <FormField
        {...nameFieldProps}
        name="displayName"
        label={t('admin.fields.displayName')}
        icon="person-outline"
        validate={(value) => value.trim() !== '' || t('admin.validation.displayName')}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        {...fieldProps}
        {...VERBATIM_FIELD_PROPS}
        name="email"
        label={t('admin.fields.email')}
        icon="mail-outline"
        inputMode="email"
        validate={(value) => isEmailAddress(value) || t('admin.validation.email')}
        onSubmitEditing={() => setFocus('extension')}
      />
      {!isNew && dirtyFields.email === true && (
        <InlineAlert tone="warning" message={t('admin.members.emailChangeNotice')} />
      )}
      <View className="gap-4 medium:flex-row">
        <View className="medium:flex-1">
          <FormField
            {...fieldProps}
            name="extension"
            label={t('admin.fields.extension')}
            icon="call-outline"
            inputMode="numeric"
            validate={(value) => isExtension(value) || t('admin.validation.extension')}
            onSubmitEditing={() => setFocus('title')}
          />
        </View>
        <View className="medium:flex-1">
          <LanguageField
            label={t('admin.fields.language')}
            selectedValue={languageField.value}
            onSelect={languageField.onChange}
          />
        </View>
      </View>
      <View className="gap-4 medium:flex-row">
        <View className="medium:flex-1">
          <FormField
            {...nameFieldProps}
            name="title"
            label={t('admin.fields.title')}
            placeholder={t('admin.optional')}
            onSubmitEditing={() => setFocus('department')}
          />
        </View>
        <View className="medium:flex-1">
          <FormField
            {...nameFieldProps}
            {...LAST_FIELD_PROPS}
            name="department"
            label={t('admin.fields.department')}
            placeholder={t('admin.optional')}
          />
        </View>
      </View>
    </View>
  );
}
