// Serves or builds the app for the browser through react-native-web.
import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

const extensions = ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'];

// React Native projects keep JSX in .js files, which Vite parses as plain JavaScript.
const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /\/node_modules\// } },
    handler: (code, id) =>
      transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
  },
};

export default defineConfig(({ command, mode }) => {
  const server = {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api/': {
        target: process.env.API_URL ?? 'http://127.0.0.1:8080',
        ws: true,
        rewrite: path => path.slice('/api'.length),
      },
    },
  };

  return {
    root: resolvePath('.'),
    cacheDir: resolvePath(`../../.dev-data/vite/${mode}`),
    clearScreen: false,
    plugins: [jsxInJsPlugin],
    define: {
      global: 'globalThis',
      __DEV__: JSON.stringify(command === 'serve'),
      'import.meta.env.MAIL_PAGE_URL': JSON.stringify(process.env.MAIL_PAGE_URL ?? ''),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes: { '.js': 'jsx', '.ttf': 'empty' },
      },
    },
    server,
    preview: server,
    build: {
      outDir: resolvePath(`../../.dev-data/preview/${mode}`),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } },
    },
  };
});
