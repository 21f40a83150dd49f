const fs = require('node:fs');
const path = require('node:path');

const FOUNDATION_LAYERS = ['scoring', 'lessons', 'locale'];
const LOGIC_LAYERS = [...FOUNDATION_LAYERS, 'services', 'analysis', 'playback', 'recording'];
const DATA_LAYERS = [...LOGIC_LAYERS, 'db', 'crud', 'videos'];
const UI_LAYERS = [...DATA_LAYERS, 'stores', 'hooks', 'theme', 'components'];

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
    scoring: [],
    theme: [],
    locale: [],
    lessons: ['scoring'],
    db: ['scoring'],
    crud: ['db', 'scoring'],
    services: ['db', 'locale', 'scoring'],
    analysis: ['scoring', 'services'],
    playback: ['scoring', 'services'],
    recording: ['scoring', 'services'],
    videos: [...LOGIC_LAYERS, 'db', 'crud'],
    components: ['theme', 'locale', 'scoring', 'playback'],
    stores: DATA_LAYERS,
    hooks: [...DATA_LAYERS, 'stores'],
    screens: UI_LAYERS,
    shell: UI_LAYERS,
    routes: ['screens', 'shell'],
};

const LAYERS_WITHOUT_REACT = ['scoring', 'analysis', 'playback', 'recording', 'crud', 'videos'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
    message: `src/${layer} may import only [${allowedLayers.join(', ')}].`,
}));

const screenZones = fs.readdirSync(path.join(__dirname, 'src/screens')).map((screen) => ({
    target: `./src/screens/${screen}`,
    from: './src/screens',
    except: [`./${screen}`],
    message: 'A screen imports no other screen. Move shared code to src/components or src/hooks.',
}));

const entryPointZones = [
    {
        target: ['./src/!(services)/**', './src/*.*', './src/services/*.*', './dev/**'],
        from: ['./src/services/device', './modules'],
        message: 'Only index.ts imports the device services, and only they import modules/.',
    },
    {
        target: ['./src', './modules', './index.ts'],
        from: ['./dev', './test', './e2e', './scripts'],
        message: 'The shipped app imports no development code.',
    },
    {
        target: './dev',
        from: ['./test', './e2e', './scripts'],
        message: 'dev/ may import only src/.',
    },
    {
        target: './scripts/!(bench)/**',
        from: './src',
        except: ['./scoring', './lessons/lesson.ts'],
        message: 'scripts/ may import only src/scoring and the lesson types.',
    },
];

module.exports = [
    {
        ignores: ['**/*.test.*'],
        settings: { 'import/resolver': { typescript: true } },
        rules: {
            'import/no-restricted-paths': [
                'error',
                { basePath: __dirname, zones: [...layerZones, ...screenZones, ...entryPointZones] },
            ],
            'no-restricted-imports': [
                'error',
                { name: 'expo-linking', message: 'Installed only as a peer of expo-router.' },
            ],
        },
    },
    {
        files: LAYERS_WITHOUT_REACT.map((layer) => `src/${layer}/**`),
        ignores: ['**/*.test.*'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        { regex: '^(react|expo)', message: 'This layer is plain TypeScript.' },
                    ],
                },
            ],
        },
    },
];
