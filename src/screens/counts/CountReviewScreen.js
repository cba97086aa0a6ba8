import { formatQuantity } from '@brimful/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  Card,
  CardHeader,
  Footer,
  LabelledValues,
  List,
  Screen,
  SectionHeading,
  Text,
} from '../../components/index.js';
import { useRow, useRows } from '../../store/index.js';
import {
  selectReviewSections,
  selectTakeProgress,
} from '../../store/selectors/counts.js';
import { CountIcon, SuccessIcon } from '../../theme/icons.js';
import { CompleteTakeDialog } from './CompleteTakeDialog.js';
import { ReviewCard } from './ReviewCard.js';
import { describeTakeKind } from './countLabels.js';

const SECTION_HEADINGS = [
  {
    id: 'conflicts',
    title: 'Counted twice',
    hint: 'Choose a figure for each before you complete.',
  },
  {
    id: 'recounts',
    title: 'Recount',
    hint: 'The desk system changed these after they were counted. Tap one to count it again, or the desk’s figure stands.',
  },
  {
    id: 'variances',
    title: 'Variances',
    hint: 'Tap an item to count it again.',
  },
  {
    id: 'uncounted',
    title: 'Uncounted',
    hint: 'Tap an item to count it. Any that are left become 0.',
  },
];
const NO_VARIANCES = {
  icon: SuccessIcon,
  tone: 'success',
  title: 'No variances',
  message: 'Every count matches what was expected.',
};
const NO_COUNTS = {
  icon: CountIcon,
  title: 'Nothing counted yet',
  message: 'Go back to the sheet to count an item.',
};

function ReviewSummary({ take, progress }) {
  const location = useRow('locations', take.locationId);
  const { countedCount, totalCount, varianceCount } = progress;
  return (
    <Card>
      <CardHeader title={location.name} subtitle={describeTakeKind(take)} />
      <LabelledValues
        columns={3}
        pairs={[
          { label: 'Counted', value: formatQuantity(countedCount) },
          { label: 'Variances', value: formatQuantity(varianceCount) },
          take.kind === 'full' && {
            label: 'Uncounted',
            value: formatQuantity(totalCount - countedCount),
          },
        ]}
      />
    </Card>
  );
}

function CountReview({ take }) {
  const navigation = useNavigation();
  const sections = useRows(selectReviewSections, take);
  const progress = useRows(selectTakeProgress, take);
  const [isConfirming, setIsConfirming] = useState(false);

  const entries = useMemo(
    () =>
      SECTION_HEADINGS.filter(({ id }) => sections[id].length > 0).flatMap(
        heading => [heading, ...sections[heading.id]],
      ),
    [sections],
  );
  const recountItem = useCallback(
    item =>
      navigation.popTo('CountSheet', { stockTakeId: take.id, itemId: item.id }),
    [navigation, take.id],
  );

  function renderEntry({ item: entry }) {
    return SECTION_HEADINGS.includes(entry) ? (
      <View>
        <SectionHeading title={entry.title} />
        <Text variant="detail" muted>
          {entry.hint}
        </Text>
      </View>
    ) : (
      <ReviewCard take={take} item={entry} onRecount={recountItem} />
    );
  }

  return (
    <Screen
      title="Review"
      scroll={false}
      onBack={navigation.goBack}
      footer={
        <Footer
          secondary={{ label: 'Keep counting', onPress: navigation.goBack }}
          primary={{
            label: 'Complete',
            disabled: progress.conflictCount > 0,
            onPress: () => setIsConfirming(true),
          }}
        />
      }
    >
      <List
        data={entries}
        renderItem={renderEntry}
        header={<ReviewSummary take={take} progress={progress} />}
        empty={progress.countedCount > 0 ? NO_VARIANCES : NO_COUNTS}
      />
      {isConfirming && (
        <CompleteTakeDialog
          take={take}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function CountReviewScreen({ navigation, route }) {
  const take = useRow('stockTakes', route.params.stockTakeId);
  const isOpen = take?.status === 'open';
  const isFocused = useIsFocused();

  // The sheet beneath shows a take that has been completed or discarded.
  useEffect(() => {
    if (isFocused && !isOpen) {
      navigation.goBack();
    }
  }, [isFocused, isOpen, navigation]);

  return isOpen ? <CountReview take={take} /> : <Screen title="Review" />;
}
