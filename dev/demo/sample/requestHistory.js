// `user` is a key of SAMPLE_STAFF. Times are [workdays ago, time of day].
const REQUESTS = [
  {
    user: 'engineer',
    sku: 'TWL-1200500',
    qty: 1,
    note: 'En suite at Orchard Close',
    raisedTime: [9, '11:20'],
    statusTimes: {
      approved: [9, '14:05'],
      picked: [8, '09:30'],
      fulfilled: [7, '08:10'],
    },
  },
  {
    user: 'manager',
    sku: 'COA-01',
    qty: 6,
    note: 'For the landlord safety visits',
    raisedTime: [7, '09:45'],
    statusTimes: {
      approved: [7, '09:50'],
      picked: [6, '10:20'],
      fulfilled: [5, '08:15'],
    },
  },
  {
    user: 'engineer',
    sku: 'PEL-22',
    qty: 50,
    note: 'Spares for the van',
    raisedTime: [6, '15:35'],
    statusTimes: { rejected: [5, '09:05'] },
  },
  {
    user: 'engineer',
    sku: 'RDP-6001000',
    qty: 2,
    neededInDays: 1,
    note: 'Lounge and dining room, Tanners Row',
    raisedTime: [4, '13:10'],
    statusTimes: { approved: [3, '09:15'], picked: [1, '14:40'] },
  },
  {
    user: 'heatingEngineer',
    sku: 'CMB-30',
    qty: 1,
    neededInDays: 5,
    note: 'Boiler swap. Needs the horizontal flue too.',
    raisedTime: [3, '10:50'],
    statusTimes: { approved: [2, '08:45'] },
  },
  {
    user: 'engineer',
    sku: 'MDP-25',
    qty: 18.5,
    neededInDays: 6,
    note: 'New supply from the boundary',
    raisedTime: [2, '12:25'],
    statusTimes: { approved: [1, '09:10'] },
  },
  {
    user: 'manager',
    sku: 'TPK-01',
    qty: 1,
    neededInDays: 4,
    raisedTime: [1, '11:35'],
  },
  {
    user: 'engineer',
    sku: 'IMM-27',
    qty: 1,
    neededInDays: 2,
    note: 'Tenant has no hot water backup',
    raisedTime: [1, '15:20'],
  },
  {
    user: 'heatingEngineer',
    sku: 'EXV-12',
    qty: 1,
    neededInDays: 3,
    note: 'Old vessel will not hold its charge',
    raisedTime: [0, '09:25'],
  },
];

function scheduleRequest(builder, users, request) {
  const { sku, qty, note, neededInDays, statusTimes = {} } = request;
  const id = builder.random.createUuid();
  builder.scheduleChange(
    request.raisedTime,
    users[request.user],
    'raiseRequest',
    {
      id,
      itemId: builder.getItemId(sku),
      qty,
      note,
      neededBy: neededInDays ? builder.calendar.getDate(neededInDays) : null,
    },
  );
  for (const [status, time] of Object.entries(statusTimes)) {
    builder.scheduleChange(time, users.manager, 'updateRequest', {
      id,
      status,
    });
  }
}

export function scheduleRequestHistory(builder, { users }) {
  REQUESTS.forEach(request => scheduleRequest(builder, users, request));
}
