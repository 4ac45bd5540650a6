// A date as month over day, for the start of a list row.
import { StyleSheet } from 'react-native';

import { formatDate } from '../../i18n';
import { AppText, IconTile } from '../ui';

export const DateTile = ({ date, isHighlighted }) => {
  const textProps = {
    color: isHighlighted ? 'primaryText' : 'textSecondary',
    maxFontSizeMultiplier: 1,
    'aria-hidden': true,
  };
  return (
    <IconTile tone={isHighlighted ? 'brand' : 'neutral'}>
      <AppText variant="micro" style={styles.month} {...textProps}>
        {formatDate(date, 'monthShort')}
      </AppText>
      <AppText variant="title" weight="700" style={styles.day} {...textProps}>
        {Number(date.slice(-2))}
      </AppText>
    </IconTile>
  );
};

const styles = StyleSheet.create({
  month: { textTransform: 'uppercase' },
  day: { lineHeight: 19 },
});
