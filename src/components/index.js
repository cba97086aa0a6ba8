export { Avatar } from './Avatar.js';
export { BarChartCard } from './BarChartCard.js';
export { Button } from './Button.js';
export { ButtonRow } from './ButtonRow.js';
export { Card, CardHeader } from './Card.js';
export { ChoiceRow } from './ChoiceRow.js';
export { CountBadge } from './CountBadge.js';
export { Dialog } from './Dialog.js';
export { EmptyState } from './EmptyState.js';
export { ErrorBoundary } from './ErrorBoundary.js';
export { FieldError, Field } from './Field.js';
export { FilterChips } from './FilterChips.js';
export { Footer } from './Footer.js';
export { FullScreenModal } from './FullScreenModal.js';
export { Grid } from './Grid.js';
export { HeroLayout } from './HeroLayout.js';
export { Icon } from './Icon.js';
export { IconButton } from './IconButton.js';
export { IconDisc } from './IconDisc.js';
export { LabelledValues } from './LabelledValues.js';
export { List } from './List.js';
export { ListRow } from './ListRow.js';
export { Notice } from './Notice.js';
export { OptionDialog } from './OptionDialog.js';
export { OverlayProvider } from './OverlayProvider.js';
export { ProgressBar } from './ProgressBar.js';
export { QuantityField } from './QuantityField.js';
export { RoundButton } from './RoundButton.js';
export { Screen } from './Screen.js';
export { ScrollArea } from './ScrollArea.js';
export { SearchField } from './SearchField.js';
export { SectionHeading } from './SectionHeading.js';
export { SegmentedSwitch } from './SegmentedSwitch.js';
export { SelectField } from './SelectField.js';
export { StatusCard } from './StatusCard.js';
export { StepperRow, StepperRowHeader } from './StepperRow.js';
export { SubTabs } from './SubTabs.js';
export { SwitchRow } from './SwitchRow.js';
export { Tag } from './Tag.js';
export { Text } from './Text.js';
export { TextField } from './TextField.js';
export { Tile } from './Tile.js';
export { Timeline } from './Timeline.js';
export { hideToast, showToast } from './Toast.js';
export { Toolbar } from './Toolbar.js';
export { UnsentMark } from './UnsentMark.js';
export { Wordmark } from './Wordmark.js';
export {
  ActiveTabContext,
  DemoContext,
  BrandBarSlotContext,
  TabBarContext,
  ListStatusContext,
  ModalCoveredContext,
} from './contexts.js';
export { useAnnouncement } from './useAnnouncement.js';
export { useIsKeyboardVisible } from './useIsKeyboardVisible.js';
export { useRefreshControl } from './useRefreshControl.js';
