const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.ts', '**/*.test.tsx'];
/** These run without React, so they have no components or hooks. */
const NON_REACT_FILES = ['{dev,domain,scripts,server,sync}/**/*.ts', 'test/!(phones)/**/*.ts'];
const LEAF_LAYERS = ['theme', 'i18n', 'types', 'assets'];
const SHARED_LAYERS = [...LEAF_LAYERS, 'domain', 'sync', 'services', 'store', 'components'];

/** Maps each top-level directory to the directories that it may import. */
const ALLOWED_IMPORTS = {
  ...Object.fromEntries(LEAF_LAYERS.map((layer) => [layer, []])),
  domain: [],
  sync: ['domain'],
  services: ['domain', 'sync'],
  store: ['domain'],
  components: ['theme', 'i18n'],
  hooks: SHARED_LAYERS,
  features: [...SHARED_LAYERS, 'hooks'],
  app: [...SHARED_LAYERS, 'hooks', 'features'],
  server: ['domain', 'i18n'],
  scripts: [],
};
const ALL_LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./${layer}`,
  from: ALL_LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)).map((other) => `./${other}`),
  message: `${layer}/ may import: ${allowedLayers.join(', ') || 'no other layer'}.`,
}));
const serverLocaleZone = { target: './server', from: './i18n', except: ['./locales'] };

const restrictImports = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

/** The import rules serialize these globals for every import, and no rule for TypeScript files reads them. */
function limitBrowserGlobalsToJavaScript(entry) {
  if (entry.languageOptions?.globals?.document === undefined) return entry;
  const { languageOptions, ...otherOptions } = entry;
  return [otherOptions, { files: ['**/*.js', '**/*.mjs'], languageOptions }];
}

function skipReactRulesOutsideApp(entry) {
  return entry.plugins?.react ? { ...entry, ignores: NON_REACT_FILES } : entry;
}

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'public/vendor', 'android', 'ios'] },
  expoConfig.flatMap(limitBrowserGlobalsToJavaScript).map(skipReactRulesOutsideApp),
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: 'error' },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // These two are slow, and tsc makes the same checks.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, serverLocaleZone] }],
    },
  },
  {
    files: ['**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXElement[openingElement.name.name!='Text'], JSXFragment) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'A phone throws for a string outside of a Text, although a browser shows it.',
        },
      ],
    },
  },
  {
    files: ['domain/**', 'sync/**'],
    ignores: TEST_FILES,
    rules: restrictImports('^(node:|react|@react|expo)', 'domain/ and sync/ run unchanged on phones and in Node.'),
  },
  {
    files: ['features/**', 'app/**'],
    ignores: TEST_FILES,
    rules: restrictImports('^@/features/[^/]+/', 'Import another feature through its index.'),
  },
]);
