import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../theme/tokens.js';
import { Icon } from './Icon.js';

export function IconDisc({ icon, tone = 'info', large = false }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.disc,
        large && styles.large,
        { backgroundColor: background },
      ]}
    >
      <Icon
        icon={icon}
        color={foreground}
        size={large ? sizes.iconLarge : sizes.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.disc,
    height: sizes.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  large: { width: sizes.discLarge, height: sizes.discLarge },
});
