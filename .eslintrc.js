const FOUNDATION_LAYERS = ['./src/platform', './src/entities', './src/styles', './src/utils'];

/** tsconfig.json declares the DOM and Node for the preview and the tests, but the phone has neither. */
const MISSING_GLOBALS = [
    'Buffer',
    'crypto',
    'document',
    'DOMException',
    'indexedDB',
    'localStorage',
    'location',
    'navigator',
    'process',
    'ReadableStream',
    'sessionStorage',
    'structuredClone',
    'TextDecoder',
    'window',
];
const MISSING_PROPERTIES = [
    ...['any', 'timeout'].map(property => ({object: 'AbortSignal', property})),
    ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
        object: 'Intl',
        property,
    })),
    {object: 'Response', property: 'json'},
    // The last two are luxon's, and need Intl.RelativeTimeFormat outside English.
    ...['formatRange', 'throwIfAborted', 'toSorted', 'toRelative', 'toRelativeCalendar'].map(property => ({property})),
];
const MISSING_API_MESSAGE = 'Hermes and React Native do not reliably provide it.';

module.exports = {
    root: true,
    extends: ['@react-native', 'plugin:import/typescript'],
    plugins: ['import'],
    ignorePatterns: ['/server', '/dist', '/android', '/ios', '/coverage', '/src/definitions/api.d.ts'],
    settings: {
        // Parsing the packages for the cycle check would take most of the run time.
        'import/ignore': ['node_modules'],
    },
    rules: {
        'no-void': ['error', {allowAsStatement: true}],
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-duplicates': 'error',
        'import/no-restricted-paths': [
            'error',
            {
                basePath: __dirname,
                zones: [
                    {target: ['./src', './index.js'], from: ['./dev', './e2e', './__tests__', './server']},
                    {
                        target: ['./src/!(platform)/**/*', './src/*.tsx', './src/platform/*.ts', './dev/**/*'],
                        from: './src/platform/native',
                        message: 'Only index.js imports the native adapters.',
                    },
                    {
                        target: ['./src/components', './src/navigation', './src/services', ...FOUNDATION_LAYERS],
                        from: './src/screens',
                    },
                    {target: ['./src/services', ...FOUNDATION_LAYERS], from: ['./src/components', './src/navigation']},
                    {target: FOUNDATION_LAYERS, from: './src/services'},
                    {target: './src/utils', from: ['./src/entities', './src/platform', './src/styles']},
                ],
            },
        ],
    },
    overrides: [
        {
            files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts'],
            rules: {
                '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
                '@typescript-eslint/no-explicit-any': 'error',
            },
        },
        {
            files: ['src/**/*.{ts,tsx}'],
            rules: {
                'no-restricted-globals': [
                    'error',
                    ...MISSING_GLOBALS.map(name => ({name, message: MISSING_API_MESSAGE})),
                ],
                'no-restricted-properties': [
                    'error',
                    ...MISSING_PROPERTIES.map(entry => ({...entry, message: MISSING_API_MESSAGE})),
                ],
            },
        },
        {
            files: ['src/**/*.{ts,tsx}'],
            excludedFiles: ['src/platform/native/**'],
            rules: {
                '@typescript-eslint/no-restricted-imports': [
                    'error',
                    {
                        name: 'react-native-navigation',
                        allowTypeImports: true,
                        message: 'Use the injected navigator through the hooks in src/navigation.',
                    },
                ],
            },
        },
        {
            // Playwright passes fixtures to a callback and requires a destructuring pattern as the first parameter.
            files: ['e2e/**/*.ts'],
            rules: {'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off'},
        },
    ],
};
