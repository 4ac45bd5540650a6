// The form section for an employee's working days and holiday calendar.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, heights, radii, spacing, useAppTheme } from '../../theme';
import { FormPickerField } from '../common';
import { AppText, FieldMessage, ListSection, PressableArea, useFormField } from '../ui';
import { WEEKDAYS, formatWeekday } from './weekdays';

const DAY_GAP = 4;

const WorkingDaysRow = memo(({ label, value, error, onChange }) => {
  const { colors } = useAppTheme();
  const toggleDay = day =>
    onChange(value.includes(day) ? value.filter(other => other !== day) : [...value, day].sort());

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText variant="caption" color="caption">
        {label}
      </AppText>
      <View style={styles.days}>
        {WEEKDAYS.map(day => {
          const isSelected = value.includes(day);
          return (
            <PressableArea
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day, 'weekday')}
              aria-checked={isSelected}
              hitSlop={DAY_GAP / 2}
              onPress={() => toggleDay(day)}
              style={[styles.day, { backgroundColor: isSelected ? colors.primary : colors.track }]}
            >
              <AppText
                variant="label"
                align="center"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatWeekday(day).slice(0, 2)}
              </AppText>
            </PressableArea>
          );
        })}
      </View>
      <FieldMessage error={error} />
    </View>
  );
});

export const ScheduleFields = ({ calendars, ...sectionProps }) => {
  const { t } = useTranslation('people');
  const { value, error, setValue } = useFormField('workingDays');
  return (
    <ListSection {...sectionProps}>
      <WorkingDaysRow
        label={t('fields.workingDays')}
        value={value}
        error={error}
        onChange={setValue}
      />
      <FormPickerField
        name="holidayCalendarId"
        label={t('fields.holidayCalendar')}
        options={calendars.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </ListSection>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  days: { flexDirection: 'row', gap: DAY_GAP },
  day: {
    flex: 1,
    minHeight: heights.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
