import {
  Card,
  Notice,
  SectionHeading,
  SwitchRow,
} from '../../components/index.js';
import { useSession } from '../../store/index.js';
import { SignOutButton } from '../session/SignOutButton.js';
import { getBiometryIcon } from '../session/biometry.js';

export function AccountSettings() {
  const { biometry, isUnlockOn, setUnlockOn, error } = useSession();
  return (
    <>
      <SectionHeading title="This phone" />
      <Card flush>
        <SwitchRow
          icon={getBiometryIcon(biometry)}
          title="Face or fingerprint unlock"
          subtitle={
            biometry
              ? 'Asked for each time Brimful opens'
              : 'Set it up in your phone’s settings first'
          }
          value={isUnlockOn}
          disabled={!biometry && !isUnlockOn}
          onValueChange={setUnlockOn}
        />
      </Card>
      {error && <Notice tone="danger" message={error} />}
      <SignOutButton />
    </>
  );
}
