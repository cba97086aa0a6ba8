import { DemoContext } from '../components/index.js';
import { LaunchScreen } from '../screens/session/LaunchScreen.js';
import { LoadingScreen } from '../screens/session/LoadingScreen.js';
import { UnlockOfferScreen } from '../screens/session/UnlockOfferScreen.js';
import { UnlockScreen } from '../screens/session/UnlockScreen.js';
import { WelcomeScreen } from '../screens/session/WelcomeScreen.js';
import {
  WorkspaceProvider,
  useSession,
  useSyncStatus,
} from '../store/index.js';
import { AppNavigator } from './AppNavigator.js';

function WorkspaceGate() {
  const phase = useSyncStatus(status => status.phase);
  if (phase === 'opening') {
    return <LaunchScreen />;
  }
  return phase === 'ready' ? <AppNavigator /> : <LoadingScreen />;
}

/** Shows company data only to a signed-in, unlocked user or in the demo. */
export function SessionGate() {
  const { phase, engine, demoRole, isUnlockOffered } = useSession();
  if (phase === 'starting') {
    return <LaunchScreen />;
  }
  if (phase === 'signedOut') {
    return <WelcomeScreen />;
  }
  if (phase === 'locked') {
    return <UnlockScreen />;
  }
  if (isUnlockOffered) {
    return <UnlockOfferScreen />;
  }
  return (
    <DemoContext value={demoRole !== null}>
      <WorkspaceProvider key={engine.userId} engine={engine}>
        <WorkspaceGate />
      </WorkspaceProvider>
    </DemoContext>
  );
}
