import { getLevelQuantity, getShortfall } from '@brimful/rules';

// The parts that each type of job uses, by SKU.
const BASIN_JOB = { 'FLX-1512': 2, 'BTR-32': 1, 'SIW-310': 1 };
const CISTERN_JOB = { 'FVB-12': 1, 'DFV-01': 1, 'FBW-12': 2 };
const LEAK_JOB = { 'CUT-15': 1.5, 'CCP-15': 2, 'CEL-15': 3 };
const RADIATOR_JOB = { 'TRV-15': 1, 'LSV-15': 1, 'CEL-15': 4, 'INH-500': 1 };
const FILTER_JOB = { 'MAG-22': 1, 'CEL-22': 4, 'CUT-22': 0.75 };
const ZONE_VALVE_JOB = { 'ZON-22': 1, 'AAV-15': 1 };

/** Each driver's job types in rotation. Days are numbers of workdays ago. */
const ROUTINES = {
  engineer: {
    jobTypes: [LEAK_JOB, RADIATOR_JOB, BASIN_JOB, CISTERN_JOB],
    jobDays: [10, 9, 8, 7, 6, 5, 4, 3, 2, 1],
    loadDays: [7, 3],
    checkDays: [4, 3, 2, 1],
  },
  heatingEngineer: {
    jobTypes: [FILTER_JOB, RADIATOR_JOB, ZONE_VALVE_JOB],
    jobDays: [10, 9, 8, 6, 5, 5, 4, 3, 2, 1],
    loadDays: [6, 2],
    checkDays: [4, 3, 2, 1, 0],
  },
  manager: {
    jobTypes: [CISTERN_JOB, LEAK_JOB, BASIN_JOB],
    jobDays: [9, 7, 5, 4, 3, 2, 1],
    loadDays: [3],
    checkDays: [4, 2, 1],
  },
};

const FIRST_JOB_NUMBER = 1010;

function selectVanList(rows, vanId) {
  return rows.select({ table: 'vanListItems', where: { vanId } });
}

function pickTimeOfDay(random, firstHour, lastHour) {
  return `${random.pickInteger(firstHour, lastHour)}:${random.pickInteger(10, 55)}`;
}

/** Returns `recordJob(saveChange, vanId, parts)`, which numbers jobs in order. */
function createJobRecorder(builder) {
  let nextJobNumber = FIRST_JOB_NUMBER;
  return (saveChange, vanId, parts) => {
    const jobRef = `J-${nextJobNumber++}`;
    return Object.entries(parts).map(([sku, qty]) =>
      saveChange('recordVanEvent', {
        kind: 'use',
        vanId,
        itemId: builder.getItemId(sku),
        qty,
        jobRef,
      }),
    );
  };
}

function listCheckLines(rows, vanId) {
  return selectVanList(rows, vanId).map(({ itemId }) => ({
    itemId,
    present: getLevelQuantity(rows, vanId, itemId),
  }));
}

function markOrdered(rows, saveChange, where) {
  rows
    .select({ table: 'reorders', where: { ...where, status: 'open' } })
    .forEach(({ id }) =>
      saveChange('markReorderOrdered', { id, status: 'ordered' }),
    );
}

function loadToFull(rows, saveChange, { vanId, shop, yard }) {
  for (const { itemId } of selectVanList(rows, vanId)) {
    const qty = getShortfall(rows, { vanId, itemId });
    if (qty > 0) {
      const source = getLevelQuantity(rows, yard.id, itemId) > 0 ? yard : shop;
      saveChange('recordVanEvent', {
        kind: 'load',
        vanId,
        itemId,
        qty,
        fromLocationId: source.id,
      });
    }
  }
}

