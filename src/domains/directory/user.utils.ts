import type { User } from '@/infrastructure/api/api.generated';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

/** "Director · M&A"; empty when the user has neither a title nor a department. */
export function formatJobDescription({ title, department }: User): string {
  return joinDetails([title, department]);
}

export function hasMemberRole({ roles }: User): boolean {
  return roles.includes('member');
}
