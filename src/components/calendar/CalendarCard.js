// The card around a month. On a small phone it spans the screen, so that each day is 44 dp wide.
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../ui';

// Seven touch targets, plus the padding of the page and of the card.
const MIN_INSET_WINDOW_WIDTH = 354;

export const CalendarCard = cardProps => {
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  return <Card style={isFullWidth && styles.fullWidth} {...cardProps} />;
};

const styles = StyleSheet.create({
  fullWidth: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
