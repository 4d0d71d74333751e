import { FakeKeyValueStorage } from '@test/fake-storage';

import { LanguageService } from '@/infrastructure/i18n/language.service';

import { describeRowError } from './import-message.rules';

it("names a row error's column by its English heading in a German interface", async () => {
  const service = new LanguageService(new FakeKeyValueStorage());
  await service.chooseLanguage('de');

  const message = describeRowError(service.i18n.t, {
    code: 'missing',
    column: 'extension',
    value: '',
    rowNumber: 2,
  });

  expect(message).toMatch(/^Extension: .*Zelle/);
});
