import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets/fonts');
const PACKAGES_DIRECTORY = path.resolve(import.meta.dirname, '../node_modules/@expo-google-fonts');

const WEIGHTS = ['400Regular', '600SemiBold'];
/** The entries of a font's name table that hold its licence. */
const LICENCE_NAME_IDS = [13, 14];
/** Latin-1 and common punctuation, for the numbers and names that appear inside interface strings. */
const BASE_CHARACTERS = `${String.fromCodePoint(...Array(0x100).keys())}–—…‘’“”•\u2007`;

/** The names in the language picker, by the suffix of their Noto Sans family. */
const LANGUAGE_NAMES = {
  Arabic: 'العربية فارسی',
  Bengali: 'বাংলা',
  Devanagari: 'हिन्दी',
  Hebrew: 'עברית',
  JP: '日本語',
  KR: '한국어',
  SC: '简体中文',
  Tamil: 'தமிழ்',
  TC: '繁體中文',
  Thai: 'ไทย',
};

/** The languages whose complete fonts take 5 to 10 MB a weight. */
const SUBSET_LANGUAGES = { JP: 'ja', KR: 'ko', SC: 'zh-CN', TC: 'zh-TW' };

function readPackageFile(familySuffix: string, filePath: string): Promise<Buffer> {
  return readFile(path.join(PACKAGES_DIRECTORY, `noto-sans-${familySuffix.toLowerCase()}`, filePath));
}

async function createSubset(familySuffix: string, weight: string, text: string): Promise<Buffer> {
  const font = await readPackageFile(familySuffix, `${weight}/NotoSans${familySuffix}_${weight}.ttf`);
  return subsetFont(font, text, { targetFormat: 'sfnt', preserveNameIds: LICENCE_NAME_IDS });
}

/** Returns the sources of all that the interface writes in `language`: its strings, and the words of dates. */
async function readInterfaceText(language: string): Promise<string> {
  const filePaths = [
    ...['translation.json', 'index.ts'].map((name) => `src/infrastructure/i18n/locales/${language}/${name}`),
    ...['formatDistance', 'formatLong', 'formatRelative', 'localize'].map(
      (name) => `node_modules/date-fns/locale/${language}/_lib/${name}.js`,
    ),
  ];
  const texts = filePaths.map((filePath) => readFile(path.join(REPOSITORY_ROOT, filePath), 'utf8'));
  return (await Promise.all(texts)).join('');
}

async function writeOutput(fileName: string, content: Buffer): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
  console.log(`${fileName}: ${Math.ceil(content.length / 1024)} KB`);
}

for (const [familySuffix, names] of Object.entries(LANGUAGE_NAMES)) {
  const family = `NotoSans${familySuffix}`;
  await writeOutput(
    `language-names/${family}.ttf`,
    await createSubset(familySuffix, '400Regular', `${names} `),
  );
  await writeOutput(`licences/${family}.txt`, await readPackageFile(familySuffix, 'LICENSE_FONT'));
}

for (const [familySuffix, language] of Object.entries(SUBSET_LANGUAGES)) {
  const text = BASE_CHARACTERS + Object.values(LANGUAGE_NAMES).join('') + (await readInterfaceText(language));
  for (const weight of WEIGHTS) {
    await writeOutput(
      `NotoSans${familySuffix}_${weight}.ttf`,
      await createSubset(familySuffix, weight, text),
    );
  }
}
