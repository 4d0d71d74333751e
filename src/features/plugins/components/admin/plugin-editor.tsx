import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/components/ui/confirm.provider';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { SidePanel } from '@/components/ui/side-panel';
import { useToast } from '@/components/ui/toast.provider';
import { useSession } from '@/domains/session/session.provider';
import { useAdminMutation } from '@/features/admin/hooks/use-admin-mutation.hook';
import { ApiError, hasErrorCode } from '@/infrastructure/api/api.errors';
import type { AdminPlugin } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { type PluginValues, toPluginAddress, toPluginValues } from '../../rules/plugin-form.rules';
import { PluginFields } from './plugin-fields';

const URL_FIELD_NAMES = ['address.url', 'address.smtpUrl'] as const;
/** The failures that mean something else for an address than for a member's file. */
const ADDRESS_ERROR_CODES = [
  'validation_failed',
  'plugin_unreachable',
  'plugin_item_missing',
  'plugin_access_denied',
  'plugin_bad_response',
] as const;

function getAddressErrorMessage(t: TFunction, error: Error): string {
  const code = ADDRESS_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  return code ? t(`plugins.admin.errors.${code}`) : getErrorMessage(t, error);
}

interface PluginFormProps {
  plugin: AdminPlugin;
  form: UseFormReturn<PluginValues>;
  /** Called once the panel has closed. */
  onSaved: () => void;
}

function PluginForm({ plugin, form, onSaved }: PluginFormProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const closePanel = useCloseSheet();
  const requestConfirmation = useConfirmation();
  const { errors, dirtyFields } = useFormState({ control: form.control });
  const typedAddress = useWatch({ control: form.control, name: 'address' });
  const path = { provider: plugin.provider };
  const isNew = plugin.address === null;

  function showError(error: Error): void {
    const fieldName = URL_FIELD_NAMES.find((name) => error instanceof ApiError && error.field === name);
    form.setError(fieldName ?? 'root', { message: getAddressErrorMessage(t, error) });
  }

  const connectionTest = useMutation({
    mutationFn: ({ address }: PluginValues) =>
      api.post('/admin/plugins/{provider}/connection-test', {
        path,
        body: { address: toPluginAddress(address) },
      }),
    onError: showError,
  });
  const update = useAdminMutation(({ name, address }: PluginValues) =>
    api.patch('/admin/plugins/{provider}', {
      path,
      body: { name, address: dirtyFields.address && toPluginAddress(address), enabled: isNew || undefined },
    }),
  );

  const submitForm = form.handleSubmit(async (values) => {
    if (dirtyFields.address && plugin.linkCount > 0) {
      const isConfirmed = await requestConfirmation({
        title: t('plugins.admin.addressChange.title'),
        message: t('plugins.admin.addressChange.message', { count: plugin.linkCount }),
        confirmLabel: t('plugins.admin.addressChange.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    update.mutate(values, { onSuccess: () => closePanel(onSaved), onError: showError });
  });

  return (
    <>
      <FormScrollView>
        <View className="gap-4 p-4">
          <PluginFields provider={plugin.provider} form={form} />
        </View>
      </FormScrollView>
      <View className="gap-2 border-t border-divider px-4 py-3">
        {errors.root?.message !== undefined && <InlineAlert message={errors.root.message} />}
        {connectionTest.isSuccess && isEqual(connectionTest.variables.address, typedAddress) && (
          <InlineAlert tone="success" message={t('plugins.admin.testPassed')} />
        )}
        <Button
          icon="pulse"
          label={t('plugins.admin.test')}
          variant="tonal"
          isLoading={connectionTest.isPending}
          onPress={createSubmitHandler(form, connectionTest)}
        />
        <Button
          label={t(isNew ? 'plugins.admin.saveAndEnable' : 'common.save')}
          isLoading={update.isPending || update.isSuccess}
          onPress={() => void submitForm()}
        />
      </View>
    </>
  );
}

export function PluginEditor({
  plugin,
  onClosed,
}: {
  plugin: AdminPlugin;
  onClosed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const defaultValues = toPluginValues(plugin, t(`plugins.providers.${plugin.provider}.name`));
  const form = useForm({ defaultValues });

  return (
    <SidePanel title={defaultValues.name} hasUnsavedInput={form.formState.isDirty} onClosed={onClosed}>
      <PluginForm plugin={plugin} form={form} onSaved={() => showToast(t('admin.saved'), 'success')} />
    </SidePanel>
  );
}
