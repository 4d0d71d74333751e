import type { TFunction } from 'i18next';

import type { Role } from '@/infrastructure/api/api.generated';
import { findLanguage, LANGUAGES } from '@/infrastructure/i18n/language.catalog';

export function formatRoles(t: TFunction, roles: Role[]): string {
  return roles.map((role) => t(`admin.roles.${role}`)).join(t('ui.listSeparator'));
}

export function formatLanguage(languageTag: string): string {
  const language = findLanguage([languageTag]);
  return language === undefined ? languageTag : LANGUAGES[language].nativeName;
}
