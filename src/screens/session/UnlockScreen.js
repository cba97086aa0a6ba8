import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  HeroLayout,
  IconDisc,
  Notice,
  Text,
} from '../../components/index.js';
import { useSession } from '../../store/index.js';
import { colors, spacing } from '../../theme/tokens.js';
import { getBiometryIcon } from './biometry.js';

export function UnlockScreen() {
  const { unlockSession, signIn, biometry, error } = useSession();
  return (
    <HeroLayout
      title="Welcome back"
      message={error ? null : 'Brimful is locked.'}
    >
      {error && <Notice tone="warning" message={error} />}
      <Card onPress={unlockSession} style={styles.tile}>
        <View style={styles.tileContent}>
          <IconDisc large icon={getBiometryIcon(biometry)} />
          <Text variant="bodyStrong" color={colors.navy}>
            Unlock
          </Text>
        </View>
      </Card>
      <Button variant="outlined" label="Sign in with email" onPress={signIn} />
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'center' },
  tileContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
