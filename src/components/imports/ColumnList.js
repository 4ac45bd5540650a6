// The file's columns, each with an example and the field that it fills.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetImportOptions } from '../../hooks/useStaffImport';
import { translateError } from '../../i18n';
import { STAFF_FIELDS, assignColumn } from '../../rules/columnMapping';
import { PickerPanel } from '../common/PickerField';
import {
  AppButton,
  AppText,
  GroupedList,
  IconTile,
  InlineMessage,
  ListItem,
  PageFooter,
} from '../ui';

export const ColumnList = ({ draft }) => {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const [openColumn, setOpenColumn] = useState(null);
  const setOptions = useSetImportOptions(draft.id);
  const options = setOptions.isPending ? setOptions.variables : draft.options;

  const getField = column =>
    options.mapping.find(entry => entry.columnIndex === column.index)?.field ?? '';
  const getFieldLabel = field => t(field ? `fields.${field}` : 'columns.ignored');
  const getHeader = column => column.header || t('columns.unnamed');

  const handleChoose = field => {
    setOpenColumn(null);
    // The date order belongs to the columns that it was asked about.
    const dateOrder = field.endsWith('Date') ? undefined : options.dateOrder;
    setOptions.mutate({
      mapping: assignColumn(options.mapping, openColumn.index, field),
      dateOrder,
    });
  };

  const renderColumn = ({ item: column }) => {
    const field = getField(column);
    return (
      <ListItem
        title={getHeader(column)}
        subtitle={
          column.example && (
            <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
              {column.example}
            </AppText>
          )
        }
        leading={
          <IconTile tone={field ? 'brand' : 'neutral'}>
            <AppText
              variant="bodyStrong"
              color={field ? 'primaryText' : 'textSecondary'}
              maxFontSizeMultiplier={1}
            >
              {column.letter}
            </AppText>
          </IconTile>
        }
        trailing={
          <AppText
            variant={field ? 'label' : 'secondary'}
            color={field ? 'primaryText' : 'caption'}
          >
            {getFieldLabel(field)}
          </AppText>
        }
        onPress={() => setOpenColumn(column)}
      />
    );
  };

  return (
    <>
      <GroupedList
        sections={[{ key: 'columns', title: t('columns.hint'), data: draft.columns }]}
        keyExtractor={column => column.letter}
        renderItem={renderColumn}
      />
      <PageFooter>
        {setOptions.error && (
          <InlineMessage tone="danger" message={translateError(setOptions.error)} />
        )}
        <AppButton
          label={t('columns.done')}
          loading={setOptions.isPending}
          onPress={navigation.goBack}
        />
      </PageFooter>
      {openColumn && (
        <PickerPanel
          label={t('columns.importAs', { header: getHeader(openColumn) })}
          options={['', ...STAFF_FIELDS].map(field => ({
            value: field,
            label: getFieldLabel(field),
          }))}
          initialValue={getField(openColumn)}
          onConfirm={handleChoose}
          onDismiss={() => setOpenColumn(null)}
        />
      )}
    </>
  );
};
