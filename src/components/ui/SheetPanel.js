// The surface of a BottomSheet, which slides up when it mounts.
import { useEffect, useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useReducedMotion } from './useReducedMotion';

const SLIDE_DISTANCE = 320;
const SLIDE_DURATION_MS = 220;

export const SheetPanel = ({ title, message, footer, onDismiss, children }) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const keyboardProps = useFocusedInputScroll(scrollRef);
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY, isMotionReduced]);

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[
        styles.panel,
        {
          paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg),
          backgroundColor: colors.surface,
          transform: [{ translateY }],
        },
      ]}
    >
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
      <ScrollView
        ref={scrollRef}
        {...keyboardProps}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <AppText role="heading" variant="number">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
        </View>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  heading: { gap: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
