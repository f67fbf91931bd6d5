import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** Forbids imports from `workspaces`, by package name or by a relative path that leaves `name`. */
function restrictImports(name, workspaces, extraPatterns = []) {
  const message = `${name} must not import from ${workspaces.join(', ')}`;
  return {
    files: [`${name}/**`],
    ignores: ['**/__tests__/**', '**/jest.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: `^@aydede/(${workspaces.join('|')})`, message }, ...extraPatterns] },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: name, from: workspaces, message }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', 'test-results', '.data']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // The compiler checks these, and the rules parse every dependency.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'localStorage',
        'navigator',
        'location',
      ],
    },
  },
  restrictImports(
    'core',
    ['app', 'server', 'dev', 'test', 'bench'],
    [{ regex: '^(node:|react|expo)', message: 'core has no I/O or UI' }],
  ),
  // Playwright requires a destructuring pattern even for a fixture without dependencies.
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports('app', ['server', 'dev', 'test', 'bench']),
  restrictImports('server', ['app', 'dev', 'test', 'bench']),
);
