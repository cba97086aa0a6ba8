function addLocation(builder, name, kind) {
  return builder.addRow('locations', { name, kind, active: true });
}

function addVan(builder, reg, { loadingEnabled }) {
  const { id } = addLocation(builder, reg, 'van');
  return builder.addRow('vans', {
    id,
    reg,
    locationId: id,
    loadingEnabled,
    active: true,
  });
}

/** `van` is a key of the `vans` that addOrganisation returns. */
export const SAMPLE_STAFF = {
  engineer: { displayName: 'Callum Reeve', role: 'engineer', van: 'plumbing' },
  manager: { displayName: 'Joanne Wrenfield', role: 'manager', van: 'callout' },
  stores: { displayName: 'Des Okafor', role: 'stores' },
  heatingEngineer: {
    displayName: 'Priya Nandra',
    role: 'engineer',
    van: 'heating',
  },
  apprentice: { displayName: 'Owen Tasker', role: 'engineer' },
  yardAssistant: { displayName: 'Marta Zielinska', role: 'stores' },
};

/** Adds the firm's locations, vans and users, and returns their rows. */
export function addOrganisation(builder) {
  const shop = addLocation(builder, 'Mill Lane Shop', 'shop');
  const yard = addLocation(builder, 'Back Yard', 'yard');
  const vans = {
    plumbing: addVan(builder, 'FD72 WRN', { loadingEnabled: true }),
    heating: addVan(builder, 'FG21 KXT', { loadingEnabled: false }),
    callout: addVan(builder, 'FL24 JMW', { loadingEnabled: true }),
  };
  const users = {};
  for (const [key, { displayName, role, van }] of Object.entries(
    SAMPLE_STAFF,
  )) {
    users[key] = builder.addRow('users', {
      displayName,
      role,
      vanId: van ? vans[van].id : null,
      temporaryVanId: null,
      temporaryVanDate: null,
      active: true,
    });
  }
  return { shop, yard, vans, users };
}
