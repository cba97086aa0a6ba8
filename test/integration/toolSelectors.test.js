import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEW_TOOL_FIELDS, RowStore, applyDiff } from '@brimful/rules';
import {
  selectHandoverRecipients,
  selectToolsByStatus,
  selectToolsHeld,
  selectToolsNeedingAttention,
} from '../../src/store/selectors/tools.js';

const TODAY = '2027-01-08';

function createTool(name, fields) {
  return {
    id: name,
    name,
    assetTag: name,
    ...NEW_TOOL_FIELDS,
    ...fields,
  };
}

function createUser(id, role, active = true) {
  return { id, displayName: id, role, active };
}

function selectIds(selector, upserts, ...args) {
  const rows = new RowStore();
  applyDiff(rows, { upserts });
  return selector(rows, ...args).map(({ id }) => id);
}

test('tools needing attention are ordered by urgency', () => {
  const tools = [
    createTool('due soon', { dueDate: '2027-01-20' }),
    createTool('flagged', { attentionNote: 'Worn' }),
    createTool('overdue', { dueDate: '2027-01-07', attentionNote: 'Worn' }),
    createTool('unusable', { status: 'out_of_service', fault: 'Burnt' }),
    createTool('due later', { dueDate: '2027-06-01' }),
  ];
  assert.deepEqual(selectIds(selectToolsNeedingAttention, { tools }, TODAY), [
    'unusable',
    'overdue',
    'flagged',
    'due soon',
  ]);
});

test('a retired tool needs no attention', () => {
  const tools = [createTool('drill', { attentionNote: 'Worn', active: false })];
  assert.deepEqual(
    selectIds(selectToolsNeedingAttention, { tools }, TODAY),
    [],
  );
});

test('a retired tool is not available', () => {
  const tools = [createTool('drill', { active: false }), createTool('saw')];
  assert.deepEqual(selectIds(selectToolsByStatus, { tools }, 'available'), [
    'saw',
  ]);
});

test('a retired tool is listed for its holder until it is booked in', () => {
  const tools = [
    createTool('drill', { status: 'out', holderId: 'eve', active: false }),
  ];
  assert.deepEqual(selectIds(selectToolsHeld, { tools }, 'eve'), ['drill']);
});

test('a handover offers the other active engineers and managers', () => {
  const users = [
    createUser('owen', 'engineer'),
    createUser('eve', 'engineer'),
    createUser('mia', 'manager'),
    createUser('sam', 'stores'),
    createUser('lee', 'engineer', false),
  ];
  assert.deepEqual(selectIds(selectHandoverRecipients, { users }, 'eve'), [
    'mia',
    'owen',
  ]);
});
