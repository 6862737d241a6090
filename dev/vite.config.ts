import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** These libraries publish worklets, or JSX in .js files, which Metro would compile. */
const UNCOMPILED_LIBRARY_FILE =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller|sortables|root-toast|root-siblings|calendars|swipe-gestures)|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;

const compileReactNative: Plugin = {
  name: 'compile-react-native',
  enforce: 'pre',
  async transform(code, id) {
    const isSourceWithWorklets =
      !id.includes('node_modules') &&
      /\.tsx?$/.test(id) &&
      /react-native-(reanimated|gesture-handler|worklets)/.test(code);
    if (!isSourceWithWorklets && !UNCOMPILED_LIBRARY_FILE.test(id)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      presets: ['@babel/preset-typescript'],
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  const server = {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 3000}`,
        rewrite: (path: string) => path.slice('/api'.length),
      },
    },
  };
  return {
    root: fileURLToPath(new URL('preview', import.meta.url)),
    plugins: [compileReactNative],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [compileReactNative],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
    },
    server,
    preview: server,
  };
});
