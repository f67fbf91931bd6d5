import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { build } from 'esbuild';
import { APP_DIRECTORY } from './sourceTree';

const packagePath = createRequire(import.meta.url).resolve('expo-widgets/package.json');
const RUNTIME_DIRECTORY = join(dirname(packagePath), 'bundle');

/** The modules that expo-widgets/metro.config.js replaces when Xcode builds the extension. */
const RUNTIME_STUBS = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

const stubPlugin = {
  name: 'widget-runtime-stubs',
  setup(builder) {
    builder.onResolve({ filter: /^(expo|react)/ }, ({ path }) =>
      path in RUNTIME_STUBS
        ? { path: join(RUNTIME_DIRECTORY, RUNTIME_STUBS[path]) }
        : { path, external: true },
    );
    // As CommonJS, a stub can lack a named export without failing the build.
    builder.onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => {
      const { outputFiles } = await build({ entryPoints: [path], format: 'cjs', write: false });
      return { contents: outputFiles[0].text };
    });
  },
};

/** Returns the source text to which the app's Babel config compiles the layout in `path`. */
function compileLayout(path) {
  const { code } = transformFileSync(join(APP_DIRECTORY, path), {
    cwd: APP_DIRECTORY,
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const getLayoutSource = (_name, layoutSource) => layoutSource;
  const importedModule = { createWidget: getLayoutSource, createLiveActivity: getLayoutSource };
  const exports = {};
  runInNewContext(code, { exports, require: () => importedModule });
  return Object.values(exports)[0];
}

/** Returns a function that renders the layout in `path` with the extension's JavaScript runtime. */
export async function createLayoutRenderer(path) {
  const { outputFiles } = await build({
    entryPoints: [join(RUNTIME_DIRECTORY, 'index.ts')],
    tsconfigRaw: {},
    jsx: 'automatic',
    define: { __DEV__: 'false' },
    plugins: [stubPlugin],
    bundle: true,
    write: false,
  });
  const context = { require: () => ({}) };
  runInNewContext(`${outputFiles[0].text}; __expoWidgetLayout = ${compileLayout(path)}`, context);
  return (props, environment = {}) => context.__expoWidgetRender(props, environment);
}

/** Lists the strings in a rendered `node`, and for each timer the instant from which it counts. */
export function listTextValues(node) {
  if (!node) return [];
  if (node.type === 'TextView') return [node.props.text ?? node.props.date];
  return [node.props.children].flat().flatMap(listTextValues);
}
