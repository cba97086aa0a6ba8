import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMANDS } from '../src/index.js';

for (const [command, field] of [
  ['completeStockTake', 'confirmedUncounted'],
  ['submitVanCheck', 'lines'],
]) {
  test(`${command} reports only the first invalid element of ${field}`, () => {
    const args = { [field]: Array(1000).fill(0) };
    const { issues } = COMMANDS[command].schema.safeParse(args).error;
    assert.deepEqual(
      issues.map(issue => issue.path).filter(path => path[0] === field),
      [[field, 0]],
    );
  });
}
