import { useState } from 'react';
import { EmptyState, Screen } from '../../components/index.js';
import {
  useCurrentUser,
  useCurrentVan,
  useRefresh,
} from '../../store/index.js';
import { VanIcon } from '../../theme/icons.js';
import { ChangeVanPicker } from './ChangeVanPicker.js';
import { VanSections } from './VanSections.js';

function getTitle(van, user) {
  if (!van) {
    return 'Van';
  }
  return van.id === user.vanId ? van.reg : `${van.reg} (today)`;
}

/** The Van tab: the van that the user drives today. */
export function VanScreen() {
  const user = useCurrentUser();
  const van = useCurrentVan();
  const { refresh } = useRefresh();
  const [isChangingVan, setIsChangingVan] = useState(false);
  const openPicker = () => setIsChangingVan(true);

  return (
    <Screen
      title={getTitle(van, user)}
      action={van && { label: 'Change van', onPress: openPicker }}
      scroll={!van}
      onRefresh={refresh}
    >
      {van ? (
        <VanSections key={van.id} van={van} />
      ) : (
        <EmptyState
          icon={VanIcon}
          title="No van assigned — ask your office"
          message="If you are taking a van out today, choose it to check it, load it and use its parts."
          action={{ label: 'Use another van today', onPress: openPicker }}
        />
      )}
      {isChangingVan && (
        <ChangeVanPicker onClose={() => setIsChangingVan(false)} />
      )}
    </Screen>
  );
}
