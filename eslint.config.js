const queryPlugin = require('@tanstack/eslint-plugin-query');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');

const importBoundaryConfig = require('./eslint.boundaries');

module.exports = defineConfig([
    globalIgnores(['android', 'ios', 'dist', 'drizzle', '**/.expo', 'expo-env.d.ts']),
    expoConfig,
    queryPlugin.configs['flat/recommended'],
    importBoundaryConfig,
    prettierConfig,
    {
        rules: {
            curly: 'error',
            'no-nested-ternary': 'error',
            'max-lines': ['error', 300],
            // These are constant for the life of the app, so they are no part of a query's key.
            '@tanstack/query/exhaustive-deps': [
                'error',
                { allowlist: { variables: ['services', 'database', 'stores'] } },
            ],
            'import/order': [
                'error',
                {
                    groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '@/**', group: 'internal' }],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc' },
                },
            ],
            // TypeScript checks the same, without parsing every dependency a second time.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/consistent-type-imports': [
                'error',
                { fixStyle: 'inline-type-imports' },
            ],
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
        rules: {
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
        },
    },
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
]);
