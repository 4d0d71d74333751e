import { createI18n } from './create-i18n';
import { formatFileSize } from './format-file-size';
import { translation as germanTranslation } from './locales/de';

async function createTranslator(languageTag: string, translation: object) {
  const i18n = createI18n();
  i18n.addResourceBundle(languageTag, 'translation', translation);
  return i18n.changeLanguage(languageTag);
}

it.each([
  ['en', 'R&D <b>', 'R&D <b>'],
  ['en', 'ليلى', '\u2068ليلى\u2069'],
  ['ar', 'Ada (M&A)', '\u200f\u2068Ada (M&A)\u2069'],
  ['ar', '+44 20 7946', '\u200f\u2068+44 20 7946\u2069'],
  ['ar', '25', '25'],
  ['ar', '0:05', '0:05'],
])('interpolates in %s the value %j as %j', async (languageTag, label, expected) => {
  const t = await createTranslator(languageTag, { ui: { clearFilter: '{{label}}' } });

  expect(t('ui.clearFilter', { label })).toBe(expected);
});

it('uses the general plural form when the rules select a missing one', async () => {
  const t = await createTranslator('de', { groups: { memberCount_other: '{{count}} Mitglieder' } });

  expect(t('groups.memberCount', { count: 1 })).toBe('1 Mitglieder');
});

it.each([
  ['de', 512, '512 B'],
  ['de', 2_516_582, '2,4 MB'],
  ['de', 157_286_400, '150 MB'],
  ['fa', 2_516_582, '2.4 MB'],
  ['bn', 2_516_582, '2.4 MB'],
])('formats in %s a size of %i bytes as %s', async (languageTag, sizeBytes, expected) => {
  const t = await createTranslator(languageTag, germanTranslation);

  expect(formatFileSize(t, sizeBytes)).toBe(expected);
});
