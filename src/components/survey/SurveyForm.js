// The survey editor. `survey` is a stored survey, or the content of a template or a copy.
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useHome } from '../../hooks/useHome';
import { useDeleteSurvey, useSaveSurvey } from '../../hooks/useSurveys';
import { formatDateRange, translateError } from '../../i18n';
import { buildSurveyValues, surveySchema } from '../../rules/surveyForm';
import { MIN_ANONYMOUS_RESPONSES } from '../../rules/surveys';
import { DiscardChangesGuard, FormDateField, SubmitError } from '../common';
import { ConfirmedActionRow } from '../people/ConfirmedActionRow';
import {
  AppButton,
  ButtonRow,
  ConfirmSheet,
  displayToast,
  FormSwitchRow,
  FormTextInput,
  ListItem,
  ListSection,
  PageLayout,
} from '../ui';
import { QuestionsField } from './QuestionsField';
import { buildCopy } from './surveyText';

export const SurveyForm = ({ survey }) => {
  const { t } = useTranslation('surveys');
  const navigation = useNavigation();
  const { today } = useHome().data;
  const saving = useSaveSurvey(survey.id);
  const deletion = useDeleteSurvey(survey.id);
  const [initialValues] = useState(() => buildSurveyValues(survey, today));
  const [unconfirmedInput, setUnconfirmedInput] = useState(null);

  // Saving, publishing and previewing all need valid values, so each submits the form.
  const submitActionRef = useRef();
  const form = useForm({
    initialValues,
    schema: surveySchema,
    onSubmit: input => Promise.resolve(submitActionRef.current(input)),
  });
  const submitTo = action => () => {
    submitActionRef.current = action;
    return form.submitForm();
  };
  const saveDraft = submitTo(input => saving.mutateAsync({ ...input, isDraft: true }));
  const confirmPublishing = submitTo(input => {
    saving.reset();
    setUnconfirmedInput(input);
  });
  const openPreview = submitTo(input => navigation.navigate('SurveyPreview', { survey: input }));

  const result = saving.data?.status;
  const isDeleted = deletion.isSuccess;
  useEffect(() => {
    if (result || isDeleted) {
      navigation.goBack();
    }
    if (result) {
      displayToast(t(`editor.results.${result}`));
    }
  }, [result, isDeleted, navigation, t]);

  const { anonymous, opensOn, closesOn, questions } = form.values;
  const hasQuestions = questions.length > 0;
  const publishKey = opensOn > today ? 'editor.schedule' : 'editor.publish';
  const footer = (
    <>
      <SubmitError />
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={t('editor.saveDraft')}
          loading={form.isSubmitting && saving.isPending}
          onPress={saveDraft}
        />
        <AppButton
          label={t(`${publishKey}.action`)}
          disabled={!hasQuestions}
          onPress={confirmPublishing}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormikProvider value={form}>
      <PageLayout
        title={t(survey.id ? 'editor.editTitle' : 'manage.new')}
        leading="close"
        action={
          hasQuestions
            ? { icon: 'eye-outline', label: t('preview.title'), onPress: openPreview }
            : undefined
        }
        footer={footer}
        footerHint={
          form.submitCount > 0 && !form.isValid
            ? translateError({ code: 'validation_failed' })
            : undefined
        }
      >
        <FormTextInput name="title" label={t('editor.title')} />
        <ListSection>
          <FormSwitchRow
            name="anonymous"
            label={t('anonymous')}
            hint={t(anonymous ? 'editor.anonymousHint' : 'editor.namedHint', {
              minimum: MIN_ANONYMOUS_RESPONSES,
            })}
          />
          <FormDateField name="opensOn" label={t('editor.opensOn')} minimumDate={today} />
          <FormDateField name="closesOn" label={t('editor.closesOn')} minimumDate={today} />
        </ListSection>
        <QuestionsField />
        {survey.id && (
          <ListSection dividerInset="icon">
            <ListItem
              title={t('manage.duplicate')}
              icon="content-copy"
              hasChevron={false}
              onPress={() => navigation.push('SurveyEditor', { source: buildCopy(form.values, t) })}
            />
            <ConfirmedActionRow
              isDestructive
              namespace="surveys"
              textKey="delete"
              icon="trash-can-outline"
              mutation={deletion}
            />
          </ListSection>
        )}
        <ConfirmSheet
          visible={unconfirmedInput !== null && !result}
          title={t(`${publishKey}.title`)}
          message={t('editor.publishMessage', {
            dates: formatDateRange(opensOn > today ? opensOn : today, closesOn),
          })}
          confirmLabel={t(`${publishKey}.confirm`)}
          loading={saving.isPending}
          error={saving.error && translateError(saving.error)}
          onConfirm={() => saving.mutate(unconfirmedInput)}
          onDismiss={() => setUnconfirmedInput(null)}
        />
        <DiscardChangesGuard isDirty={form.dirty && !result && !isDeleted} />
      </PageLayout>
    </FormikProvider>
  );
};
