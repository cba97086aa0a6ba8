import { useNavigation } from '@react-navigation/native';
import { Card, UnsentMark } from '../../components/index.js';
import { useIsUnsent } from '../../store/index.js';
import { ToolSummary } from './ToolSummary.js';

/** Opens the tool's detail. `actions` are its buttons. */
export function ToolCard({ tool, showsStatus, actions }) {
  const navigation = useNavigation();
  const isUnsent = useIsUnsent('tools', tool.id);
  return (
    <Card
      actions={actions}
      onPress={() => navigation.navigate('ToolDetail', { toolId: tool.id })}
    >
      <ToolSummary tool={tool} showsStatus={showsStatus} />
      {isUnsent && <UnsentMark />}
    </Card>
  );
}
