import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Reads the source maps of `npm run export --workspace app -- --source-maps`.
const BUNDLE_DIRECTORY = join(import.meta.dirname, '../../app/dist/_expo/static/js');
const NON_PRODUCT_PATH = /(^|\/)(dev|test|bench|server|__tests__)\//;

for (const platform of ['ios', 'android']) {
  const directory = join(BUNDLE_DIRECTORY, platform);
  const sourcePaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as { sources: string[] })
          .sources,
    )
    .filter((path) => !path.includes('node_modules'));
  if (sourcePaths.length === 0) throw new Error(`No source map in ${directory}`);
  const foreignPaths = sourcePaths.filter((path) => NON_PRODUCT_PATH.test(path));
  if (foreignPaths.length > 0)
    throw new Error(`The ${platform} bundle contains ${foreignPaths.join(', ')}`);
  console.log(
    `${platform}: ${sourcePaths.length} project modules, none from dev, test, bench or server`,
  );
}
