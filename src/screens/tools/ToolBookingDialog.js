import { canBookToolOut, canReturnTool } from '@brimful/rules';
import { useState } from 'react';
import { Dialog, Text } from '../../components/index.js';
import { useCurrentUser, useRowReader } from '../../store/index.js';
import { BookInDialog } from './BookInDialog.js';
import { BookOutDialog } from './BookOutDialog.js';
import { ToolSummary } from './ToolSummary.js';

const REASONS_BY_STATUS = {
  out: {
    title: 'Already booked out',
    advice: 'Ask them to hand it over or book it in.',
  },
  out_of_service: {
    title: 'Out of service',
    advice: 'It can be booked out once a manager clears the fault.',
  },
};
const RETIRED_REASON = {
  title: 'Tool retired',
  advice: 'Your office has taken this tool off the list.',
};

function UnavailableDialog({ tool, onClose }) {
  const { title, advice } = tool.active
    ? REASONS_BY_STATUS[tool.status]
    : RETIRED_REASON;
  return (
    <Dialog title={title} onClose={onClose}>
      <ToolSummary tool={tool} />
      <Text muted>{advice}</Text>
    </Dialog>
  );
}

/** Confirms Book out, asks the Book in question, or says why neither is possible. */
export function ToolBookingDialog({ toolId, onClose }) {
  const user = useCurrentUser();
  const rows = useRowReader();
  // Read once, so that a pull cannot turn Book out into Book in before a tap.
  const [tool] = useState(() => rows.get('tools', toolId));
  if (canBookToolOut(tool)) {
    return <BookOutDialog tool={tool} onClose={onClose} />;
  }
  if (canReturnTool(user, tool)) {
    return <BookInDialog tool={tool} onClose={onClose} />;
  }
  return <UnavailableDialog tool={tool} onClose={onClose} />;
}
