import type { User } from '@/infrastructure/api/api.generated';

/** "Director · M&A"; empty when the user has neither a title nor a department. */
export function formatJobDescription({ title, department }: User): string {
  return [title, department].filter((part) => part !== null).join(' · ');
}

export function hasMemberRole({ roles }: User): boolean {
  return roles.includes('member');
}
