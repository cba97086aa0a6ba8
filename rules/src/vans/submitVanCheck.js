import { z } from 'zod';
import { refuseInvalid } from '../commands/Refusal.js';
import {
  idSchema,
  itemIdSchema,
  stopAtFirstInvalidElement,
  timeSchema,
  vanIdSchema,
} from '../commands/fields.js';
import { refuseAlreadySaved, requireRow } from '../commands/guards.js';
import { quantitySchema, requireQuantityFitsUnit } from '../quantities.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { getLaterTime, getLocalDate } from '../time.js';

const MAX_LINE_COUNT = 5000;
const UNANSWERED_MESSAGE =
  'Every item on the van list needs a tick or a quantity.';

const lineSchema = z.object({
  itemId: itemIdSchema,
  present: quantitySchema,
  assumed: z
    .boolean()
    .default(false)
    .describe('Answered by "Tick the rest", not counted.'),
  ticked: z
    .boolean()
    .default(false)
    .describe('Answered by its own tick: `present` is a lower bound.'),
});

function queryVanList(vanId) {
  return { table: 'vanListItems', where: { vanId } };
}

/** Returns the `listAsOf` that describes the van list as `rows` has it. */
export function getVanListTime(rows, vanId) {
  return rows
    .select(queryVanList(vanId))
    .reduce((latest, { addedAt }) => getLaterTime(latest, addedAt), null);
}

export function listShortLines(lines) {
  return lines.filter(line => line.present < line.fullQty);
}

function requireOneAnswerPerItem(rows, { vanId, lines, listAsOf }, at) {
  const answeredItemIds = new Set(lines.map(line => line.itemId));
  if (answeredItemIds.size < lines.length) {
    refuseInvalid('lines', 'An item appears twice in this check.');
  }
  const cutoff = new Date(listAsOf ?? at).toISOString();
  const hasUnansweredItem = rows
    .select(queryVanList(vanId))
    .some(
      ({ itemId, addedAt }) =>
        addedAt <= cutoff && !answeredItemIds.has(itemId),
    );
  if (hasUnansweredItem) {
    refuseInvalid('lines', UNANSWERED_MESSAGE);
  }
}

export const submitVanCheck = {
  route: { method: 'POST', path: '/van-checks' },
  table: 'vanChecks',
  roles: AREA_ROLES.van,
  schema: z.object({
    id: idSchema,
    vanId: vanIdSchema,
    lines: stopAtFirstInvalidElement(
      z
        .array(lineSchema, 'The check needs its lines.')
        .min(1, UNANSWERED_MESSAGE)
        .max(MAX_LINE_COUNT, `A check can have up to ${MAX_LINE_COUNT} lines.`),
    ),
    listAsOf: timeSchema
      .nullish()
      .describe('Items added to the van list after this time need no answer.'),
  }),

  listQueries(_rows, { id, vanId, lines }, { company, at }) {
    return [
      queryByIds('vans', vanId),
      queryByIds(
        'items',
        lines.map(line => line.itemId),
      ),
      queryVanList(vanId),
      queryByIds('vanChecks', id),
      {
        table: 'vanChecks',
        where: { vanId, date: getLocalDate(at, company.timeZone) },
      },
    ];
  },

  applyRule(rows, args, { user, company, at }) {
    const { id, vanId } = args;
    requireRow(rows, 'vans', vanId);
    const lines = args.lines.map(line => {
      requireQuantityFitsUnit(
        'lines',
        line.present,
        requireRow(rows, 'items', line.itemId),
      );
      // An item taken off the list since the phone's last pull cannot be short.
      const fullQty =
        rows.get('vanListItems', { vanId, itemId: line.itemId })?.fullQty ?? 0;
      return { ...line, fullQty };
    });
    requireOneAnswerPerItem(rows, args, at);
    if (rows.select(queryByIds('vanChecks', id)).length > 0) {
      refuseAlreadySaved();
    }

    const date = getLocalDate(at, company.timeZone);
    const sameDayCheck = rows.get('vanChecks', { vanId, date });
    if (sameDayCheck && sameDayCheck.at > at) {
      return sameDayCheck;
    }
    const shortCount = listShortLines(lines).length;
    const check = {
      id,
      vanId,
      date,
      userId: user.id,
      at,
      lines,
      shortCount,
      matchedAt: null,
    };
    rows.put('vanChecks', check);
    return check;
  },

  listOrderingKeys(_rows, { vanId }) {
    return [`van-check:${vanId}`];
  },

  describeChange(rows, { vanId }) {
    return `Van check for ${rows.get('vans', vanId).reg}`;
  },
};
