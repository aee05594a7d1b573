import path from 'node:path';
import moduleResolver from 'babel-plugin-module-resolver';
import {defineConfig, transformWithOxc} from 'vite';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const RESOLVER_OPTIONS = {
  root: [path.join(ROOT_DIRECTORY, 'src'), ROOT_DIRECTORY],
  loglevel: 'silent',
};
// The `.web` extensions select a library's own web build; the app has no such file.
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'};

function isProjectModule(id) {
  return (
    id.startsWith(ROOT_DIRECTORY) &&
    id.endsWith('.js') &&
    !id.includes('node_modules')
  );
}

/** Gives Vite what Babel gives Metro: absolute imports, and JSX in `.js` files. */
function compileProjectModules() {
  return {
    name: 'compile-project-modules',
    enforce: 'pre',
    resolveId(source, importer) {
      if (!importer || !isProjectModule(importer) || /^[./\0]/.test(source)) {
        return null;
      }
      const relativePath = moduleResolver.resolvePath(
        source,
        importer,
        RESOLVER_OPTIONS,
      );
      return relativePath ? this.resolve(relativePath, importer) : null;
    },
    transform(code, id) {
      return isProjectModule(id)
        ? transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}})
        : null;
    },
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(ROOT_DIRECTORY, 'out/vite-cache'),
  plugins: [compileProjectModules()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    outDir: path.join(ROOT_DIRECTORY, 'out/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 8000,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      checks: {bundlerTimings: false},
      onwarn: (warning, warn) =>
        warning.code !== 'MODULE_LEVEL_DIRECTIVE' && warn(warning),
    },
  },
  worker: {format: 'es'},
  server: {host: '127.0.0.1', port: 5210, strictPort: true},
}));
