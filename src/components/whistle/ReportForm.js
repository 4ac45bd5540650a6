// The form of a new report. It has no draft: its values exist only while it is open.
import { usePreventRemove } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useReporterRequests, useReportPhotos } from '../../hooks/useReporter';
import { CATEGORY_ICONS, isEmployeeMentioned, reportSchema } from '../../rules/whistle';
import { DiscardChangesGuard, FormPickerField } from '../common';
import {
  ConfirmSheet,
  displayToast,
  FormSwitchRow,
  FormTextInput,
  ListSection,
  PageLayout,
} from '../ui';
import { CONFIDENTIAL_INPUT_PROPS } from './inputProps';
import { OnlineSubmitButton } from './OnlineSubmitButton';
import { ReaderSelection } from './ReaderSelection';
import { ReportPhotos } from './ReportPhotos';

export const ReportForm = ({ employee, summary, onSent }) => {
  const { t } = useTranslation('whistle');
  const { sendReport } = useReporterRequests();
  const photoState = useReportPhotos();
  // Fixed while the form is open, so that the report goes to the people who are shown.
  const [{ readers, reportingKey }] = useState(summary);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const confirmedDescriptionRef = useRef(null);

  const form = useForm({
    initialValues: {
      category: '',
      description: '',
      isAnonymous: true,
      recipientIds: readers.map(({ id }) => id),
    },
    schema: reportSchema,
    onSubmit: async report => {
      const { description, isAnonymous } = report;
      if (
        isAnonymous &&
        description !== confirmedDescriptionRef.current &&
        isEmployeeMentioned(description, employee)
      ) {
        setIsWarningOpen(true);
        return;
      }
      const receipt = await sendReport({ ...report, reportingKey, photos: photoState.photos });
      onSent({ ...receipt, isAnonymous });
    },
  });

  // Leaving now would file the report and lose its PIN.
  usePreventRemove(form.isSubmitting, () => displayToast(t('report.sending'), { tone: 'info' }));

  const sendDespiteWarning = () => {
    confirmedDescriptionRef.current = form.values.description.trim();
    setIsWarningOpen(false);
    form.submitForm();
  };

  const { isAnonymous } = form.values;
  const categories = Object.entries(CATEGORY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`categories.${value}`),
  }));

  return (
    <FormikProvider value={form}>
      <PageLayout
        title={t('report.title')}
        leading="close"
        footerHint={form.submitCount > 0 && !form.isValid && t('common:errors.validation_failed')}
        footer={
          <OnlineSubmitButton
            label={t(isAnonymous ? 'report.sendAnonymous' : 'report.sendNamed')}
          />
        }
      >
        <ListSection>
          <FormSwitchRow
            name="isAnonymous"
            icon={isAnonymous ? 'incognito' : 'account-outline'}
            label={t('report.anonymous')}
            hint={
              isAnonymous
                ? t('report.anonymousHint')
                : t('report.namedHint', { name: employee.fullName })
            }
          />
          <FormPickerField name="category" label={t('report.category')} options={categories} />
        </ListSection>
        <FormTextInput
          multiline
          name="description"
          label={t('report.description')}
          placeholder={t('report.placeholder')}
          hint={isAnonymous ? t('report.descriptionHint') : undefined}
          {...CONFIDENTIAL_INPUT_PROPS}
        />
        <ReportPhotos {...photoState} />
        <ReaderSelection readers={readers} />
        <ConfirmSheet
          isDestructive
          visible={isWarningOpen}
          title={t('ownName.title')}
          message={t('ownName.message')}
          cancelLabel={t('ownName.edit')}
          confirmLabel={t('ownName.send')}
          onConfirm={sendDespiteWarning}
          onDismiss={() => setIsWarningOpen(false)}
        />
        <DiscardChangesGuard
          isDirty={(form.dirty || photoState.photos.length > 0) && !form.isSubmitting}
        />
      </PageLayout>
    </FormikProvider>
  );
};
