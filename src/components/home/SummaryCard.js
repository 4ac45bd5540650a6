// The card of figures that overlaps Home's header.
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { shadows, spacing, useAppTheme } from '../../theme';
import { Card } from '../ui';
import { SUMMARY_OVERLAP } from './BrandHeader';
import { LastPayCell } from './LastPayCell';
import { DaysLeftCell, NextHolidayCell } from './leaveSummaryCells';

// A cell receives `home`, and is shown when `home.summary` has its `summaryKey`.
const SUMMARY_CELLS = [
  { summaryKey: 'leave', Cell: DaysLeftCell },
  { summaryKey: 'leave', Cell: NextHolidayCell },
  { summaryKey: 'payslips', Cell: LastPayCell },
];

export const listSummaryCells = home =>
  SUMMARY_CELLS.filter(({ summaryKey }) => home.summary[summaryKey]);

export const SummaryCard = ({ home }) => {
  const { colors } = useAppTheme();
  return (
    <Card isPadded={false} style={styles.card} contentStyle={styles.cells}>
      {listSummaryCells(home).map(({ Cell }, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          <Cell home={home} />
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { ...shadows.summary, marginTop: -SUMMARY_OVERLAP, marginHorizontal: spacing.lg },
  cells: { flexDirection: 'row' },
  divider: { width: 1, marginVertical: 14 },
});
