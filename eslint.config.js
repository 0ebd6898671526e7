const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each directory of src/ may import only itself and the directories listed for it. */
const ALLOWED_IMPORTS = {
  locales: [],
  theme: [],
  // The linter lets domain import only types from locales.
  domain: ['locales'],
  formatters: ['domain', 'locales'],
  storage: ['domain'],
  files: ['domain'],
  services: ['domain', 'storage'],
  state: ['domain', 'storage', 'services'],
  components: ['theme', 'domain/money.ts', 'domain/Message.ts', 'formatters/formatMessage.ts'],
  hooks: ['domain', 'formatters', 'files', 'services', 'state', 'components', 'theme', 'locales'],
  screens: [
    'domain',
    'formatters',
    'files',
    'services',
    'state',
    'components',
    'hooks',
    'theme',
    'locales',
    'navigation/routes.ts',
  ],
  navigation: ['domain', 'components', 'screens', 'theme'],
  adapters: ['domain', 'storage', 'services', 'components'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowed].map((name) => `./${name}`),
    message: `src/${directory} may import only: ${allowed.join(', ') || 'itself'}.`,
  })),
  {
    target: './src/App.tsx',
    from: './src/adapters',
    message: 'Only entry points import adapters.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './bench'],
    message: 'The app must work without these.',
  },
];

const RESTRICTED_SYNTAX = {
  color: {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
    message: 'Colours belong in src/theme.',
  },
  webBranch: {
    selector: 'BinaryExpression > Literal[value="web"]',
    message: 'The dev entry passes stand-ins for the browser.',
  },
  vietnamese: {
    selector:
      ':matches(Literal[raw=/^[\'"].*[\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u1e00-\\u1eff]/], TemplateElement[value.raw=/[\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u1e00-\\u1eff]/])',
    message: 'Text that users see belongs in src/locales/vi.json.',
  },
  leakedText: {
    selector:
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
    message: 'Use a ternary: && can render "" or 0 outside <Text>, which crashes on a phone.',
  },
  textOutsideText: {
    selector:
      'JSXElement:not([openingElement.name.name=/Text$|^Caption$|^SectionTitle$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/], JSXExpressionContainer[expression.callee.name=/^(t|translate|format.*)$/])',
    message: 'A string outside <Text> crashes on a phone.',
  },
};

function restrictSyntax(...allowedNames) {
  const restrictions = Object.entries(RESTRICTED_SYNTAX).filter(
    ([name]) => !allowedNames.includes(name),
  );
  return {
    'no-restricted-syntax': ['error', ...restrictions.map(([, restriction]) => restriction)],
  };
}

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_METHODS = ['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'];
const OFFLINE_MESSAGE = 'The app makes no network calls.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends', allowObjectTypes: 'always' },
      ],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'parent', 'sibling'],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    plugins: { i18next },
    rules: {
      // These report a function that React Compiler would skip.
      'react-hooks/todo': 'error',
      'react-hooks/incompatible-library': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', 'label', 'title', 'subtitle', 'message', 'hint', 'placeholder'],
          },
          callees: { exclude: ['t', 'navigation.*', 'set.*', 'getFieldProps'] },
          'object-properties': { include: ['label', 'title', 'subtitle', 'message'] },
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE_MESSAGE })),
        { name: 'Intl', message: 'Intl differs between phones.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: OFFLINE_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: OFFLINE_MESSAGE },
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'Use Sheet or useConfirm.',
        },
        {
          name: 'react',
          importNames: ['memo', 'useCallback', 'useMemo'],
          message: 'React Compiler memoizes.',
        },
      ],
      ...restrictSyntax(),
    },
  },
  { files: ['src/theme/**'], rules: restrictSyntax('color') },
  // Marketplace headers and the words of a pasted list are input to match, not text to show.
  {
    files: [
      'src/domain/marketplace/reading/*Formats.ts',
      'src/domain/debts/paper/*{v,V}ocabulary.ts',
    ],
    rules: restrictSyntax('vietnamese'),
  },
  {
    files: ['src/{domain,formatters,storage,state,files,locales}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['react', 'react-*', 'expo*'], message: 'This layer runs under plain Node.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/locales/*', 'i18next'],
              allowTypeImports: true,
              message: 'Return a Message. Screens and src/formatters translate it.',
            },
          ],
        },
      ],
    },
  },
]);
