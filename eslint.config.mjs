import eslint from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const app = 'apps/mobile/src';
const tests = ['**/*.test.{ts,tsx}', '**/test/**'];

const bans = {
  devCode: {
    group: ['**/dev/**', '**/test/**'],
    message: 'Release code works without dev/ and test/.',
  },
  barrels: {
    regex: '^(lucide-react-native|date-fns|zod)$',
    allowTypeImports: true,
    message:
      'This bundles the whole library. Import one icon, one function or zod/mini.',
  },
  adapters: {
    group: ['**/services/*-native'],
    message: 'Take the service from useServices().',
  },
  nativeModules: {
    regex:
      '^(expo-(?!router|font$|image$|status-bar$)|@react-native-community/(?!slider$))',
    message: 'Native modules belong behind a service.',
  },
  sql: {
    regex: '^drizzle-orm|/db/schema',
    allowTypeImports: true,
    message: 'Queries belong in db/.',
  },
  queries: {
    regex: '/db/',
    allowTypeImports: true,
    message: 'Components read and write through a hook.',
  },
  components: {
    regex: '/components/',
    message: 'Only routes and components import components.',
  },
  react: {
    regex: '^(react|expo|i18next|zustand)|/(hooks|store|i18n|services)/',
    message: 'This layer is plain logic.',
  },
  rawControls: {
    regex: '^react-native$',
    importNames: ['Text', 'TextInput', 'Button', 'Alert', 'FlatList'],
    message: 'Use the primitive from components/ui, or the dialogs service.',
  },
};

/** Data flows one way: route → component → hook → db or service, with lib doing the thinking. */
function layer(files, banned, ignores = []) {
  const patterns = [bans.devCode, bans.barrels, ...banned];
  return {
    files,
    ignores: [...tests, ...ignores],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

const screenBans = [bans.adapters, bans.nativeModules, bans.sql, bans.queries];
const notInHermes = 'Hermes, the phone’s engine, lacks this.';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/migrations/',
    'apps/mobile/{ios,android}/',
  ]),
  eslint.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Drizzle infers a table's row type from its column builders.
    ignores: [...tests, `${app}/db/schema/**`],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },

  layer([`${app}/**`], []),
  layer(
    [`${app}/lib/**`],
    [
      bans.react,
      bans.components,
      bans.sql,
      { ...bans.queries, allowTypeImports: false },
    ],
  ),
  layer([`${app}/db/**`], [bans.react, bans.components]),
  layer([`${app}/services/**`], [bans.components]),
  layer(
    [`${app}/{hooks,store,i18n}/**`],
    [bans.adapters, bans.nativeModules, bans.sql, bans.components],
  ),
  layer([`${app}/{app,components}/**`], [...screenBans, bans.rawControls]),
  layer([`${app}/components/ui/{text,input}.tsx`], screenBans),
  {
    files: ['apps/api/src/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [bans.devCode] }] },
  },

  { files: [`${app}/**`], extends: [reactHooks.configs.flat.recommended] },
  {
    files: [`${app}/{app,components}/**`],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
    },
  },
  {
    // Tests run on Node, which has all of these.
    files: [`${app}/**`, 'packages/*/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: notInHermes },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app is offline but for server-client.ts.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Object', property: 'groupBy', message: notInHermes },
        { object: 'Map', property: 'groupBy', message: notInHermes },
        ...[
          'toSorted',
          'fromAsync',
          'formatToParts',
          'formatRange',
          'ListFormat',
          'RelativeTimeFormat',
          'Segmenter',
          'DisplayNames',
        ].map((property) => ({ property, message: notInHermes })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: notInHermes },
        {
          // Iterator helpers, as in map.values().filter(…).
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: notInHermes,
        },
        {
          selector:
            'JSXAttribute[name.name=/^(aria-label|label|title|message|placeholder)$/] > Literal',
          message: 'Users read this, so it needs a translation.',
        },
      ],
    },
  },
);
