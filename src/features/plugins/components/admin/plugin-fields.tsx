import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LAST_FIELD_PROPS, NEXT_FIELD_PROPS, VERBATIM_FIELD_PROPS } from '@/components/form/field-presets';
import { FormField } from '@/components/form/form-field';
import { MAX_NAME_LENGTH } from '@/features/admin/admin.constants';
import type { ProviderId } from '@/infrastructure/api/api.generated';

import { isRegion, type PluginValues } from '../../rules/plugin-form.rules';

const EXAMPLE_URLS: Record<ProviderId, string> = {
  drive_a: 'https://cloud.example.com/remote.php/webdav',
  drive_b: 'https://s3.example.com/documents',
  mail: 'imaps://mail.example.com',
};
const FIELD_AFTER_URL = { drive_a: undefined, drive_b: 'address.region', mail: 'address.smtpUrl' } as const;
const EXAMPLE_SMTP_URL = 'smtp://mail.example.com:587';
const DEFAULT_REGION = 'us-east-1';

interface PluginFieldsProps {
  provider: ProviderId;
  form: UseFormReturn<PluginValues>;
}

export function PluginFields({ provider, form: { control, setFocus } }: PluginFieldsProps): ReactElement {
  const { t } = useTranslation();
  const fieldAfterUrl = FIELD_AFTER_URL[provider];
  const urlFieldProps = {
    ...VERBATIM_FIELD_PROPS,
    control,
    inputMode: 'url',
    autoComplete: 'off',
    validate: (value: string) => value.trim() !== '' || t('plugins.admin.urlRequired'),
  } as const;

  return (
    <>
      <FormField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="name"
        label={t('plugins.admin.name')}
        hint={t('plugins.admin.nameHint')}
        icon="pricetag-outline"
        maxLength={MAX_NAME_LENGTH}
        autoComplete="off"
        validate={(value) => value.trim() !== '' || t('admin.validation.name')}
        onSubmitEditing={() => setFocus('address.url')}
      />
      <FormField
        {...urlFieldProps}
        {...(fieldAfterUrl ? NEXT_FIELD_PROPS : LAST_FIELD_PROPS)}
        name="address.url"
        label={t(`plugins.providers.${provider}.url`)}
        hint={t(`plugins.providers.${provider}.urlHint`)}
        icon="globe-outline"
        placeholder={EXAMPLE_URLS[provider]}
        onSubmitEditing={fieldAfterUrl && (() => setFocus(fieldAfterUrl))}
      />
      {provider === 'mail' && (
        <FormField
          {...urlFieldProps}
          {...LAST_FIELD_PROPS}
          name="address.smtpUrl"
          label={t('plugins.admin.smtpUrl')}
          hint={t('plugins.admin.smtpUrlHint')}
          icon="paper-plane-outline"
          placeholder={EXAMPLE_SMTP_URL}
        />
      )}
      {provider === 'drive_b' && (
        <FormField
          {...VERBATIM_FIELD_PROPS}
          {...LAST_FIELD_PROPS}
          control={control}
          name="address.region"
          label={t('plugins.admin.region')}
          icon="map-outline"
          placeholder={DEFAULT_REGION}
          autoComplete="off"
          validate={(value) => isRegion(value) || t('plugins.admin.regionInvalid')}
        />
      )}
    </>
  );
}
