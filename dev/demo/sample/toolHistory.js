import { NEW_TOOL_FIELDS } from '@brimful/rules';

// `dueInDays` is the next test or calibration, counted from today.
const TOOLS = {
  'WR-101': { name: 'SDS Hammer Drill' },
  'WR-102': { name: '18V Combi Drill' },
  'WR-103': { name: 'Diamond Core Drill', dueInDays: 140 },
  'WR-104': { name: 'Press Gun with 15–28mm Jaws', dueInDays: 210 },
  'WR-105': { name: 'Flue Gas Analyser', dueInDays: 9 },
  'WR-106': { name: 'Digital Manometer', dueInDays: -5 },
  'WR-107': { name: 'Power Flushing Machine', dueInDays: 95 },
  'WR-108': { name: 'Electric Pipe Freezer', dueInDays: 21 },
  'WR-109': { name: 'Drain Inspection Camera' },
  'WR-110': { name: 'Thermal Imaging Camera' },
  'WR-111': { name: 'Wet and Dry Vacuum', dueInDays: 160 },
  'WR-112': { name: 'Pipe Bender 15mm and 22mm' },
  'WR-113': { name: 'Pressure Test Pump', dueInDays: 75 },
  'WR-114': { name: 'Reciprocating Saw' },
  'WR-115': { name: 'Triple Extension Ladder', dueInDays: 120 },
  'WR-116': { name: 'Drain Rod Set' },
};

function addTools(builder) {
  for (const [assetTag, { name, dueInDays }] of Object.entries(TOOLS)) {
    builder.addRow('tools', {
      name,
      assetTag,
      ...NEW_TOOL_FIELDS,
      dueDate: dueInDays ? builder.calendar.getDate(dueInDays) : null,
    });
  }
}

export function scheduleToolHistory(builder, { users }) {
  const { manager, engineer, heatingEngineer, apprentice } = users;
  addTools(builder);

  const findTool = assetTag =>
    builder.rows.select({ table: 'tools', where: { assetTag } })[0];
  const bookOut = (assetTag, time, user) =>
    builder.scheduleChange(time, user, 'bookToolOut', {
      toolId: findTool(assetTag).id,
    });
  const updateTool = (assetTag, time, user, args) =>
    builder.scheduleStep(time, user, saveChange => {
      const { id, loanId } = findTool(assetTag);
      saveChange('updateTool', { id, loanId, ...args });
    });
  const bookIn = (assetTag, time, user, fault) =>
    updateTool(assetTag, time, user, {
      action: 'book_in',
      usable: !fault,
      fault,
    });
  const flagTool = (assetTag, time, user, note) =>
    updateTool(assetTag, time, user, { action: 'flag', note });

  bookOut('WR-101', [9, '07:50'], apprentice);
  bookIn('WR-101', [7, '16:30'], apprentice);
  bookOut('WR-101', [2, '08:10'], engineer);

  bookOut('WR-103', [10, '08:00'], heatingEngineer);
  bookIn('WR-103', [9, '16:15'], heatingEngineer, 'Cable split near the plug');
  updateTool('WR-103', [6, '11:00'], manager, { action: 'clear_fault' });

  bookOut('WR-104', [6, '07:55'], heatingEngineer);
  updateTool('WR-104', [3, '12:40'], heatingEngineer, {
    action: 'hand_over',
    newLoanId: builder.random.createUuid(),
    toUserId: engineer.id,
  });

  bookOut('WR-105', [8, '07:45'], heatingEngineer);

  bookOut('WR-107', [4, '08:00'], heatingEngineer);
  bookIn(
    'WR-107',
    [3, '17:05'],
    heatingEngineer,
    'Leaks from the flow reverser under pressure',
  );

  bookOut('WR-109', [3, '08:25'], manager);
  flagTool('WR-109', [2, '13:15'], manager, 'Battery only lasts half an hour');
  bookOut('WR-110', [1, '08:20'], manager);

  bookOut('WR-111', [5, '08:05'], engineer);
  flagTool('WR-111', [4, '15:45'], engineer, 'Needs a new filter soon');
  bookIn('WR-111', [4, '16:50'], engineer);

  bookOut('WR-112', [1, '07:55'], apprentice);

  bookOut('WR-114', [2, '08:00'], apprentice);
  bookIn('WR-114', [1, '16:25'], apprentice, 'Blade clamp will not lock');
}
