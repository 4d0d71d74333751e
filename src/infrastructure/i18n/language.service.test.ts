import { FakeKeyValueStorage } from '@test/fake-storage';

import { LANGUAGES } from './language.catalog';
import { LanguageService } from './language.service';

const mockGetLocales = jest.fn();
jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));

function createService(deviceLanguages: string[], storage = new FakeKeyValueStorage()) {
  mockGetLocales.mockReturnValue(deviceLanguages.map((languageTag) => ({ languageTag })));
  return new LanguageService(storage);
}

it.each([
  { deviceLanguages: ['de-AT'], organisationLanguage: 'en', expected: 'de' },
  { deviceLanguages: ['gd-GB', 'en-US'], organisationLanguage: 'de', expected: 'en' },
  { deviceLanguages: ['gd-GB'], organisationLanguage: 'de', expected: 'de' },
  { deviceLanguages: ['gd-GB'], organisationLanguage: undefined, expected: 'en' },
])(
  'starts in $expected for device $deviceLanguages and organisation $organisationLanguage',
  async ({ deviceLanguages, organisationLanguage, expected }) => {
    const service = createService(deviceLanguages);

    await service.activatePreferredLanguage(organisationLanguage);

    expect(service.i18n.language).toBe(expected);
  },
);

it("prefers the user's choice to the device's language after a restart", async () => {
  const storage = new FakeKeyValueStorage();
  await createService(['en-GB'], storage).chooseLanguage('de');
  const service = createService(['en-GB'], storage);

  await service.activatePreferredLanguage('en');

  expect(service.i18n.t('common.cancel')).toBe('Abbrechen');
});

it('starts in English when the preferred language cannot be loaded', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(LANGUAGES.de, 'loadLocale').mockRejectedValueOnce(new Error('Offline'));
  const service = createService(['de-DE']);

  await service.activatePreferredLanguage(undefined);

  expect(service.i18n.language).toBe('en');
});
