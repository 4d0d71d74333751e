import { buildApiError } from '@test/account.builders';
import { FakeKeyValueStorage } from '@test/fake-storage';

import { NetworkError } from '@/infrastructure/api/api.errors';

import { getErrorMessage } from './error-message';
import { LanguageService } from './language.service';

const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

it.each([
  ['an error code', buildApiError('read_only'), 'Your account is read-only.'],
  [
    'a network failure',
    new NetworkError('timeout'),
    'Can’t reach the server. Check your connection and try again.',
  ],
  [
    'a short rate limit',
    buildApiError('rate_limited', { retryAfterSeconds: 1 }),
    'Too many attempts. Try again in 1 second.',
  ],
  [
    'a long rate limit',
    buildApiError('rate_limited', { retryAfterSeconds: 61 }),
    'Too many attempts. Try again in 2 minutes.',
  ],
  [
    "a newer server's code",
    Object.assign(buildApiError('forbidden'), { code: 'new_code' }),
    UNEXPECTED_MESSAGE,
  ],
  ['a programming error', new TypeError('x is undefined'), UNEXPECTED_MESSAGE],
])('translates %s', async (_description, error, expected) => {
  const service = new LanguageService(new FakeKeyValueStorage());
  await service.chooseLanguage('en');

  expect(getErrorMessage(service.i18n.t, error)).toBe(expected);
});
