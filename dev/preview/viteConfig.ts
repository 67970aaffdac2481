import path from 'node:path';
import react from '@vitejs/plugin-react';
import type {InlineConfig} from 'vite';
import {createPhoneProxy} from './phoneProxy';

/** Libraries publish their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];
/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

export function createViteConfig(serverUrl: string): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(__dirname, '../../node_modules/.vite'),
    appType: 'mpa',
    logLevel: 'error',
    plugins: [react(), createPhoneProxy(serverUrl)],
    define: {global: 'globalThis', __DEV__: 'true'},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
      },
    },
    build: {
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(fileName =>
          path.join(__dirname, fileName),
        ),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
