export const ROLE_LABELS = {
  engineer: 'Engineer',
  stores: 'Stores',
  manager: 'Manager',
};
