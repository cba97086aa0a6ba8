/** Tag props for each request status. */
export const STATUS_TAGS = {
  raised: { label: 'Raised', tone: 'warning' },
  approved: { label: 'Approved', tone: 'info' },
  picked: { label: 'Picked', tone: 'info' },
  fulfilled: { label: 'Fulfilled', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};
