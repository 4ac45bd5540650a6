// Underlined tabs that scroll sideways and keep the selected one in view. For PageLayout's `tabs`.
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { heights, spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { PressableArea } from './PressableArea';
import { useReducedMotion } from './useReducedMotion';

export const ScrollingTabBar = ({ options, value, onChange }) => {
  const { colors } = useAppTheme();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [centerByValue, setCenterByValue] = useState({});
  const selectedCenter = centerByValue[value];

  useEffect(() => {
    if (selectedCenter !== undefined) {
      scrollRef.current.scrollTo({
        x: Math.max(0, selectedCenter - windowWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [selectedCenter, windowWidth, isMotionReduced]);

  const recordCenter = (optionValue, { x, width }) =>
    setCenterByValue(centers => ({ ...centers, [optionValue]: x + width / 2 }));

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={event => recordCenter(option.value, event.nativeEvent.layout)}
            style={styles.tab}
            contentStyle={styles.content}
          >
            <AppText
              variant="tab"
              color={isSelected ? 'primaryText' : 'textSecondary'}
              weight={isSelected ? '600' : undefined}
            >
              {option.label}
            </AppText>
            <CountBadge count={option.badgeCount} />
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.bar }]} />}
          </PressableArea>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.xs },
  tab: { paddingHorizontal: spacing.md },
  content: { minHeight: heights.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  indicator: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
