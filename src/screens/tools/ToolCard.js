import { useNavigation } from '@react-navigation/native';
import { Card, CardHeader, UnsentMark } from '../../components/index.js';
import { useIsUnsent, useToday } from '../../store/index.js';
import { ToolAlerts } from './ToolAlerts.js';
import { ToolSummary } from './ToolSummary.js';
import { listToolAlerts } from './toolLabels.js';

function DetailLinkCard({ tool, children, ...cardProps }) {
  const navigation = useNavigation();
  const isUnsent = useIsUnsent('tools', tool.id);
  return (
    <Card
      onPress={() => navigation.navigate('ToolDetail', { toolId: tool.id })}
      {...cardProps}
    >
      {children}
      {isUnsent && <UnsentMark />}
    </Card>
  );
}

/** Opens the tool's detail. `actions` are its buttons. */
export function ToolCard({ tool, showsStatus, actions }) {
  return (
    <DetailLinkCard tool={tool} actions={actions}>
      <ToolSummary tool={tool} showsStatus={showsStatus} />
    </DetailLinkCard>
  );
}

/** A shorter ToolCard, with its one `button` beside the name. */
export function CompactToolCard({ tool, button }) {
  const hasAlerts = listToolAlerts(tool, useToday()).length > 0;
  return (
    <DetailLinkCard
      tool={tool}
      sideAction={button}
      actions={hasAlerts && <ToolAlerts tool={tool} />}
    >
      <CardHeader title={tool.name} subtitle={tool.assetTag} />
    </DetailLinkCard>
  );
}
