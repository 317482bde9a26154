const DEV_AND_TEST = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Shipped code must not import from dev/ or test/.',
};
const REACT = {
  group: [
    'react',
    'react-native',
    'react-i18next',
    '@react-navigation/*',
    '**/screens/**',
    '**/components/**',
    '**/hooks/**',
  ],
  message: 'This layer must run with no React mounted.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/*',
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'react-native-calendar-events',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-pdf',
    'react-native-share',
    '**/specs/Native*',
  ],
  allowTypeImports: true,
  message: 'Only createPhoneServices.ts imports native libraries.',
};
const STATEFUL_LAYERS = {
  group: [
    '**/store/**',
    '**/database/**',
    '**/services/**',
    'zustand',
    'kysely',
  ],
  allowTypeImports: true,
  message: 'planner/ and reading/ are pure: pass data in as arguments.',
};
const DATABASE = {
  group: ['**/database/**', 'kysely'],
  message: 'The UI reaches the database through core commands only.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'android', 'ios', 'test-results', '!.*.js'],
  env: { es2022: true },
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
        'no-unused-vars': 'off',
        'no-undef': 'off',
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**', 'server/**'],
      rules: restrictImports(DEV_AND_TEST, NATIVE_LIBRARIES),
    },
    {
      files: ['App.tsx', 'index.js', 'src/**'],
      // Letter text must never reach the device log.
      rules: { 'no-console': 'error' },
    },
    {
      files: ['src/services/phone/createPhoneServices.ts'],
      rules: restrictImports(DEV_AND_TEST),
    },
    {
      files: ['src/store/**', 'src/database/**'],
      rules: restrictImports(DEV_AND_TEST, NATIVE_LIBRARIES, REACT),
    },
    {
      files: ['src/planner/**', 'src/reading/**'],
      rules: {
        ...restrictImports(
          DEV_AND_TEST,
          NATIVE_LIBRARIES,
          REACT,
          STATEFUL_LAYERS,
        ),
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Take the current date as an argument.',
          },
        ],
      },
    },
    {
      files: ['src/{screens,components,hooks,navigation}/**'],
      rules: {
        ...restrictImports(DEV_AND_TEST, NATIVE_LIBRARIES, DATABASE),
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
            message: 'Define colours in constants/theme.ts.',
          },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
