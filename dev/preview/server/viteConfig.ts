import { transformAsync } from '@babel/core';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const APP_MODULES = /^(?!.*\/node_modules\/).*\/src\/.*\.tsx?$/;
const ANIMATION_LIBRARIES =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;

/** Reanimated finds an animation's dependencies through its Babel plugin, on the web too. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [APP_MODULES, ANIMATION_LIBRARIES],
        code: /worklet|reanimated|gesture-handler/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? source, map: JSON.stringify(result?.map) };
      },
    },
  };
}

export async function createViteConfig(
  mode: 'development' | 'production',
  overrides: InlineConfig,
): Promise<InlineConfig> {
  // Vite and its plugins are ES modules, and this file runs as CommonJS.
  const { mergeConfig } = await import('vite');
  const { default: react } = await import('@vitejs/plugin-react');
  const config: InlineConfig = {
    configFile: false,
    mode,
    root: path.dirname(__dirname),
    cacheDir: '../../.cache/vite',
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [compileWorklets(), react()],
    define: {
      __DEV__: JSON.stringify(mode !== 'production'),
      global: 'globalThis',
      'process.env.JEST_WORKER_ID': 'undefined',
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions, tsconfigPaths: true },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [compileWorklets()] },
    },
    build: {
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        checks: { bundlerTimings: false, ineffectiveDynamicImport: false },
      },
    },
    // The server for a production build inherits these.
    server: { host: '127.0.0.1', cors: false },
  };
  return mergeConfig(config, overrides);
}
