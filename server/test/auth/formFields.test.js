import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCode, parseEmail } from '../../src/auth/formFields.js';

const EMAIL_CASES = [
  [' Eve@Example.TEST\n', 'eve@example.test'],
  ['\u200beve@example.test\u00a0', 'eve@example.test'],
  ['"Engineer, Eve" <eve@example.test>;', 'eve@example.test'],
  ['mailto:eve@example.test', 'eve@example.test'],
  ['eve@example.test. ', 'eve@example.test'],
  ['eve＠example.test', 'eve@example.test'],
  ['o’brien+van@example.test', "o'brien+van@example.test"],
  ['', null],
  ['eve', null],
  ['eve@example', null],
  ['eve@example,test', null],
  ['e\0ve@example.test', null],
  ['eve@example.test, sam@example.test', null],
  [['eve@example.test', 'sam@example.test'], null],
  [undefined, null],
];
for (const [value, expected] of EMAIL_CASES) {
  test(`parseEmail(${JSON.stringify(value)}) is ${expected}`, () => {
    assert.equal(parseEmail(value), expected);
  });
}

const CODE_CASES = [
  ['01234567', '01234567'],
  [' 0123 4567\n', '01234567'],
  ['0123–4567', '01234567'],
  ['\u202a01234567\u202c', '01234567'],
  ['０１２３４５６７', '01234567'],
  ['Your code is 01234567. It works for 10 minutes.', '01234567'],
  ['0123456', null],
  ['012345678', null],
  ['01234567 or 76543210', null],
  [undefined, null],
];
for (const [value, expected] of CODE_CASES) {
  test(`parseCode(${JSON.stringify(value)}) is ${expected}`, () => {
    assert.equal(parseCode(value), expected);
  });
}
