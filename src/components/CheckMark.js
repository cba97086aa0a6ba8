import { StyleSheet, View } from 'react-native';
import { CheckIcon } from '../theme/icons.js';
import { colors, radii, sizes } from '../theme/tokens.js';
import { Icon } from './Icon.js';

/** The drawn box of a checkbox or, when `round`, of a radio button. */
export function CheckMark({ checked, round = false }) {
  return (
    <View
      style={[styles.box, round && styles.round, checked && styles.checked]}
    >
      {checked && (
        <Icon
          icon={CheckIcon}
          color={colors.textOnDark}
          size={sizes.iconSmall}
          strokeWidth={3.5}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.borderThick,
    borderColor: colors.slate,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: radii.pill },
  checked: { borderColor: colors.navy, backgroundColor: colors.navy },
});
