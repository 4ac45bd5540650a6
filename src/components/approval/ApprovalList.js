// The cards of one kind of request in one view: pending, company or decided.
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getModule } from '../../config/modules';
import { useSelection } from '../../hooks/useSelection';
import { heights, spacing } from '../../theme';
import { AppIcon, GroupedList, ListEmptyState, PressableArea, TextLink } from '../ui';
import { APPROVAL_KINDS } from './approvalKinds';
import { BulkApprovalFooter } from './BulkApprovalFooter';

// A request that was edited after it was ticked has to be ticked again.
const getSelectionKey = ({ id, version }) => `${id}:${version}`;

const SelectableCard = memo(({ Card, approval, today, isSelected, onToggle }) => (
  <View style={styles.selectable}>
    <PressableArea
      role="checkbox"
      aria-label={approval.employee.fullName}
      aria-checked={isSelected}
      onPress={() => onToggle(approval)}
      style={styles.checkbox}
    >
      <AppIcon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isSelected ? 'primaryText' : 'caption'}
      />
    </PressableArea>
    <View style={styles.card}>
      <Card approval={approval} today={today} onOpen={() => onToggle(approval)} isSelecting />
    </View>
  </View>
));

/** Give it a `key` for each kind and view, so that a selection does not outlive them. */
export const ApprovalList = ({ query, kind, view, onViewChange, onOpen }) => {
  const { t } = useTranslation('approvals');
  const { Card, topic } = APPROVAL_KINDS[kind];
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useSelection(query.items, getSelectionKey);
  const isDecided = view === 'decided';

  const stopSelecting = () => {
    setIsSelecting(false);
    selection.clearSelection();
  };

  const renderCard = ({ item }) => {
    const cardProps = { approval: item, today: query.firstPage.today };
    return isSelecting ? (
      <SelectableCard
        {...cardProps}
        Card={Card}
        isSelected={selection.isSelected(item)}
        onToggle={selection.toggleItem}
      />
    ) : (
      <Card {...cardProps} onOpen={onOpen} />
    );
  };

  const selectAction = isSelecting
    ? {
        label: t(selection.areAllSelected ? 'bulk.none' : 'bulk.all'),
        onPress: selection.toggleAll,
      }
    : { label: t('bulk.select'), onPress: () => setIsSelecting(true) };
  const emptyAction = {
    label: t(isDecided ? 'empty.showPending' : 'empty.showDecided'),
    onPress: () => onViewChange(isDecided ? 'pending' : 'decided'),
  };
  return (
    <>
      <GroupedList
        sections={[
          {
            key: view,
            title: t(isDecided ? 'decidedHeading' : `${kind}.pendingHeading`),
            trailing: !isDecided && query.items.length > 1 && <TextLink {...selectAction} />,
            data: query.items,
          },
        ]}
        hasSeparateCards={!isDecided}
        renderItem={renderCard}
        empty={
          <ListEmptyState
            icon={getModule('approvals').icon}
            badgeIcon="check"
            title={t(`empty.${view}.title`)}
            message={t(`empty.${view}.hint`)}
            action={emptyAction}
          />
        }
        paging={query}
        onRefresh={query.refetch}
      />
      {isSelecting && (
        <BulkApprovalFooter
          approvals={selection.selectedItems}
          topic={topic}
          onClose={stopSelecting}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  selectable: { flexDirection: 'row' },
  checkbox: { width: heights.touchTarget, paddingTop: 19, paddingLeft: 14 },
  card: { flex: 1, marginLeft: -spacing.xs },
});
