import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInContext } from 'node:vm';

import initSqlJs from 'sql.js';

import { createDatabaseFile } from '../automation/browserDatabase';
import { createAppContext, mountApp } from '../bench/native/createRuntime';
import { UNDATED_SETLIST } from '../bench/scenarios/scenario';
import { waitFor, waitUntilSettled } from '../bench/screenActions';
import { measureTask } from '../bench/workMeter';
import { generateLibrary } from '../library/generateLibrary';
import { createSqlJsConnection } from '../standIns/sqlJsConnection';
import { assertEmpty } from './assertEmpty';

type ModuleFactory = (...args: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...args: unknown[]) => void;

const HOME_MODULE_PATH = 'src/screens/setlists/SetlistRow.tsx';

const ON_DEMAND_MODULE_PATTERNS = [
  /^src\/screens\/(?!setlists\/|errors\/ErrorBoundary)/,
  /^src\/locales\/(de|es|fr|pt)\//,
  /^node_modules\/(xlsx|@cantoo|zod|fuse\.js|react-native-reanimated|react-native-calendars)\//,
];

/**
 * Launches an iOS bundle on the benchmark's native stand-ins, and returns those of `modulePaths`
 * that it has evaluated once the home screen is idle. `modulePaths` is in the bundle's order.
 */
async function listLaunchModules(
  bundlePath: string,
  modulePaths: readonly string[],
): Promise<string[]> {
  const { Database } = await initSqlJs();
  const database = new Database(await createDatabaseFile(generateLibrary(100, 1)));
  const context = createAppContext(createSqlJsConnection(database));
  const evaluatedPaths: string[] = [];
  // The polyfills before the entry point are scripts, not modules.
  const undefinedPaths = modulePaths.slice(modulePaths.indexOf(path.resolve('index.js')));
  let defineModule: DefineModule;

  const defineObservedModule: DefineModule = (factory, ...args) => {
    const modulePath = path.relative('.', undefinedPaths.shift()!);
    const observedFactory: ModuleFactory = (...factoryArgs) => {
      evaluatedPaths.push(modulePath.replaceAll(path.sep, '/'));
      factory(...factoryArgs);
    };
    defineModule(observedFactory, ...args);
  };

  // Metro's runtime assigns the global __d, and the bundle calls it once for each module.
  Object.defineProperty(context, '__d', {
    get: () => defineObservedModule,
    set(value: DefineModule) {
      defineModule = value;
    },
  });
  runInContext(readFileSync(bundlePath, 'utf8'), context);
  await measureTask(() => mountApp(context));
  await waitFor(UNDATED_SETLIST);
  await waitUntilSettled();
  return evaluatedPaths;
}

/** Rejects if launching evaluates another screen, another language or a large library. */
export async function checkLaunchModules(
  bundlePath: string,
  modulePaths: readonly string[],
): Promise<void> {
  const evaluatedPaths = await listLaunchModules(bundlePath, modulePaths);
  assert(evaluatedPaths.includes(HOME_MODULE_PATH), `Launch did not evaluate ${HOME_MODULE_PATH}`);
  const unexpectedPaths = evaluatedPaths.filter(modulePath =>
    ON_DEMAND_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
  assertEmpty(unexpectedPaths, 'Launch evaluated on-demand modules');
  console.log(`  Launch evaluates ${evaluatedPaths.length} modules`);
}
