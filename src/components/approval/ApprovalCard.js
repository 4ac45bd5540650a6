// A request in the Approvals list: who, what and how much, and below it the facts for a decision.
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, ListItem, PersonAvatar, PressableArea, RowDivider } from '../ui';
import { useSentLabel } from './useSentLabel';

/** `children` are ApprovalFacts. A request that is not pending shows `status` instead. */
export const ApprovalCard = ({
  approval: { id, employee, createdAt },
  today,
  onOpen,
  isSelecting,
  isPending,
  subtitle,
  figure,
  status,
  children,
}) => {
  const sentLabel = useSentLabel(createdAt, today);
  const sentCaption = (
    <AppText variant="caption" color="caption">
      {sentLabel}
    </AppText>
  );
  return (
    <PressableArea onPress={() => onOpen(id)}>
      <ListItem
        leading={!isSelecting && <PersonAvatar person={employee} />}
        title={employee.fullName}
        subtitle={subtitle}
        figure={figure}
        trailing={isPending ? sentCaption : status}
        hasChevron={!isSelecting}
      />
      {isPending && <RowDivider />}
      {isPending && <View style={styles.facts}>{children}</View>}
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
