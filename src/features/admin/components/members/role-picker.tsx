import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Checkmark } from '@/components/ui/checkmark';
import { PressableRow } from '@/components/ui/pressable-row';
import { SectionLabel } from '@/components/ui/section-label';

import { ROLES } from '../../admin.constants';
import { type MemberValues, toggleRole } from '../../rules/member-form.rules';

export function RolePicker(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<MemberValues, 'roles'>({
    name: 'roles',
    rules: { validate: (roles) => roles.length > 0 || t('admin.validation.roles') },
  });

  return (
    <View className="pb-2">
      <SectionLabel label={t('admin.fields.roles')} />
      {ROLES.map((role) => (
        <PressableRow
          key={role}
          role="checkbox"
          aria-label={t(`admin.roles.${role}`)}
          aria-checked={field.value.includes(role)}
          onPress={() => field.onChange(toggleRole(field.value, role))}
          className="py-2"
        >
          <Checkmark isChecked={field.value.includes(role)} />
          <View className="flex-1">
            <AppText>{t(`admin.roles.${role}`)}</AppText>
            <AppText variant="secondary" color="foreground-muted">
              {t(`admin.roleDescriptions.${role}`)}
            </AppText>
          </View>
        </PressableRow>
      ))}
    </View>
  );
}
