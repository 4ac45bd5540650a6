// The form of a new claim, a stored draft or rejected `claim`, or the outbox's `editedItem`.
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClaimForm } from '../../hooks/useClaimForm';
import { useHome } from '../../hooks/useHome';
import { DiscardChangesGuard, FormDateField, FormPickerField, SubmitError } from '../common';
import { EditedItemNotice } from '../outbox/EditedItemNotice';
import {
  AppButton,
  ButtonRow,
  FormRowInput,
  InlineMessage,
  ListSection,
  PageFooter,
  PageScrollView,
  displayToast,
} from '../ui';
import { AmountCard } from './AmountCard';
import { CATEGORY_ICONS, formatCategory } from './claimText';
import { ReceiptField } from './ReceiptField';

const listCategoryOptions = () =>
  Object.entries(CATEGORY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: formatCategory(value),
  }));

export const ClaimForm = ({ claim, editedItem }) => {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { employee, company } = useHome().data;
  const { form, outcome, deleteDraft, saveClaim, savingStatus, claimId, today, isDuplicate } =
    useClaimForm({ claim, editedItem });
  const scrollRef = useRef(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const [isPhotoProcessing, setIsPhotoProcessing] = useState(false);
  const rejection = claim?.decisionReason ?? claim?.previousRejection;
  const isDone = Boolean(outcome) || isDiscarded;

  // An effect, so that the discard guard is off before the screen is left.
  const returnToList = useEffectEvent(() => {
    if (outcome) {
      displayToast(t(outcome.isSent ? `form.saved.${savingStatus}` : 'outbox:queued'));
    }
    navigation.popTo('Expenses', { filter: 'all' });
  });
  useEffect(() => {
    if (isDone) {
      returnToList();
    }
  }, [isDone]);

  // On a small screen the receipt's error is below the fold.
  const revealFirstError = useEffectEvent(() => {
    const [firstName] = Object.keys(form.errors);
    if (firstName === 'receipt') {
      scrollRef.current.scrollToEnd({ animated: false });
    } else if (firstName) {
      scrollRef.current.scrollTo({ y: 0, animated: false });
    }
  });
  useEffect(() => {
    if (!form.isSubmitting) {
      revealFirstError();
    }
  }, [form.isSubmitting]);

  const finishDiscard = () => {
    deleteDraft();
    setIsDiscarded(true);
  };

  return (
    <FormikProvider value={form}>
      <PageScrollView ref={scrollRef}>
        {editedItem && <EditedItemNotice item={editedItem} onDiscarded={finishDiscard} />}
        {rejection && <InlineMessage tone="danger" title={t('rejected')} message={rejection} />}
        {!employee.hasApprover && (
          <InlineMessage tone="warning" message={t('leave:form.noApprover')} />
        )}
        <AmountCard companyCurrency={company.currencyDefault} />
        {isDuplicate && <InlineMessage tone="warning" message={t('duplicate.own')} />}
        <ListSection>
          <FormPickerField
            name="category"
            label={t('form.category')}
            options={listCategoryOptions()}
          />
          <FormDateField
            name="date"
            label={t('form.date')}
            formatName="weekdayDayMonthYear"
            maximumDate={today}
          />
          <FormRowInput
            name="description"
            label={t('form.description')}
            placeholder={t('form.descriptionPlaceholder')}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
          />
        </ListSection>
        <ReceiptField
          claimId={claimId}
          currency={form.values.currency}
          onProcessingChange={setIsPhotoProcessing}
          companyCurrency={company.currencyDefault}
        />
      </PageScrollView>
      <PageFooter>
        <SubmitError />
        <ButtonRow>
          <AppButton
            variant="secondary"
            label={t('form.saveDraft')}
            loading={savingStatus === 'draft'}
            disabled={isPhotoProcessing || savingStatus === 'submitted'}
            onPress={() => saveClaim('draft')}
          />
          <AppButton
            label={t(rejection ? 'form.resubmit' : 'form.submit')}
            loading={savingStatus === 'submitted'}
            disabled={isPhotoProcessing || savingStatus === 'draft'}
            onPress={() => saveClaim('submitted')}
          />
        </ButtonRow>
      </PageFooter>
      <DiscardChangesGuard isDirty={form.dirty && !isDone} onDiscard={deleteDraft} />
    </FormikProvider>
  );
};
