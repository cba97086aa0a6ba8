import { Button, ButtonRow } from '../../components/index.js';
import { FlagIcon } from '../../theme/icons.js';
import { BookInDialog } from './BookInDialog.js';
import { BookOutDialog } from './BookOutDialog.js';
import { ClearFaultDialog, ClearFlagDialog } from './ClearNoteDialogs.js';
import { FlagDialog } from './FlagDialog.js';

// `openDialog` comes from useToolDialog.

/** A list repeats each label, so the accessible name includes the tool's. */
export function ToolButton({ tool, label, variant = 'outlined', ...props }) {
  return (
    <Button
      compact
      variant={variant}
      label={label}
      accessibilityLabel={`${label}: ${tool.name}`}
      {...props}
    />
  );
}

export function BookOutButton({ tool, openDialog }) {
  return (
    <ToolButton
      tool={tool}
      label="Book out"
      onPress={() => openDialog(BookOutDialog, tool)}
    />
  );
}

export function HolderButtons({ tool, openDialog }) {
  return (
    <ButtonRow>
      <ToolButton
        tool={tool}
        icon={FlagIcon}
        label="Flag"
        onPress={() => openDialog(FlagDialog, tool)}
      />
      <ToolButton
        tool={tool}
        variant="primary"
        label="Book in"
        onPress={() => openDialog(BookInDialog, tool)}
      />
    </ButtonRow>
  );
}

export function hasClearableNote({ fault, attentionNote }) {
  return fault !== null || attentionNote !== null;
}

/** For managers. `children` are further buttons in the same row. */
export function ClearButtons({ tool, openDialog, children }) {
  return (
    <ButtonRow>
      {children}
      {tool.attentionNote && (
        <ToolButton
          tool={tool}
          label="Clear flag"
          onPress={() => openDialog(ClearFlagDialog, tool)}
        />
      )}
      {tool.fault && (
        <ToolButton
          tool={tool}
          label="Clear fault"
          onPress={() => openDialog(ClearFaultDialog, tool)}
        />
      )}
    </ButtonRow>
  );
}
