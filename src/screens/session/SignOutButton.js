import { useState } from 'react';
import { Button, Dialog } from '../../components/index.js';
import { useSession, useSyncStatus } from '../../store/index.js';
import { SignOutIcon } from '../../theme/icons.js';
import { formatCount } from '../../utils/formatText.js';

function describeConsequence(queueCount) {
  if (queueCount === 0) {
    return 'You will need signal and a code from your email to sign in again.';
  }
  const unsent = formatCount(queueCount, 'change has', 'changes have');
  return `${unsent} not been sent. The office will not see that work until you sign in again on this phone.`;
}

export function SignOutButton() {
  const { signOut } = useSession();
  const queueCount = useSyncStatus(status => status.queueCount);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon={SignOutIcon}
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        title="Sign out?"
        message={describeConsequence(queueCount)}
        confirm={{ label: 'Sign out', onPress: signOut }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
