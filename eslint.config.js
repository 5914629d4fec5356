import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const APP = ['index.js', 'App.js', 'palette.js', '{pages,components,contexts,core,device,modules}/**'];

// Each layer, and all that it may import from the project besides itself.
const LAYERS = {
    'index.js': ['App.js', 'core', 'device'],
    'App.js': ['pages', 'components', 'contexts', 'core', 'palette.js'],
    pages: ['components', 'contexts', 'core', 'palette.js'],
    components: ['contexts', 'core', 'palette.js'],
    contexts: ['core', 'palette.js'],
    'palette.js': [],
    device: ['core', 'modules'],
    modules: [],
    core: [],
    server: [],
};
const CORE_LAYERS = {
    'core/editor': ['core/notes', 'core/history', 'core/lock', 'core/storage', 'core/kinds', 'core/text'],
    'core/sync': ['core/notes', 'core/history', 'core/lock', 'core/storage', 'core/kinds', 'core/text'],
    'core/notes': ['core/history', 'core/lock', 'core/storage', 'core/kinds', 'core/text'],
    'core/history': ['core/lock', 'core/storage', 'core/text'],
    'core/kinds': ['core/text'],
    'core/lock': ['core/storage'],
    'core/storage': ['core/text'],
    'core/text': [],
};

const zonesOf = (layers, outside = []) =>
    Object.entries(layers).map(([target, allowed]) => ({
        target,
        from: [...Object.keys(layers), ...outside].filter((layer) => layer !== target && !allowed.includes(layer)),
    }));

const NOT_IN_HERMES = 'Hermes lacks this, so it would pass in Node and crash on a phone.';
const BROWSER_ONLY_PROPS = /^(inert|tabIndex|onMouse.*|onContextMenu|dataSet|aria-(current|haspopup|invalid|level))$/;
const UNCHECKED_PATTERN = 'Build the pattern with `new RegExp` in core/, where a test checks it with hermesc.';
const CORE_ONLY_REGEXP_RULE = { selector: '[callee.name="RegExp"]', message: UNCHECKED_PATTERN };
const PHONE_SYNTAX_RULES = [
    { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
    {
        selector: '[callee.property.name=/^match(All)?$/] > :matches(Literal:not([regex]), TemplateLiteral)',
        message: UNCHECKED_PATTERN,
    },
    {
        selector: `JSXAttribute[name.name=${BROWSER_ONLY_PROPS}]`,
        message: 'This prop serves only a browser. Handle it in dev/.',
    },
    { selector: 'JSXAttribute[name.name="aria-live"]', message: 'iOS has no live regions. Use Announcement.' },
    {
        selector: 'JSXOpeningElement[name.name=/^(Switch|Slider|ActivityIndicator)$/] > [name.name=/^aria-/]',
        message: 'This component drops aria-* props on a phone.',
    },
];

export default defineConfig([
    { ignores: ['dist', 'android', 'ios', 'test-results', '**/.expo'] },
    js.configs.recommended,
    expo,
    {
        rules: {
            'import/no-restricted-paths': [
                'error',
                { zones: [...zonesOf(LAYERS, ['dev', 'test', 'bench']), ...zonesOf(CORE_LAYERS)] },
            ],
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            // Control characters, joiners and accents are what this app's patterns are about.
            'no-control-regex': 'off',
            'no-misleading-character-class': 'off',
            'prefer-const': ['error', { destructuring: 'all' }],
        },
    },
    {
        files: APP,
        rules: {
            'no-console': 'error',
            'no-restricted-globals': ['error', '__DEV__'],
            'no-restricted-properties': [
                'error',
                { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
                { property: 'toSorted', message: NOT_IN_HERMES },
            ],
            'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RULES, CORE_ONLY_REGEXP_RULE],
        },
    },
    {
        files: ['core/**'],
        rules: {
            'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RULES],
            'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*', 'node:*'] }],
        },
    },
    { files: ['{server,test,bench,dev,plugins}/**', '*.config.js'], languageOptions: { globals: globals.node } },
    { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['test/hermes/runtime/**'],
        languageOptions: { globals: { HermesInternal: false, launchOptions: false } },
    },
]);
