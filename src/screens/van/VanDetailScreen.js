import { EmptyState, Screen } from '../../components/index.js';
import { useRow } from '../../store/index.js';
import { VanIcon } from '../../theme/icons.js';
import { VanSections } from './VanSections.js';

export function VanDetailScreen({ navigation, route }) {
  const van = useRow('vans', route.params.vanId);
  return (
    <Screen title={van?.reg ?? 'Van'} onBack={navigation.goBack} scroll={!van}>
      {van ? (
        <VanSections key={van.id} van={van} />
      ) : (
        <EmptyState
          icon={VanIcon}
          title="Van not found"
          message="Go back and choose another van."
        />
      )}
    </Screen>
  );
}
