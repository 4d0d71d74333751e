import type { CreateUserRequest, Role, User } from '@/infrastructure/api/api.generated';
import { type Language, selectLanguage } from '@/infrastructure/i18n/language.catalog';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';

import { ROLES } from '../admin.constants';

const EXCLUDED_ROLES: Partial<Record<Role, Role>> = { admin: 'auditor', auditor: 'admin' };

export interface MemberValues extends Required<CreateUserRequest> {
  title: string;
  department: string;
  language: Language;
}

/** Returns the form's values for `user`, or for a new member when it is undefined. */
export function getInitialValues(user: User | undefined, defaultLanguage: string): MemberValues {
  return {
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    extension: user?.extension ?? '',
    title: user?.title ?? '',
    department: user?.department ?? '',
    language: selectLanguage([user?.language ?? defaultLanguage]),
    roles: user?.roles ?? ['member'],
    active: user?.active ?? true,
  };
}

/** Adding `admin` removes `auditor`, and the reverse. */
export function toggleRole(roles: Role[], toggledRole: Role): Role[] {
  if (roles.includes(toggledRole)) return roles.filter((role) => role !== toggledRole);
  return ROLES.filter(
    (role) => role === toggledRole || (roles.includes(role) && role !== EXCLUDED_ROLES[toggledRole]),
  );
}

export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@]+$/.test(text.trim());
}

export function isExtension(text: string): boolean {
  return /^\d{3,6}$/.test(normaliseDigits(text).trim());
}
