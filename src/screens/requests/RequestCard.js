import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/index.js';
import { RequestSummary } from './RequestSummary.js';

const MAX_NOTE_LINES = 2;

/** Opens the request's detail. `actions` are its buttons. */
export function RequestCard({ request, actions }) {
  const navigation = useNavigation();
  return (
    <Card
      actions={actions}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: request.id })
      }
    >
      <RequestSummary request={request} maxNoteLines={MAX_NOTE_LINES} />
    </Card>
  );
}
