// These packages ship untranspiled source, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@react-navigation',
    '@shopify',
    '@scure',
    'get-east-asian-width',
    'react-error-boundary',
    'standard-navigation',
];

const createProject = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/phone/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/native_modules.js'],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
});

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
