import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

/** The phone app's folders. Each may import only those after it. */
const MOBILE_LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'data',
  'device',
  'theme',
];

const forbid = (regex, message) => ({ regex, message });
const noApps = forbid('^@planner/(api|mobile)|/apps/', 'Nothing imports an app.');
const noFake = forbid('^@planner/fake-api', 'The fake backend is for tests only.');

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [noApps, noFake, ...patterns] }] },
  };
}

const mobileLayerRules = MOBILE_LAYERS.map((layer, depth) => {
  const above = ['App', ...MOBILE_LAYERS.slice(0, depth)].join('|');
  return restrictImports(
    [`apps/mobile/src/${layer}/**`],
    forbid(`^(@/|(\\.\\./)+)(${above})(/|$)`, `Imports point down: ${MOBILE_LAYERS.join(' > ')}.`),
    forbid('^@planner/(db|catalogue)', 'The phone shares only @planner/shared with the server.'),
  );
});

export default defineConfig(
  globalIgnores([
    '**/{dist,.next,.expo,.turbo,generated}/',
    'data/',
    'apps/mobile/{ios,android}/',
    '**/next-env.d.ts',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['apps/mobile/src/**'], ...reactHooks.configs.flat.recommended },
  restrictImports(['apps/api/**', 'packages/**']),
  restrictImports(
    ['apps/api/src/lib/**'],
    forbid('^(@/|(\\.\\./)+)(app|pages)/', 'Routes import lib.'),
  ),
  restrictImports(['packages/shared/**'], forbid('^(node:|@planner/)', 'Shared rules do no I/O.')),
  {
    files: ['packages/shared/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'Shared rules take the time and a seed as inputs.',
        },
      ],
    },
  },
  mobileLayerRules,
  {
    files: ['apps/mobile/src/**/*.web.{ts,tsx}'],
    ignores: ['apps/mobile/src/device/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Web twins live in device/.' },
      ],
    },
  },
  {
    files: [...TESTS, '**/*.cjs', 'apps/mobile/*.js'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
