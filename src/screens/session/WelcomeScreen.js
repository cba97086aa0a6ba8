import { Button, HeroLayout, Notice, Text } from '../../components/index.js';
import { useSession } from '../../store/index.js';

export function WelcomeScreen() {
  const { signIn, openDemo, isBusy, error } = useSession();
  return (
    <HeroLayout
      title="Stock, vans and tools"
      message="Count it, load it and book it, with or without signal."
    >
      {error && <Notice tone="warning" message={error} />}
      <Button label="Sign in" busy={isBusy} onPress={signIn} />
      <Button
        variant="outlined"
        label="Try the demo"
        onPress={() => openDemo('manager')}
      />
      <Text variant="detail" muted>
        No account? Your office sets one up.
      </Text>
    </HeroLayout>
  );
}
