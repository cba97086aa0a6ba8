import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

const readProjectFile = path =>
  readFile(new URL(`../../${path}`, import.meta.url), 'utf8');

// The server is deployed without the app, so it has copies of these drawings.
for (const name of ['hero.svg', 'mark.svg']) {
  test(`the hosted page's ${name} is identical to the app's`, async () => {
    assert.equal(
      await readProjectFile(`server/src/auth/assets/${name}`),
      await readProjectFile(`src/assets/${name}`),
      `Run: cp src/assets/${name} server/src/auth/assets/`,
    );
  });
}