function scheduleRoutine(builder, { users, shop, yard }, recordJob, driverKey) {
  const { rows, random } = builder;
  const { jobTypes, jobDays, loadDays, checkDays } = ROUTINES[driverKey];
  const driver = users[driverKey];
  const { vanId } = driver;

  jobDays.forEach((day, index) =>
    builder.scheduleStep(
      [day, pickTimeOfDay(random, 10, 15)],
      driver,
      saveChange =>
        recordJob(saveChange, vanId, jobTypes[index % jobTypes.length]),
    ),
  );
  loadDays.forEach(day => {
    builder.scheduleStep([day + 1, '16:40'], users.manager, saveChange =>
      markOrdered(rows, saveChange, { vanId }),
    );
    builder.scheduleStep([day, '08:05'], driver, saveChange =>
      loadToFull(rows, saveChange, { vanId, shop, yard }),
    );
  });
  checkDays.forEach(day =>
    builder.scheduleStep(
      [day, pickTimeOfDay(random, 7, 7)],
      driver,
      saveChange =>
        saveChange('submitVanCheck', {
          vanId,
          lines: listCheckLines(rows, vanId),
        }),
    ),
  );
}

/** A mistyped quantity and its correction, a surplus and its return, and a give. */
function scheduleAdjustments(builder, { shop, vans }, recordJob, driver, day) {
  const { vanId } = driver;
  builder.scheduleStep([day, '09:20'], driver, saveChange => {
    const [event] = recordJob(saveChange, vanId, { 'CLP-15': 22, 'CTE-15': 1 });
    saveChange('correctVanEvent', { eventId: event.id, qty: 2 });
  });

  const scheduleEvent = (time, sku, fields) =>
    builder.scheduleChange(time, driver, 'recordVanEvent', {
      vanId,
      itemId: builder.getItemId(sku),
      ...fields,
    });
  scheduleEvent([day + 3, '08:15'], 'PSE-15', {
    kind: 'load',
    qty: 6,
    fromLocationId: shop.id,
  });
  scheduleEvent([day, '16:20'], 'PSE-15', {
    kind: 'return',
    qty: 6,
    toLocationId: shop.id,
  });
  scheduleEvent([day + 3, '12:35'], 'CEL-22', {
    kind: 'give',
    qty: 2,
    toVanId: vans.heating.id,
  });
}

/** A second check finds three olives missing, and the box is corrected to match. */
function scheduleBoxCorrection(builder, driver) {
  const { vanId } = driver;
  const missingItemId = builder.getItemId('OLV-15');
  builder.scheduleStep([4, '07:58'], driver, saveChange => {
    const lines = listCheckLines(builder.rows, vanId).map(line =>
      line.itemId === missingItemId
        ? { ...line, present: line.present - 3 }
        : { ...line, assumed: true },
    );
    const check = saveChange('submitVanCheck', { vanId, lines });
    saveChange('matchBoxToCheck', { id: check.id });
  });
}

export function scheduleVanHistory(builder, organisation) {
  const { engineer, heatingEngineer, manager } = organisation.users;
  const recordJob = createJobRecorder(builder);

  Object.keys(ROUTINES).forEach(driverKey =>
    scheduleRoutine(builder, organisation, recordJob, driverKey),
  );
  scheduleAdjustments(builder, organisation, recordJob, engineer, 2);
  scheduleAdjustments(builder, organisation, recordJob, manager, 1);
  scheduleBoxCorrection(builder, engineer);

  // Leaves the engineer's isolating valves at 4 of 6, with no open reorder.
  builder.scheduleStep([1, '16:05'], engineer, saveChange =>
    recordJob(saveChange, engineer.vanId, { 'ISO-15': 2, 'PTFE-01': 1 }),
  );
  builder.scheduleStep([1, '16:50'], manager, saveChange =>
    markOrdered(builder.rows, saveChange, {
      itemId: ['ISO-15', 'TRV-15', 'DFV-01', 'MAG-22'].map(sku =>
        builder.getItemId(sku),
      ),
    }),
  );
  builder.scheduleStep([0, '09:10'], heatingEngineer, saveChange =>
    recordJob(saveChange, heatingEngineer.vanId, {
      'FLP-15': 1,
      'CEL-15': 2,
      'INH-500': 1,
    }),
  );
}
