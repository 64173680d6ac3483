/** Fails if a release bundle contains development or test code, then prints the bundles' sizes. */
import { exportStoreBundles, listSizes } from './releaseExport';
import { assertReleaseModules } from './releaseModules';
import { formatRows, TABLE_HEADER } from '../benchmarks/measurement';

const bundles = exportStoreBundles();
for (const { platform, modulePaths } of bundles) {
  assertReleaseModules(platform, modulePaths);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or src/__tests__/`);
}
console.log(`\n${TABLE_HEADER}\n${formatRows(listSizes(bundles))}`);
