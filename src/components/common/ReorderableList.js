// An editor's short list, with a row that adds an item and a mode that moves and removes items.
// Buttons take the place of dragging, so that a screen reader or a switch can reorder too.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppIconButton, AppText, FieldMessage, ListItem, ListSection, TextLink } from '../ui';

const ReorderRow = ({ name, isFirst, isLast, onMove, onRemove }) => {
  const { t } = useTranslation('ui', { keyPrefix: 'reorder' });
  return (
    <View style={styles.row}>
      <AppIconButton
        icon="minus-circle-outline"
        color="danger"
        label={t('remove', { name })}
        onPress={onRemove}
      />
      <AppText variant="rowTitle" numberOfLines={3} style={styles.name}>
        {name}
      </AppText>
      <AppIconButton
        icon="arrow-up"
        label={t('up', { name })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <AppIconButton
        icon="arrow-down"
        label={t('down', { name })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
};

/** `renderItem` receives `{ item, index }`. The add row is hidden once there are `maxCount` items. */
export const ReorderableList = ({
  title,
  items,
  getLabel,
  renderItem,
  onChange,
  addLabel,
  onAdd,
  maxCount = Infinity,
  error,
  ...sectionProps
}) => {
  const { t } = useTranslation('ui', { keyPrefix: 'reorder' });
  const [isReordering, setIsReordering] = useState(false);

  const omitItem = index => items.filter((_, otherIndex) => otherIndex !== index);

  const removeItem = index => {
    setIsReordering(items.length > 1);
    onChange(omitItem(index));
  };

  const moveItem = (index, step) => {
    const reordered = omitItem(index);
    reordered.splice(index + step, 0, items[index]);
    onChange(reordered);
    AccessibilityInfo.announceForAccessibility(
      t('moved', { name: getLabel(items[index]), position: index + step + 1 }),
    );
  };

  const modeLink = items.length > 0 && (
    <TextLink
      label={t(isReordering ? 'done' : 'start')}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <View style={styles.list}>
      <ListSection title={title} trailing={modeLink} {...sectionProps}>
        {items.map((item, index) => (
          <View key={index}>
            {isReordering ? (
              <ReorderRow
                name={getLabel(item)}
                isFirst={index === 0}
                isLast={index === items.length - 1}
                onMove={step => moveItem(index, step)}
                onRemove={() => removeItem(index)}
              />
            ) : (
              renderItem({ item, index })
            )}
          </View>
        ))}
        {!isReordering && items.length < maxCount && (
          <ListItem
            title={addLabel}
            aria-label={addLabel}
            titleColor="primaryText"
            icon="plus"
            hasChevron={false}
            onPress={onAdd}
          />
        )}
      </ListSection>
      <FieldMessage error={error} style={styles.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
  },
  name: { flex: 1, paddingHorizontal: spacing.xs },
  error: { paddingHorizontal: spacing.xs },
});
