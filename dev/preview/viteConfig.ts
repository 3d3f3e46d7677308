import {transformAsync} from '@babel/core';
import path from 'node:path';
import {createLogger, type InlineConfig, type Logger, type Plugin} from 'vite';
import pathAliases from '../../pathAliases';

/** Libraries ship their browser code as `.web` files. The app has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const ANIMATION_LIBRARY_PATTERN =
  /react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|drawer-layout)/;

/** Without Reanimated's Babel plugin, the app builds but nothing animates or drags. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /['"]worklet['"]|use(Animated|Derived)\w+\(|Gesture\./,
    },
    async handler(code, filename) {
      if (
        filename.includes('node_modules') &&
        (filename.includes('.vite') ||
          !ANIMATION_LIBRARY_PATTERN.test(filename))
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        sourceMaps: true,
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

/** Omits the stack trace that the proxy logs each time a page closes its socket. */
function createQuietLogger(): Logger {
  const logger = createLogger('error');
  return {
    ...logger,
    error: (message, options) =>
      message.includes('ws proxy') || logger.error(message, options),
  };
}

/** Runs the phone app in a browser. It swaps `react-native` for `react-native-web`, and nothing else. */
export function createViteConfig(
  mode: 'development' | 'production',
  serverUrl?: string,
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const moduleTypes = {
    '.js': 'jsx',
    '.ttf': 'dataurl',
    '.png': 'dataurl',
  } as const;
  const proxy = {'^/(api|socket.io|dev)(/|$)': {target: serverUrl, ws: true}};
  return {
    configFile: false,
    root: __dirname,
    mode,
    logLevel: 'error',
    customLogger: createQuietLogger(),
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: {'react-native': 'react-native-web', ...pathAliases},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions: EXTENSIONS},
        transform: {define},
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: path.join(__dirname, '../.data/preview'),
      emptyOutDir: true,
      rolldownOptions: {moduleTypes},
    },
    server: {host: '127.0.0.1', proxy},
  };
}
