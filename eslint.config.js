import { join } from 'node:path';
import js from '@eslint/js';
import { defineConfig, includeIgnoreFile } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';
import { officeFolders } from './apps/office/folder-order.js';
import { phoneFolders } from './apps/phone/folder-order.mjs';
import { serverFolders } from './apps/server/folder-order.js';
import { folderOrderZones } from './eslint.folder-order.js';

const root = import.meta.dirname;
const tests = ['test/**', '**/*.test.*'];
const apps = ['phone', 'server', 'office'];
const packages = ['liturgy', 'contract', 'presentation', 'client', 'editing'];

const importDirection = [
  { target: 'packages', from: ['apps', 'dev', 'test', 'bench'] },
  { target: 'apps', from: ['dev', 'test', 'bench'] },
  { target: 'dev', from: ['test', 'bench'] },
  ...apps.map((app) => ({ target: `apps/${app}`, from: 'apps', except: [app] })),
].map((zone) => ({
  ...zone,
  message: 'Imports run one way: test, bench → dev → apps → packages. No app imports another.',
}));

const packageDirection = packages.map((name, index) => ({
  target: `packages/${name}`,
  from: 'packages',
  except: packages.slice(0, index + 1),
  message: `A package may import only those before it: ${packages.join(', ')}.`,
}));

const zones = [
  ...importDirection,
  ...packageDirection,
  ...folderOrderZones('apps/office', officeFolders),
  ...folderOrderZones('apps/phone', phoneFolders),
  ...folderOrderZones('apps/server', serverFolders),
];

const moduleMocks = ['jest', 'vi'].flatMap((object) =>
  ['mock', 'doMock'].map((property) => ({
    object,
    property,
    message: 'Hand in a stand-in from dev/stand-ins instead.',
  })),
);

const notOnHermes = 'Hermes, which runs the app on a phone, does not have this.';
const missingFromHermes = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((feature) => ({ ...feature, message: notOnHermes }));

const wordedProps = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'description',
  'detail',
  'error',
  'hint',
  'invalid',
  'label',
  'message',
  'placeholder',
  'spokenLabel',
  'title',
];

const onlyEntriesChoose = 'The app is written for the phone. A dev entry hands in what differs.';

export default defineConfig(
  includeIgnoreFile(join(root, '.gitignore')),
  {
    name: 'all code',
    files: ['**/*.{js,mjs,ts,tsx}'],
    extends: [js.configs.recommended, tseslint.configs.strict],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-undef': 'off',
      'no-restricted-properties': ['error', ...moduleMocks],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: root, zones }],
    },
  },
  {
    name: 'source',
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      // Fastify tells its two kinds of plugin and handler apart by `async`.
      '@typescript-eslint/require-await': 'off',
      // Our objects are plain functions and data, which never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    name: 'React',
    files: ['apps/{phone,office}/**/*.{ts,tsx}', 'packages/editing/**/*.ts', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    name: 'wording',
    files: ['apps/phone/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: wordedProps },
          // What is handed to a function is a key or the name of a format.
          callees: { exclude: ['.*'] },
          message: 'Wording belongs in the catalogue, i18n/en and i18n/es',
        },
      ],
    },
  },
  {
    name: 'what the phone bundles',
    files: [
      'apps/phone/**/*.{ts,tsx}',
      'packages/{client,contract,editing,presentation}/src/**/*.{ts,tsx}',
      'packages/liturgy/src/{vocabulary.ts,dates.ts,plain-words.ts,{calendar,prayers}/**/*.ts,scripture/*book*.ts}',
    ],
    ignores: tests,
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['node:*', 'temporal-polyfill'], message: notOnHermes }] },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message: notOnHermes },
        { name: '__DEV__', message: onlyEntriesChoose },
        { name: 'document', message: onlyEntriesChoose },
        { name: 'localStorage', message: onlyEntriesChoose },
        { name: 'window', message: onlyEntriesChoose },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
          message: onlyEntriesChoose,
        },
        {
          selector: 'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
          message: onlyEntriesChoose,
        },
        {
          selector: 'TemplateLiteral[quasis.0.value.raw="/parishes/"][quasis.1.value.raw!=""]',
          message:
            'Write { pathname, params }. Typed routes take whatever follows for part of the id.',
        },
      ],
    },
  },
  {
    name: 'twins that a bundler would swap in',
    files: ['**/*.{web,native}.{js,ts,tsx}'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: onlyEntriesChoose }],
    },
  },
  {
    name: 'the mocks of libraries’ native code',
    files: ['test/phone/support/native-{libraries,modules}.ts'],
    rules: { 'no-restricted-properties': 'off' },
  },
);
