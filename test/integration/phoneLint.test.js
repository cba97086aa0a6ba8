import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { PROJECT_ROOT } from '../../scripts/projectRoot.js';

const eslint = new ESLint({ cwd: PROJECT_ROOT });

/** Returns the ids of the restriction rules that `code` violates in `directory`. */
async function listViolatedRules(code, directory) {
  const [result] = await eslint.lintText(code, {
    filePath: `${directory}/example.js`,
  });
  assert.equal(result.fatalErrorCount, 0);
  return result.messages
    .map(({ ruleId }) => ruleId)
    .filter(ruleId => /no-restricted|no-nodejs/.test(ruleId));
}

const UNAVAILABLE_ON_PHONES = [
  ['document.title', 'no-restricted-globals'],
  ['window.location', 'no-restricted-globals'],
  ['localStorage.clear()', 'no-restricted-globals'],
  ['structuredClone(row)', 'no-restricted-globals'],
  ['crypto.randomUUID()', 'no-restricted-globals'],
  ['Object.groupBy(rows, getKey)', 'no-restricted-properties'],
  ['new Intl.PluralRules()', 'no-restricted-properties'],
  ['AbortSignal.timeout(1000)', 'no-restricted-properties'],
  ['rows.toSorted()', 'no-restricted-syntax'],
  ['dateFormat.formatToParts(date)', 'no-restricted-syntax'],
  ['ids.union(otherIds)', 'no-restricted-syntax'],
  ['rowsById.values().filter(Boolean)', 'no-restricted-syntax'],
  ["import 'react-native-web'", 'no-restricted-imports'],
  ["import 'node:fs'", 'import-x/no-nodejs-modules'],
];

for (const directory of ['src/screens', 'rules/src', 'dev/demo']) {
  for (const [code, expectedRule] of UNAVAILABLE_ON_PHONES) {
    test(`lint rejects ${code} in ${directory}`, async () => {
      assert.deepEqual(await listViolatedRules(code, directory), [
        expectedRule,
      ]);
    });
  }
}

for (const code of [
  "const color = '#233E55'",
  "const color = '#fff'",
  "const shadow = '0 1px 2px #0003'",
  'const color = `rgba(0, 0, 0, ${opacity})`',
  '<Icon color="white" />',
]) {
  test(`lint rejects ${code} outside the theme`, async () => {
    assert.deepEqual(await listViolatedRules(code, 'src/screens'), [
      'no-restricted-syntax',
    ]);
  });
}

for (const [code, directory] of [
  ['Object.values(rowsById).filter(Boolean)', 'src/screens'],
  ['[...rowsById.values()].filter(Boolean)', 'src/screens'],
  ["const hint = 'Job #1042'", 'src/screens'],
  ['z.union([first, second])', 'rules/src'],
  ["const color = '#233E55'", 'src/theme'],
  ['rows.toSorted()', 'server/src'],
  ['document.title', 'dev/preview'],
]) {
  test(`lint accepts ${code} in ${directory}`, async () => {
    assert.deepEqual(await listViolatedRules(code, directory), []);
  });
}
