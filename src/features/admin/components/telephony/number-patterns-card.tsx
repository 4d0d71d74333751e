import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSubmitHandler } from '@/components/form/create-submit-handler';
import { FormField } from '@/components/form/form-field';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useSession } from '@/domains/session/session.provider';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { useAdminMutation } from '../../hooks/use-admin-mutation.hook';
import { isNumberPattern, normaliseNumberPattern } from '../../rules/number-pattern.rules';

export interface PatternValues {
  pattern: string;
}

interface NumberPatternsCardProps {
  patterns: string[];
  form: UseFormReturn<PatternValues>;
}

export function NumberPatternsCard({ patterns, form }: NumberPatternsCardProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const savePatterns = (numberPatterns: string[]): Promise<unknown> =>
    api.put('/admin/telephony', { body: { numberPatterns } });
  const removal = useAdminMutation((pattern: string) =>
    savePatterns(patterns.filter((other) => other !== pattern)),
  );
  const addition = useAdminMutation(async ({ pattern }: PatternValues) => {
    await savePatterns([...patterns, normaliseNumberPattern(pattern)]);
    form.reset();
  });
  const isSaving = addition.isPending || removal.isPending;
  const addPattern = createSubmitHandler(form, { isPending: isSaving, mutate: addition.mutate });
  const { error } = addition.submittedAt > removal.submittedAt ? addition : removal;

  return (
    <View className="rounded-lg border border-divider">
      <View className="gap-1 p-4">
        <AppText role="heading" weight="semibold">
          {t('telephony.patterns.title')}
        </AppText>
        <AppText variant="secondary" color="foreground-muted">
          {patterns.length === 0 ? t('telephony.patterns.empty') : t('telephony.patterns.description')}
        </AppText>
      </View>
      {patterns.map((pattern) => (
        <View key={pattern} className="flex-row items-center border-t border-divider py-0.5 pe-1 ps-4">
          <AppText weight="medium" direction="ltr" selectable className="flex-1 tracking-[1px]">
            {pattern}
          </AppText>
          <IconButton
            icon="close"
            iconSize={20}
            iconColor="foreground-muted"
            label={t('telephony.patterns.remove', { pattern })}
            isDisabled={isSaving}
            onPress={() => removal.mutate(pattern)}
          />
        </View>
      ))}
      <View className="gap-3 border-t border-divider p-4">
        {error !== null && <InlineAlert message={getErrorMessage(t, error)} />}
        <FormField
          control={form.control}
          name="pattern"
          label={t('telephony.patterns.label')}
          icon="keypad-outline"
          hint={t('telephony.patterns.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          validate={(value) => isNumberPattern(value) || t('telephony.patterns.invalid')}
          onSubmitEditing={addPattern}
        />
        <Button
          label={t('telephony.patterns.add')}
          icon="add"
          variant="tonal"
          size="compact"
          className="self-start"
          isLoading={addition.isPending}
          onPress={addPattern}
        />
      </View>
    </View>
  );
}
