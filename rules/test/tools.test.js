import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { NEW_TOOL_FIELDS, getDueStatus } from '../src/index.js';
import { TestFirm } from './support/TestFirm.js';

let firm;
let tool;
let loan;
beforeEach(async () => {
  firm = new TestFirm();
  tool = firm.addRow('tools', {
    name: 'Drill',
    assetTag: 'T-001',
    ...NEW_TOOL_FIELDS,
  });
  loan = await bookOut(firm.engineer);
});

function bookOut(user) {
  return firm.saveChange(
    'bookToolOut',
    { id: randomUUID(), toolId: tool.id },
    { user },
  );
}

function updateTool(user, action, fields) {
  return firm.saveChange(
    'updateTool',
    { id: tool.id, action, ...fields },
    { user },
  );
}

function bookIn(user, fields) {
  return updateTool(user, 'book_in', {
    loanId: loan.id,
    usable: true,
    ...fields,
  });
}

test('a second booking is refused', async () => {
  await assert.rejects(bookOut(firm.otherEngineer), {
    status: 409,
    detail: 'Already booked out',
  });
});

test('a tool returned usable is available', async () => {
  const { status, holderId } = await bookIn(firm.engineer);
  assert.deepEqual([status, holderId], ['available', null]);
});

test('a tool returned unusable is out of service with its fault', async () => {
  const { status, fault } = await bookIn(firm.engineer, {
    usable: false,
    fault: 'Chuck slipping',
  });
  assert.deepEqual([status, fault], ['out_of_service', 'Chuck slipping']);
});

for (const fault of [undefined, 'Bent', 'x'.repeat(201)]) {
  test(`a fault of ${fault?.length ?? 0} characters is refused`, async () => {
    await assert.rejects(bookIn(firm.engineer, { usable: false, fault }), {
      status: 422,
      field: 'fault',
    });
  });
}

test('booking in requires an answer about use', async () => {
  await assert.rejects(bookIn(firm.engineer, { usable: undefined }), {
    detail: 'Say whether the tool can still be used.',
  });
});

test('a colleague cannot book a tool in', async () => {
  await assert.rejects(bookIn(firm.otherEngineer), { status: 403 });
});

test('booking in with another loan id is refused', async () => {
  await assert.rejects(bookIn(firm.manager, { loanId: randomUUID() }), {
    code: 'loan_ended',
  });
});

test('a manager clears a fault', async () => {
  await bookIn(firm.engineer, { usable: false, fault: 'Chuck slipping' });
  assert.equal(
    (await updateTool(firm.manager, 'clear_fault')).status,
    'available',
  );
});

for (const action of ['clear_fault', 'clear_flag', 'set_due_date']) {
  test(`an engineer cannot ${action}`, async () => {
    await assert.rejects(updateTool(firm.engineer, action, { dueDate: null }), {
      status: 403,
    });
  });
}

test('a second flag keeps the first', async () => {
  await updateTool(firm.engineer, 'flag', { note: 'Lead frayed' });
  const { attentionNote } = await updateTool(firm.otherEngineer, 'flag', {
    note: 'Case cracked',
  });
  assert.equal(attentionNote, 'Lead frayed\nCase cracked');
});

test('clearing a flag is refused if a newer note was not seen', async () => {
  await updateTool(firm.engineer, 'flag', { note: 'Lead frayed' });
  await updateTool(firm.engineer, 'flag', { note: 'Case cracked' });
  await assert.rejects(
    updateTool(firm.manager, 'clear_flag', { seenNote: 'Lead frayed' }),
    { code: 'flag_changed' },
  );
});

test('a handover leaves one open loan, to the recipient', async () => {
  await updateTool(firm.engineer, 'hand_over', {
    loanId: loan.id,
    newLoanId: randomUUID(),
    toUserId: firm.otherEngineer.id,
  });
  const openLoans = firm.rows.select({
    table: 'toolLoans',
    where: { inAt: null },
  });
  assert.deepEqual(
    openLoans.map(({ userId }) => userId),
    [firm.otherEngineer.id],
  );
});

for (const [dueDate, expected] of [
  ['2027-01-03', 'overdue'],
  ['2027-01-04', 'due_soon'],
  ['2027-02-03', 'due_soon'],
  ['2027-02-04', null],
]) {
  test(`a test due on ${dueDate} is ${expected} on 2027-01-04`, () => {
    assert.equal(getDueStatus({ dueDate }, '2027-01-04'), expected);
  });
}
