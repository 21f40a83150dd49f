/** Compiles tests as Metro compiles the iOS app, including the React Compiler. */
const babelCaller = {
    name: 'metro',
    bundler: 'metro',
    platform: 'ios',
    supportsReactCompiler: true,
};
const transform = { '\\.[jt]sx?$': ['babel-jest', { caller: babelCaller }] };

/** Directories without React Native imports, whose tests run in plain Node. */
const NODE_DIRECTORIES = ['src/scoring', 'scripts'].map((directory) => `<rootDir>/${directory}`);

const nodeProject = {
    displayName: 'node',
    roots: NODE_DIRECTORIES,
    transform,
    transformIgnorePatterns: ['/node_modules/(?!three/)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // Numeric loops are several times slower when Math is read through the sandbox's global proxy.
    sandboxInjectedGlobals: ['Math'],
};

const appProject = {
    displayName: 'app',
    preset: 'jest-expo',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testPathIgnorePatterns: NODE_DIRECTORIES,
    transform,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-unistyles/mocks'],
    setupFilesAfterEnv: ['./test/setup.ts'],
    // The package's prebuilt output mixes worklet and non-worklet gesture callbacks.
    moduleNameMapper: {
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
            'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
};

module.exports = {
    projects: [nodeProject, appProject],
    // With a cold cache, the first render of the router compiles the whole app.
    testTimeout: 240_000,
};
