import { useIsFocused, useNavigation } from '@react-navigation/native';
import { EmptyState, Screen } from '../../components/index.js';
import { CountIcon } from '../../theme/icons.js';

export function MissingTakeScreen() {
  const navigation = useNavigation();
  // After the user's own discard, this renders while the sheet slides away.
  const isFocused = useIsFocused();
  const openCounts = () =>
    navigation.navigate('Tabs', { screen: 'Counts' }, { pop: true });
  return (
    <Screen title="Stock take" onBack={openCounts}>
      {isFocused && (
        <EmptyState
          icon={CountIcon}
          title="This stock take has gone"
          message="It was discarded, or is no longer kept on this phone."
          action={{ label: 'Back to Counts', onPress: openCounts }}
        />
      )}
    </Screen>
  );
}
