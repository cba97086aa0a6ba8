import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens.js';
import { getInitials } from '../utils/formatText.js';
import { Text } from './Text.js';

export function Avatar({ name, large = false }) {
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.avatar, large && styles.large]}
    >
      <Text
        variant={large ? 'title' : 'label'}
        color={colors.navy}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.disc,
    height: sizes.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTint,
  },
  large: { width: sizes.discLarge, height: sizes.discLarge },
});
