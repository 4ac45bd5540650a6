// The design system. LOOK.md lists what each component is for.
export { AccessDeniedState } from './AccessDeniedState';
export { AppButton } from './AppButton';
export { AppIcon } from './AppIcon';
export { AppIconButton } from './AppIconButton';
export { AppText } from './AppText';
export { AvatarStack } from './AvatarStack';
export { BarLegend } from './BarLegend';
export { BottomSheet } from './BottomSheet';
export { BoxedInput } from './BoxedInput';
export { ButtonRow } from './ButtonRow';
export { Card } from './Card';
export { CheckboxRow } from './CheckboxRow';
export { ChoiceCard } from './ChoiceCard';
export { ConfirmSheet } from './ConfirmSheet';
export { CountBadge } from './CountBadge';
export { ErrorState } from './ErrorState';
export { FieldMessage } from './FieldMessage';
export { FilterChips } from './FilterChips';
export { FooterCheckbox } from './FooterCheckbox';
export { Footnote } from './Footnote';
export {
  FormCheckboxRow,
  FormPasswordInput,
  FormRadioRows,
  FormRowInput,
  FormSwitchRow,
  FormTextInput,
} from './formInputs';
export { getInitials } from './getInitials';
export { GroupedList } from './GroupedList';
export { HeadingCard } from './HeadingCard';
export { IconTile } from './IconTile';
export { InlineMessage } from './InlineMessage';
export { InlineSwitch } from './InlineSwitch';
export { ListEmptyState } from './ListEmptyState';
export { ListItem } from './ListItem';
export { ListSection } from './ListSection';
export { ListSkeleton } from './ListSkeleton';
export { ModuleOffState } from './ModuleOffState';
export { OfflineBanner } from './OfflineBanner';
export { PageBannerContext } from './PageBannerContext';
export { PageFooter } from './PageFooter';
export { PageLayout } from './PageLayout';
export { PageScrollView } from './PageScrollView';
export { PersonAvatar } from './PersonAvatar';
export { PhraseLine } from './PhraseLine';
export { PressableArea } from './PressableArea';
export { PrivacyCover, PrivacyCoverContext } from './PrivacyCover';
export { ProgressCard } from './ProgressCard';
export { ProgressTrack } from './ProgressTrack';
export { RadioRows } from './RadioRows';
export { ReasonSheet } from './ReasonSheet';
export { RowDivider } from './RowDivider';
export { ScrollingTabBar } from './ScrollingTabBar';
export { SearchInput } from './SearchInput';
export { SectionHeader } from './SectionHeader';
export { SegmentedBar } from './SegmentedBar';
export { SegmentedControl } from './SegmentedControl';
export { SelectRow } from './SelectRow';
export { displayToast } from './displayToast';
export { SkeletonBlock } from './SkeletonBlock';
export { SkeletonGroup } from './SkeletonGroup';
export { StaffnookMark } from './StaffnookMark';
export { StateMessage } from './StateMessage';
export { StatusLabel } from './StatusLabel';
export { SummaryPanel } from './SummaryPanel';
export { SwitchRow } from './SwitchRow';
export { TagLabel } from './TagLabel';
export { TextLink } from './TextLink';
export { TextSection } from './TextSection';
export { ThemedTextInput } from './ThemedTextInput';
export { Timeline } from './Timeline';
export { ToastHost } from './ToastHost';
export { UnreadDot } from './UnreadDot';
export { useAnnouncement } from './useAnnouncement';
export { useFormField } from './useFormField';
export { useIsNarrow } from './useIsNarrow';
export { useNextInput } from './useNextInput';
export { useReducedMotion } from './useReducedMotion';
export { useRefreshControl } from './useRefreshControl';
export { ValueRow } from './ValueRow';
