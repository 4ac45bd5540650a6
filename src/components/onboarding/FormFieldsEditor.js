// The fields of a form task, bound to `fields`. Each is edited in a sheet.
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { fieldSchema, MAX_FIELD_COUNT, toFieldValues } from '../../rules/onboardingForms';
import { FIELD_TYPES } from '../../rules/onboardingTasks';
import { DiscardChangesSheet, ReorderableList } from '../common';
import {
  ConfirmSheet,
  FormSwitchRow,
  FormTextInput,
  ListItem,
  ListSection,
  SegmentedControl,
  useFormField,
} from '../ui';

const FIELD_ICONS = {
  text: 'form-textbox',
  date: 'calendar-outline',
  choice: 'format-list-bulleted',
  yes_no: 'toggle-switch-outline',
};

const FieldSheet = ({ field, onSave, onDismiss }) => {
  const { t } = useTranslation('onboarding');
  const form = useForm({
    initialValues: toFieldValues(field),
    schema: fieldSchema,
    onSubmit: onSave,
  });
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <ConfirmSheet
      visible
      title={t(field ? 'fieldEditor.edit' : 'fieldEditor.new')}
      cancelLabel={t('common:actions.cancel')}
      confirmLabel={t('fieldEditor.save')}
      onConfirm={form.submitForm}
      onDismiss={form.dirty ? () => setIsDiscarding(true) : onDismiss}
    >
      <FormikProvider value={form}>
        <FormTextInput name="label" label={t('fieldEditor.label')} />
        <SegmentedControl
          label={t('fieldEditor.type')}
          options={FIELD_TYPES.map(value => ({ value, label: t(`fieldTypes.${value}`) }))}
          value={form.values.type}
          onChange={type => form.setFieldValue('type', type)}
        />
        {form.values.type === 'choice' && (
          <FormTextInput
            multiline
            name="options"
            label={t('fieldEditor.options')}
            hint={t('fieldEditor.optionsHint')}
          />
        )}
        <ListSection>
          <FormSwitchRow name="isRequired" label={t('fieldEditor.required')} />
        </ListSection>
      </FormikProvider>
      <DiscardChangesSheet
        visible={isDiscarding}
        onConfirm={onDismiss}
        onDismiss={() => setIsDiscarding(false)}
      />
    </ConfirmSheet>
  );
};

export const FormFieldsEditor = () => {
  const { t } = useTranslation('onboarding');
  const { value: fields, error, setValue } = useFormField('fields');
  // `fields.length` while a field is being added.
  const [editedIndex, setEditedIndex] = useState(null);

  const saveField = field => {
    setValue([...fields.slice(0, editedIndex), field, ...fields.slice(editedIndex + 1)]);
    setEditedIndex(null);
  };

  const renderField = ({ item, index }) => (
    <ListItem
      title={item.label}
      subtitle={`${t(`fieldTypes.${item.type}`)} · ${t(item.isRequired ? 'fieldEditor.required' : 'fieldEditor.optional')}`}
      icon={FIELD_ICONS[item.type]}
      onPress={() => setEditedIndex(index)}
    />
  );

  return (
    <>
      <ReorderableList
        title={t('fieldEditor.title')}
        items={fields}
        getLabel={field => field.label}
        renderItem={renderField}
        dividerInset="icon"
        maxCount={MAX_FIELD_COUNT}
        addLabel={t('fieldEditor.add')}
        error={error}
        onAdd={() => setEditedIndex(fields.length)}
        onChange={setValue}
      />
      {editedIndex !== null && (
        <FieldSheet
          field={fields[editedIndex]}
          onSave={saveField}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </>
  );
};
