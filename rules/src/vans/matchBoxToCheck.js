import { z } from 'zod';
import { refuseConflict } from '../commands/Refusal.js';
import { idSchema } from '../commands/fields.js';
import { refuseMissingRow } from '../commands/guards.js';
import { deriveId } from '../commands/ids.js';
import { subtractQuantities } from '../quantities.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { changeLevel, listLevelQueries } from '../stock/changeLevel.js';
import { getQuantityAt, hasLaterDeskFigure } from '../stock/ledger.js';
import { createVanEvent, getVanItemOrderingKey } from './vanEvents.js';

function findCheck(rows, id) {
  return rows.select(queryByIds('vanChecks', id))[0];
}

function listCountedLines(check) {
  return check.lines.filter(line => !line.assumed);
}

/** Returns the lines that set a level, with `inBox` as it was at the check. */
function listLevelSettingLines(rows, check) {
  const { vanId: locationId, at } = check;
  return listCountedLines(check)
    .filter(
      ({ itemId }) => !hasLaterDeskFigure(rows, { locationId, itemId, at }),
    )
    .map(line => ({
      ...line,
      inBox: getQuantityAt(rows, { locationId, itemId: line.itemId, at }),
    }));
}

/** A ticked line is a lower bound, so it can only raise the box. */
function getLineDelta({ present, inBox, ticked }) {
  const difference = subtractQuantities(present, inBox);
  return ticked ? Math.max(0, difference) : difference;
}

/** Returns the counted lines that differ from the box at the check, with `inBox`. */
export function listCheckDifferences(rows, check) {
  return listLevelSettingLines(rows, check).filter(
    line => getLineDelta(line) !== 0,
  );
}

export const matchBoxToCheck = {
  route: { method: 'POST', path: '/van-checks/:id/match' },
  table: 'vanChecks',
  roles: AREA_ROLES.van,
  schema: z.object({ id: idSchema }),

  listQueries(rows, { id }) {
    const checkQuery = queryByIds('vanChecks', id);
    const check = findCheck(rows, id);
    if (!check) {
      return [checkQuery];
    }
    const itemIds = listCountedLines(check).map(line => line.itemId);
    return [
      checkQuery,
      ...listLevelQueries({
        locationIds: [check.vanId],
        itemIds,
        since: check.at,
      }),
    ];
  },

  applyRule(rows, { id }, { user, at }) {
    const check = findCheck(rows, id) ?? refuseMissingRow('vanChecks');
    if (check.matchedAt) {
      refuseConflict(
        'already_matched',
        'The box has already been corrected to match this check.',
      );
    }
    const { vanId } = check;
    const attribution = { userId: user.id, at: check.at };

    for (const { itemId, present, inBox } of listCheckDifferences(
      rows,
      check,
    )) {
      rows.put(
        'vanEvents',
        createVanEvent({
          ...attribution,
          id: deriveId('count', id, itemId),
          kind: 'count',
          vanId,
          itemId,
          qty: present,
          previousQty: inBox,
        }),
      );
    }
    for (const line of listLevelSettingLines(rows, check)) {
      changeLevel(rows, {
        ...attribution,
        locationId: vanId,
        itemId: line.itemId,
        delta: getLineDelta(line),
        setTo: line.present,
        reason: line.ticked ? 'ticked' : 'count',
        sourceId: id,
      });
    }
    const matchedCheck = { ...check, matchedAt: at };
    rows.put('vanChecks', matchedCheck);
    return matchedCheck;
  },

  listOrderingKeys(rows, { id }) {
    const check = findCheck(rows, id);
    const itemKeys = listCountedLines(check).map(line =>
      getVanItemOrderingKey(check.vanId, line.itemId),
    );
    return [`van-check:${check.vanId}`, ...itemKeys];
  },

  describeChange(rows, { id }) {
    return `Correct the box of ${rows.get('vans', findCheck(rows, id).vanId).reg} to match its check`;
  },
};
