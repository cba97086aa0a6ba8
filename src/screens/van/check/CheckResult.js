import { subtractQuantities } from '@brimful/rules';
import { useNavigation } from '@react-navigation/native';
import {
  Card,
  CardHeader,
  Footer,
  List,
  ListRow,
  SectionHeading,
  Tag,
  UnsentMark,
  useAnnouncement,
} from '../../../components/index.js';
import {
  useCompany,
  useIsUnsent,
  useRow,
  useRows,
} from '../../../store/index.js';
import { selectShortages } from '../../../store/selectors/vanChecks.js';
import { SuccessIcon, VanCheckIcon } from '../../../theme/icons.js';
import { formatClockTime } from '../../../utils/formatTime.js';
import { formatBoxQuantity, formatItemQuantity } from '../formatBoxQuantity.js';
import { MatchBoxNotice } from './MatchBoxNotice.js';

const NO_SHORTAGES = {
  icon: SuccessIcon,
  tone: 'success',
  title: 'Nothing short',
  message: 'Everything on the van list was there.',
};

function renderShortage({ item: { item, present, fullQty } }) {
  const shortQuantity = subtractQuantities(fullQty, present);
  return (
    <Card>
      <CardHeader
        title={item.name}
        subtitle={`${formatBoxQuantity({ item, inBox: present, fullQty })} present`}
        accessory={
          <Tag
            tone="warning"
            label={`${formatItemQuantity(item, shortQuantity)} short`}
          />
        }
      />
    </Card>
  );
}

function CheckSummary({ check }) {
  const { timeZone } = useCompany();
  const author = useRow('users', check.userId);
  const isUnsent = useIsUnsent('vanChecks', check);
  const title = `Checked today at ${formatClockTime(check.at, timeZone)}`;
  useAnnouncement(title);
  return (
    <Card flush>
      <ListRow
        icon={VanCheckIcon}
        tone={check.shortCount > 0 ? 'warning' : 'success'}
        title={title}
        subtitle={author?.displayName}
      >
        {isUnsent && <UnsentMark />}
      </ListRow>
    </Card>
  );
}

export function CheckResult({ check, onCheckAgain }) {
  const navigation = useNavigation();
  const shortages = useRows(selectShortages, check);
  const hasShortages = shortages.length > 0;
  const loadAction = {
    label: 'Load van',
    onPress: () => navigation.setParams({ section: 'load' }),
  };

  return (
    <>
      <List
        data={shortages}
        renderItem={renderShortage}
        empty={NO_SHORTAGES}
        header={
          <>
            <CheckSummary check={check} />
            <MatchBoxNotice check={check} />
            {hasShortages && (
              <SectionHeading title="Shortages" count={shortages.length} />
            )}
          </>
        }
      />
      <Footer
        secondary={{ label: 'Check again', onPress: onCheckAgain }}
        primary={hasShortages ? loadAction : null}
      />
    </>
  );
}
