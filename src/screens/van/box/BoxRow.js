import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  CardHeader,
  IconButton,
  ProgressBar,
  Tag,
  Text,
  UnsentMark,
} from '../../../components/index.js';
import { useIsUnsent } from '../../../store/index.js';
import { MoreIcon } from '../../../theme/icons.js';
import { colors, spacing } from '../../../theme/tokens.js';
import { formatBoxQuantity, formatItemQuantity } from '../formatBoxQuantity.js';

function StockTag({ fullQty, shortfall }) {
  if (fullQty === null) {
    return <Tag label="Not on the list" />;
  }
  return shortfall > 0 ? (
    <Tag tone="warning" label="Reorder" />
  ) : (
    <Tag tone="success" label="Full" />
  );
}

export const BoxRow = memo(function BoxRow({
  vanId,
  item,
  inBox,
  fullQty,
  shortfall,
  onOrder,
  onOpenMenu,
}) {
  const navigation = useNavigation();
  const itemId = item.id;
  const isUnsent = useIsUnsent('stockLevels', { locationId: vanId, itemId });

  return (
    <View role="group" aria-label={item.name}>
      <Card>
        <CardHeader
          title={item.name}
          subtitle={item.sku}
          accessory={
            <Text
              variant="heading"
              color={inBox > 0 ? colors.navy : colors.danger}
            >
              {formatBoxQuantity({ item, inBox, fullQty })}
            </Text>
          }
        />
        <View style={styles.footer}>
          <View style={styles.status}>
            {fullQty !== null && (
              <ProgressBar
                label="Share of full level"
                value={inBox}
                max={fullQty}
              />
            )}
            <View style={styles.tags}>
              <StockTag fullQty={fullQty} shortfall={shortfall} />
              {onOrder > 0 && (
                <Tag
                  tone="info"
                  label={`${formatItemQuantity(item, onOrder)} on order`}
                />
              )}
              {isUnsent && <UnsentMark />}
            </View>
          </View>
          <View style={styles.buttons}>
            <IconButton
              icon={MoreIcon}
              label={`More actions: ${item.name}`}
              onPress={() => onOpenMenu(itemId)}
            />
            <Button
              compact
              variant="outlined"
              label="Use part"
              accessibilityLabel={`Use part: ${item.name}`}
              disabled={inBox === 0}
              onPress={() => navigation.navigate('UsePart', { vanId, itemId })}
            />
          </View>
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  status: { flexGrow: 1, flexBasis: '36%', gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.xs, marginLeft: 'auto' },
});
