import {
  Button,
  HeroLayout,
  Notice,
  ProgressBar,
  Text,
} from '../../components/index.js';
import { useRefresh, useSession, useSyncStatus } from '../../store/index.js';
import { LaunchScreen } from './LaunchScreen.js';
import { SignOutButton } from './SignOutButton.js';

const OFFLINE_MESSAGE = 'No signal. The download carries on when it returns.';

/** Shown until the phone holds the company's rows. */
export function LoadingScreen() {
  const { demoRole } = useSession();
  const { progress, error, isOffline } = useSyncStatus();
  const { refresh, isRefreshing } = useRefresh();
  if (demoRole) {
    return <LaunchScreen />;
  }
  const percent = Math.round((progress ?? 0) * 100);
  const warning = error ?? (isOffline ? OFFLINE_MESSAGE : null);
  return (
    <HeroLayout
      title="Getting your stock"
      message="Once it is on this phone, Brimful works with no signal."
    >
      <ProgressBar label="Download" value={percent} max={100} />
      <Text variant="label" muted>{`${percent}% downloaded`}</Text>
      {warning && (
        <>
          <Notice tone="warning" message={warning} />
          <Button label="Try again" busy={isRefreshing} onPress={refresh} />
        </>
      )}
      <SignOutButton />
    </HeroLayout>
  );
}
