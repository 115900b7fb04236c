import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A directory of src/ may not import from the layers listed before its own.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['store'],
  ['api', 'device', 'domain', 'i18n', 'native', 'theme', 'types'],
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/test-support/**', 'e2e/**'];

function restrictImports(files, directoryNames) {
  const patterns = [
    {
      regex: `^(\\.{1,2}/)+(${['dev', 'native', ...directoryNames].join('|')})(/|$)`,
      message: 'This import breaks the layering in docs/architecture.md.',
    },
  ];
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import each icon from lucide-react-native/icons/<name>.',
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'ios',
    'server',
    'src/api/generated',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  { rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  { files: ['src/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },
  restrictImports(['src/*.{ts,tsx}'], []),
  LAYERS.map((layer, layerIndex) =>
    restrictImports(
      layer.map(directoryName => `src/${directoryName}/**/*.{ts,tsx}`),
      LAYERS.slice(0, layerIndex).flat(),
    ),
  ),
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures call a parameter named `use`, which is not React's hook.
  { files: ['e2e/**/*.ts'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
