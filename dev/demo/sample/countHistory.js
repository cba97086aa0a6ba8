import { addQuantities, getLevelQuantity, queryLevelsAt } from '@brimful/rules';

function listSkusAt(rows, locationId) {
  return rows
    .select(queryLevelsAt(locationId))
    .map(level => rows.get('items', level.itemId).sku);
}

/**
 * Schedules a stock take. Each session is one user counting `skus` at `time`;
 * `variances` maps a SKU to how far its count differs from the level.
 */
function scheduleTake(
  builder,
  { sessions, variances, startTime, completeTime, ...fields },
) {
  const stockTakeId = builder.random.createUuid();
  const [{ user: owner }] = sessions;
  builder.scheduleChange(startTime, owner, 'startStockTake', {
    id: stockTakeId,
    ...fields,
  });

  sessions.forEach(({ time, user, skus }) =>
    builder.scheduleStep(time, user, saveChange => {
      for (const sku of skus) {
        const itemId = builder.getItemId(sku);
        const expected = getLevelQuantity(
          builder.rows,
          fields.locationId,
          itemId,
        );
        const counted = addQuantities(expected, variances[sku] ?? 0);
        saveChange('saveCount', { stockTakeId, itemId, counted });
      }
    }),
  );
  if (completeTime) {
    builder.scheduleChange(completeTime, owner, 'completeStockTake', {
      id: stockTakeId,
    });
  }
}

export function scheduleCountHistory(builder, { shop, yard, vans, users }) {
  const { stores, yardAssistant } = users;
  const yardSkus = listSkusAt(builder.rows, yard.id);

  scheduleTake(builder, {
    locationId: vans.heating.id,
    startTime: [8, '16:05'],
    sessions: [
      {
        time: [8, '16:20'],
        user: stores,
        skus: listSkusAt(builder.rows, vans.heating.id),
      },
    ],
    variances: { 'CLP-15': -4, 'CCP-15': -1, 'CUT-22': -0.5 },
    completeTime: [8, '16:35'],
  });
  scheduleTake(builder, {
    locationId: shop.id,
    kind: 'spot',
    blind: true,
    startTime: [2, '14:00'],
    sessions: [
      {
        time: [2, '14:15'],
        user: stores,
        skus: [
          'ISO-15',
          'ISO-22',
          'LEV-15',
          'LEV-22',
          'TRV-15',
          'LSV-15',
          'CEL-15',
          'MAG-22',
        ],
      },
    ],
    variances: { 'ISO-15': -3, 'LEV-22': 1, 'CEL-15': -6 },
    completeTime: [2, '14:30'],
  });
  scheduleTake(builder, {
    locationId: yard.id,
    startTime: [1, '15:10'],
    sessions: [
      { time: [1, '15:30'], user: stores, skus: yardSkus.slice(0, 10) },
      { time: [0, '08:40'], user: yardAssistant, skus: yardSkus.slice(10, 22) },
    ],
    variances: { 'CUT-22': -4.5, 'WPI-40': 2, 'LAG-15': -3 },
  });
}
