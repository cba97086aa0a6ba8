import { Button, HeroLayout, Notice } from '../../components/index.js';
import { useSession } from '../../store/index.js';
import { getBiometryIcon } from './biometry.js';

export function UnlockOfferScreen() {
  const { setUnlockOn, declineUnlock, biometry, isBusy, error } = useSession();
  return (
    <HeroLayout
      title={`Use ${biometry.name}?`}
      message="Brimful will ask for it each time it opens, with or without signal. You can change this in More."
    >
      {error && <Notice tone="warning" message={error} />}
      <Button
        icon={getBiometryIcon(biometry)}
        label="Turn on"
        busy={isBusy}
        onPress={() => setUnlockOn(true)}
      />
      <Button variant="outlined" label="Not now" onPress={declineUnlock} />
    </HeroLayout>
  );
}
