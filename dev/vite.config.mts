import {resolve} from 'node:path';
import {defineConfig} from 'vite';

// Libraries ship their browser builds as `.web.*` files. The app's own source has none.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({command}) => ({
    root: resolve(import.meta.dirname, 'preview'),
    cacheDir: resolve(import.meta.dirname, '../dist/vite-cache'),
    define: {
        global: 'globalThis',
        __DEV__: JSON.stringify(command === 'serve'),
        __API_URL__: JSON.stringify(`http://127.0.0.1:${process.env.PORT ?? 3000}`),
        __CONTROL_URL__: JSON.stringify(`http://127.0.0.1:${process.env.CONTROL_PORT ?? 3001}`),
    },
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    oxc: {jsx: {runtime: 'automatic'}},
    optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
    build: {
        minify: false,
        reportCompressedSize: false,
        chunkSizeWarningLimit: Infinity,
        rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
    },
    clearScreen: false,
}));
