/** Packages that publish only ES modules, which Jest must transform. */
const ESM_PACKAGES = [
  'jose',
  '@noble',
  '@scure',
  'nanoevents',
  'p-limit',
  'yocto-queue',
];

/** Packages whose React Native entry point is an ES module or untranspiled. */
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'toggle-switch-react-native',
  'uuid',
];

const createIgnorePatterns = transformedPackages => [
  `/node_modules/(?!(${transformedPackages.join('|')})/)`,
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: createIgnorePatterns(ESM_PACKAGES),
};

module.exports = {
  testTimeout: 30_000,
  // Each worker's server can open 27 of PostgreSQL's default 100 connections.
  maxWorkers: 3,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/src/**/*.test.tsx',
        '<rootDir>/src/platform/native/**/*.test.ts',
      ],
      transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
      transformIgnorePatterns: createIgnorePatterns([
        ...ESM_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/platform/native/',
        '<rootDir>/test/system/',
      ],
    },
    {
      ...nodeProject,
      displayName: 'system',
      testMatch: ['<rootDir>/test/system/**/*.test.ts'],
    },
  ],
};
