// A list row. `subtitle` and `trailing` take text or an element; `children` go under the row.
// `figure` is an amount or a count that goes with `trailing`.
// A `subtitle` that is an array becomes a PhraseLine.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { heights, spacing } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PhraseLine } from './PhraseLine';
import { PressableArea } from './PressableArea';
import { useIsNarrow } from './useIsNarrow';

const MIN_TEXT_WIDTH = 104;

const renderSecondary = content => {
  if (typeof content === 'string') {
    return (
      <AppText variant="secondary" color="textSecondary">
        {content}
      </AppText>
    );
  }
  return Array.isArray(content) ? <PhraseLine phrases={content} /> : content;
};

export const ListItem = ({
  title,
  titleColor = 'text',
  subtitle,
  icon,
  leading,
  figure,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...pressableProps
}) => {
  const { fontScale } = useWindowDimensions();
  const isFigureBelow = useIsNarrow() && Boolean(figure && trailing);
  return (
    <PressableArea onPress={onPress} {...pressableProps}>
      <View style={[styles.row, Boolean(subtitle) && styles.twoLineRow]}>
        {icon ? (
          <AppIcon name={icon} color={titleColor === 'text' ? 'textSecondary' : titleColor} />
        ) : (
          leading
        )}
        <View style={styles.body}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText variant="rowTitle" color={titleColor} numberOfLines={3}>
              {title}
            </AppText>
            {renderSecondary(subtitle || null)}
          </View>
          {Boolean(figure || trailing) && (
            <View style={isFigureBelow ? styles.figureRow : styles.trailing}>
              {Boolean(figure) && (
                <AppText variant="bodyStrong" isTabular>
                  {figure}
                </AppText>
              )}
              {renderSecondary(trailing || null)}
            </View>
          )}
        </View>
        {hasChevron && (
          <AppIcon name="chevron-right" size={20} color="caption" style={styles.chevron} />
        )}
      </View>
      {children && <View style={[styles.below, leading && styles.belowLeading]}>{children}</View>}
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: heights.singleLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  twoLineRow: { minHeight: heights.row },
  // The trailing content wraps under the texts when it would leave them less than their basis.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
  figureRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  chevron: { marginLeft: -spacing.xs, marginRight: -6 },
  below: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  belowLeading: { paddingLeft: 68 },
});
