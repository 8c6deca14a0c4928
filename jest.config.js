const ESM_PACKAGES = ['cheap-ruler', 'kdbush', 'p-timeout'];
const NATIVE_PACKAGES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

function createTransformIgnorePatterns(packageNames) {
  return [
    `/node_modules/(?!(${packageNames.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ];
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?functions/dist/'],
    transform: {
      '\\.[jt]s$': [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    transformIgnorePatterns: createTransformIgnorePatterns(ESM_PACKAGES),
  };
}

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      // Native Metro resolves these packages to their source.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
    },
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?functions/dist/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: createTransformIgnorePatterns([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

module.exports = {
  // With a cold transform cache, the first screen test compiles React Native.
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{core,functions,dev}/**/*.test.ts']),
    createNodeProject('emulator', ['<rootDir>/test/emulator/**/*.test.ts']),
    createNodeProject('routing', ['<rootDir>/test/routing/**/*.test.ts']),
    createNativeProject('ios', ['<rootDir>/{src,test/entry}/**/*.test.{ts,tsx}', ACCEPTANCE_TESTS]),
    createNativeProject('android', [ACCEPTANCE_TESTS]),
  ],
};
