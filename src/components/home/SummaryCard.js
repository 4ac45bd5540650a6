// The card of figures that overlaps Home's header.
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
  const dividerStyle = { backgroundColor: colors.divider };
  return (
    <Card isPadded={false} style={styles.card} contentStyle={styles.cells}>
      {listSummaryCells(home).map(({ Cell }, index) => (
        <View key={index} style={styles.cell}>
          <View style={[styles.columnDivider, dividerStyle]} />
          <View style={[styles.rowDivider, dividerStyle]} />
          <Cell home={home} />
        </View>
      ))}
    </Card>
  );
};

// A cell that does not fit starts a new row. The card clips the dividers along its edges.
const styles = StyleSheet.create({
  card: { ...shadows.summary, marginTop: -SUMMARY_OVERLAP, marginHorizontal: spacing.lg },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1 },
  columnDivider: { position: 'absolute', top: 14, bottom: 14, left: -1, width: 1 },
  rowDivider: { position: 'absolute', top: -1, right: 0, left: 0, height: 1 },
});
