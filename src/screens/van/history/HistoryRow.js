import { canCorrectEvent, getLocalDate } from '@brimful/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  IconDisc,
  Tag,
  Text,
  UnsentMark,
} from '../../../components/index.js';
import {
  useCompany,
  useCurrentUser,
  useIsUnsent,
  useRow,
  useRows,
} from '../../../store/index.js';
import {
  EditIcon,
  LinkIcon,
  LoadIcon,
  TransferIcon,
  UndoIcon,
  UsePartIcon,
  VanCheckIcon,
} from '../../../theme/icons.js';
import { spacing } from '../../../theme/tokens.js';
import {
  formatClockTime,
  formatRelativeDate,
} from '../../../utils/formatTime.js';
import { describeEvent } from './describeEvent.js';

const DISCS_BY_KIND = {
  use: { icon: UsePartIcon, tone: 'info' },
  load: { icon: LoadIcon, tone: 'success' },
  return: { icon: UndoIcon, tone: 'neutral' },
  give: { icon: TransferIcon, tone: 'neutral' },
  receive: { icon: TransferIcon, tone: 'success' },
  count: { icon: VanCheckIcon, tone: 'warning' },
  correction: { icon: EditIcon, tone: 'warning' },
};

/** `original` is the entry that a correction corrects, if it has been loaded. */
export const HistoryRow = memo(function HistoryRow({
  event,
  original,
  today,
  onCorrect,
}) {
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const { itemName, authorName, action, correction } = useRows(
    describeEvent,
    event,
  );
  const isUnsent = useIsUnsent('vanEvents', event.id);
  // The rules run on the phone's rows, which do not include older pages.
  const isOnPhone = Boolean(useRow('vanEvents', event.id));

  function formatEventTime({ at }) {
    const day = formatRelativeDate(getLocalDate(at, timeZone), today);
    return `${day} ${formatClockTime(at, timeZone)}`;
  }

  return (
    <Card>
      <View role="group" aria-label={`${itemName}: ${action}`}>
        <View style={styles.row}>
          <IconDisc {...DISCS_BY_KIND[event.kind]} />
          <View style={styles.body}>
            <Text variant="bodyStrong">{itemName}</Text>
            <Text
              muted={Boolean(correction)}
              style={correction && styles.superseded}
            >
              {action}
            </Text>
            {correction && (
              <Tag tone="warning" icon={EditIcon} label={correction} />
            )}
            {original && (
              <Tag
                icon={LinkIcon}
                label={`Original: ${formatEventTime(original)}`}
              />
            )}
          </View>
        </View>
        <View style={styles.footer}>
          <View style={styles.attribution}>
            <Text variant="label" muted style={styles.author}>
              {authorName}
            </Text>
            <Text variant="detail" muted>
              {formatEventTime(event)}
            </Text>
            {isUnsent && <UnsentMark />}
          </View>
          {isOnPhone && canCorrectEvent(user, event) && (
            <Button
              compact
              variant="plain"
              icon={EditIcon}
              label="Correct"
              accessibilityLabel={`Correct: ${itemName}, ${action}`}
              onPress={() => onCorrect(event)}
              style={styles.correctButton}
            />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  superseded: { textDecorationLine: 'line-through' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: spacing.md,
  },
  attribution: {
    flexGrow: 1,
    flexBasis: '58%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  author: { maxWidth: '100%' },
  correctButton: {
    marginLeft: 'auto',
    marginRight: -spacing.md,
    marginVertical: -spacing.md,
  },
});
