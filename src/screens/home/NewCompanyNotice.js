import { Notice } from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectHasLocations } from '../../store/selectors/home.js';
import { CompanyIcon } from '../../theme/icons.js';

export function NewCompanyNotice() {
  const hasLocations = useRows(selectHasLocations);
  if (hasLocations) {
    return null;
  }
  return (
    <Notice
      icon={CompanyIcon}
      title="No stock here yet"
      message="Items, vans and tools will show once your office has imported them from the desk system."
    />
  );
}
