import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import {
  NEXT_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
  VERBATIM_FIELD_PROPS,
} from '@/components/form/field-presets';
import { FormField } from '@/components/form/form-field';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useSession } from '@/domains/session/session.provider';
import { hasErrorCode } from '@/infrastructure/api/api.errors';
import type { Plugin, PluginCredentials } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { refreshPlugin } from '../../hooks/use-plugins.hook';
import { ProviderTile } from '../provider-tile';

interface ConnectFormProps {
  plugin: Plugin;
  /** True when the provider has rejected the stored credentials. */
  isExpired?: boolean;
  onConnected?: () => void;
}

export function ConnectForm({
  plugin: { provider, name, link },
  isExpired = false,
  onConnected,
}: ConnectFormProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient, user } = useSession();
  const keyPrefix = provider === 'drive_b' ? 'plugins.accessKey' : 'plugins.login';
  const form = useForm<PluginCredentials>({
    defaultValues: { username: link?.accountLabel ?? (provider === 'mail' ? user.email : ''), password: '' },
  });

  const connection = useMutation({
    mutationFn: (body: PluginCredentials) =>
      api.put('/plugins/links/{provider}', { path: { provider }, body }),
    onSuccess: async () => {
      await refreshPlugin(queryClient, provider);
      onConnected?.();
    },
    onError: (error) => {
      if (hasErrorCode(error, 'plugin_credentials_rejected'))
        form.setError('password', { message: t(`${keyPrefix}.rejected`, { name }) }, { shouldFocus: true });
      else if (hasErrorCode(error, 'plugin_item_missing'))
        form.setError('root', { message: t('plugins.connect.noRoot', { name }) });
      else form.setError('root', { message: getErrorMessage(t, error) });
    },
  });
  const submitForm = createSubmitHandler(form, connection);
  const formErrorMessage = form.formState.errors.root?.message;

  return (
    <FormScrollView>
      <View className="gap-4 p-4">
        <View className="items-center gap-2 pb-1 pt-2">
          <ProviderTile provider={provider} />
          <AppText role="heading" variant="subtitle" className="pt-1 text-center">
            {t('plugins.connect.title', { name })}
          </AppText>
          <AppText variant="secondary" color="foreground-muted" className="max-w-80 text-center">
            {t(`${keyPrefix}.description`)}
          </AppText>
        </View>
        {isExpired && <InlineAlert tone="warning" message={t('plugins.connect.expired')} />}
        <FormField
          {...VERBATIM_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="username"
          label={t(`${keyPrefix}.username`)}
          icon="person-outline"
          inputMode="email"
          autoComplete="off"
          validate={(value) => value.trim() !== '' || t(`${keyPrefix}.usernameRequired`)}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          {...PASSWORD_FIELD_PROPS}
          control={form.control}
          name="password"
          label={t(`${keyPrefix}.password`)}
          autoComplete="off"
          enterKeyHint="go"
          validate={(value) => value !== '' || t(`${keyPrefix}.passwordRequired`)}
          onSubmitEditing={submitForm}
        />
        {formErrorMessage !== undefined && <InlineAlert message={formErrorMessage} />}
        <Button
          label={t('plugins.connect.submit')}
          isLoading={connection.isPending}
          onPress={submitForm}
          className="mt-2"
        />
        <View className="flex-row items-center justify-center gap-2">
          <Icon name="lock-closed" size={12} />
          <AppText variant="caption" color="foreground-muted" className="shrink">
            {t('plugins.connect.storage')}
          </AppText>
        </View>
      </View>
    </FormScrollView>
  );
}
