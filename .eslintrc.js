const { IMPORT_ZONES } = require('./tools/lint/import-zones');

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    // A hint on every control makes screen readers verbose.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        // Console output reaches the system log, where transcripts must not appear.
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: [
              'CatchClause[param=null]',
              "CallExpression[callee.property.name='catch'] > :function[params.length=0]",
            ].join(),
            message:
              'Record the error with diagnostics.recordError, or rethrow it.',
          },
        ],
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message:
              'Import lucide-react-native/icons/<name>: Metro does not tree-shake.',
          },
        ],
        'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      },
    },
    { files: ['tools/**', 'test/**', 'e2e/**', '*.js'], env: { node: true } },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
  ],
};
