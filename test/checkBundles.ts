import { expect } from 'expect';
import { before, test } from 'node:test';

import { createLicenseCatalog } from '../dev/licenseCatalog';
import { buildBundles, PLATFORMS, readModulePaths } from '../dev/productionBundles';
import licenseCatalog from '../src/components/settings/licenseCatalog.json';

before(buildBundles);

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds the app`, () => {
    expect(readModulePaths(platform)).toContain('src/App.tsx');
  });

  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    expect(
      readModulePaths(platform).filter((modulePath) => /^(dev|test)\//.test(modulePath)),
    ).toEqual([]);
  });
}

test('the license catalog matches the bundled packages (else run `npm run licenses`)', () => {
  expect(licenseCatalog).toEqual(createLicenseCatalog());
});
