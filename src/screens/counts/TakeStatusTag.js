import { Tag } from '../../components/index.js';
import { LockIcon } from '../../theme/icons.js';

export function TakeStatusTag({ take }) {
  return take.status === 'open' ? (
    <Tag label="Open" tone="info" />
  ) : (
    <Tag label="Completed" tone="success" icon={LockIcon} />
  );
}
