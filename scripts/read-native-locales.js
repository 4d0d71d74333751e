const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, '../src/infrastructure/i18n/locales');

/** The phones name Chinese by script, and read a plain `pt` as Brazilian. */
const NATIVE_LANGUAGE_TAGS = { pt: 'pt-PT', 'zh-CN': 'zh-Hans', 'zh-TW': 'zh-Hant' };

/** Returns Expo's `locales` setting: each language's permission prompts, by Info.plist key. */
function readNativeLocales() {
  return Object.fromEntries(
    readdirSync(LOCALES_DIRECTORY)
      .filter((code) => existsSync(path.join(LOCALES_DIRECTORY, code, 'index.ts')))
      .map((code) => [NATIVE_LANGUAGE_TAGS[code] ?? code, { ios: readPermissionPrompts(code) }]),
  );
}

function readPermissionPrompts(code) {
  return require(path.join(LOCALES_DIRECTORY, code, 'translation.json')).permissionPrompts;
}

module.exports = { readNativeLocales };
