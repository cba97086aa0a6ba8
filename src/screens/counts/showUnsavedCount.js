import { showToast } from '../../components/index.js';

export function showUnsavedCount({ item, error }) {
  showToast(`Count of ${item.name} not saved`, {
    tone: 'danger',
    detail: error,
  });
}
