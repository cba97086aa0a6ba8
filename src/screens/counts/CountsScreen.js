import { useCallback } from 'react';
import { Footer, List, Screen } from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectTakes } from '../../store/selectors/counts.js';
import { CountIcon } from '../../theme/icons.js';
import { StartTakeDialog } from './StartTakeDialog.js';
import { TakeCard } from './TakeCard.js';

const EMPTY_STATE = {
  icon: CountIcon,
  title: 'No stock takes',
  message:
    'Start a stock take to count a whole shop, yard or van, or a spot count to check a few items.',
};

export function CountsScreen({ navigation, route }) {
  const takes = useRows(selectTakes);
  const startKind = route.params?.start;
  const setStartKind = start => navigation.setParams({ start });

  const openTake = useCallback(
    stockTakeId => navigation.navigate('CountSheet', { stockTakeId }),
    [navigation],
  );
  const renderTake = useCallback(
    ({ item }) => <TakeCard take={item} onOpen={openTake} />,
    [openTake],
  );

  return (
    <Screen
      title="Counts"
      scroll={false}
      footer={
        <Footer
          secondary={{
            label: 'Spot count',
            onPress: () => setStartKind('spot'),
          }}
          primary={{
            label: 'New stock take',
            onPress: () => setStartKind('full'),
          }}
        />
      }
    >
      <List data={takes} renderItem={renderTake} empty={EMPTY_STATE} />
      {startKind && (
        <StartTakeDialog
          kind={startKind}
          onOpenTake={openTake}
          onClose={() => setStartKind(undefined)}
        />
      )}
    </Screen>
  );
}
