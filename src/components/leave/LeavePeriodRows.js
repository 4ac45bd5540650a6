// The First day and Last day rows: each opens the system date picker and has a half-day switch.
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { formatDate } from '../../i18n';
import { isSingleDay, setEndDate, setStartDate } from '../../rules/leaveForm';
import { getBookablePeriod, getInitialDate } from '../../rules/leavePreview';
import { spacing } from '../../theme';
import { InlineSwitch, RowDivider, SegmentedControl, SelectRow, useIsNarrow } from '../ui';

const DATE_SETTERS = { startDate: setStartDate, endDate: setEndDate };

export const LeavePeriodRows = memo(({ planner, period, onChange, onDatePicked }) => {
  const { t } = useTranslation('leave');
  const { DatePicker } = usePlatform().views;
  const [openField, setOpenField] = useState(null);
  const formatName = useIsNarrow() ? 'weekdayShortDayMonthShort' : 'weekdayShortDayMonth';
  const bookablePeriod = getBookablePeriod(planner);
  const isOneDay = isSingleDay(period);
  const isRange = period.startDate < period.endDate;
  const isHalfOfOneDay = isOneDay && (period.halfStart || period.halfEnd);

  const setFlags = flags => onChange(current => ({ ...current, ...flags }));

  const pickDate = date => {
    setOpenField(null);
    onChange(current => DATE_SETTERS[openField](current, date));
    onDatePicked(date);
  };

  const getRowProps = (field, noonKey) => {
    const date = period[field] && formatDate(period[field], formatName);
    return {
      value: isRange && noonKey ? t(noonKey, { date }) : date,
      placeholder: t('form.chooseDate'),
      icon: 'calendar-blank-outline',
      onPress: () => setOpenField(field),
    };
  };

  const renderSwitch = (flag, accessibleLabel) => (
    <InlineSwitch
      label={t('form.halfDay')}
      aria-label={accessibleLabel}
      value={period[flag]}
      onChange={isOn => setFlags({ [flag]: isOn })}
    />
  );
  const oneDaySwitch = isOneDay && (
    <InlineSwitch
      label={t('form.halfDay')}
      value={isHalfOfOneDay}
      onChange={isOn => setFlags({ halfStart: false, halfEnd: isOn })}
    />
  );

  return (
    <>
      <SelectRow
        label={t('form.firstDay')}
        trailing={isRange ? renderSwitch('halfStart', t('form.halfFirstDay')) : oneDaySwitch}
        {...getRowProps('startDate', period.halfStart && 'form.fromNoon')}
      />
      {isHalfOfOneDay && (
        <View style={styles.dayPart}>
          <SegmentedControl
            label={t('dayPart.label')}
            options={['morning', 'afternoon'].map(value => ({
              value,
              label: t(`dayPart.${value}`),
            }))}
            value={period.halfEnd ? 'morning' : 'afternoon'}
            onChange={value =>
              setFlags({ halfStart: value === 'afternoon', halfEnd: value === 'morning' })
            }
          />
        </View>
      )}
      <RowDivider />
      <SelectRow
        label={t('form.lastDay')}
        trailing={isRange && renderSwitch('halfEnd', t('form.halfLastDay'))}
        {...getRowProps('endDate', period.halfEnd && 'form.untilNoon')}
      />
      {openField && (
        <DatePicker
          value={period[openField] || getInitialDate(planner)}
          minimumDate={bookablePeriod.startDate}
          maximumDate={bookablePeriod.endDate}
          onChange={pickDate}
          onDismiss={() => setOpenField(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  dayPart: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
