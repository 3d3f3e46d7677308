const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map(({rules}) => rules),
);

module.exports = [
  {ignores: ['android', 'ios', 'dist', 'dev/.data', 'test-results']},
  ...reactNativeConfig,
  {
    rules: {
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '*.config.ts', '*.d.ts'],
    languageOptions: {
      parserOptions: {
        project: [
          './tsconfig.json',
          './server/tsconfig.json',
          './dev/tsconfig.json',
        ],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // React Navigation takes its route types through declaration merging.
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      // Handlers and services are async by contract, and their methods are closures that never use `this`.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['test/**'],
    rules: {
      'jest/no-identical-title': 'error',
      'jest/no-focused-tests': 'error',
    },
  },
];
