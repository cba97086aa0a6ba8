import { View } from 'react-native';
import { Grid } from './Grid.js';
import { Text } from './Text.js';

/** `pairs` is a list of `{ label, value, tone? }`. Falsy entries are skipped. */
export function LabelledValues({ pairs, columns = 2 }) {
  return (
    <Grid columns={columns} minCellWidth={72}>
      {pairs.filter(Boolean).map(({ label, value, tone }) => (
        <View key={label} accessible>
          <Text variant="caption" muted>
            {label}
          </Text>
          <Text variant="bodyStrong" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </Grid>
  );
}
