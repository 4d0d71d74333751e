const TOOLKIT_CATEGORIES = [
  'array',
  'error',
  'function',
  'math',
  'object',
  'predicate',
  'promise',
  'string',
  'util',
];
const TOOLKIT_MODULE_PATTERN = `^es-toolkit(/(${TOOLKIT_CATEGORIES.join('|')}))?$`;

function getToolkitModule(exportName) {
  const category = TOOLKIT_CATEGORIES.find((name) => exportName in require(`es-toolkit/${name}`));
  if (!category) throw new Error(`exportName ${exportName} is in none of TOOLKIT_CATEGORIES`);
  return `es-toolkit/${category}/${exportName}`;
}

/** Neither Metro nor Jest does tree shaking, so an import from a library's index would load all of its functions. */
const DIRECT_IMPORTS_PLUGIN = [
  'transform-imports',
  {
    'date-fns': { transform: (exportName) => `date-fns/${exportName}`, skipDefaultConversion: true },
    [TOOLKIT_MODULE_PATTERN]: { transform: getToolkitModule, skipDefaultConversion: true },
  },
];

/** Omits the copy of each worklet's source, which only a phone's UI runtime evaluates. */
const WEB_WORKLETS_PLUGIN = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: api.caller((caller) => caller?.platform === 'web')
    ? [DIRECT_IMPORTS_PLUGIN, WEB_WORKLETS_PLUGIN]
    : [DIRECT_IMPORTS_PLUGIN],
});
