// A review item: what is wrong with it, what it holds, and every way to resolve it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBatchChange } from '../../hooks/usePayslips';
import {
  assignPayslipFile,
  assignPayslipRow,
  deletePayslipFile,
  deletePayslipRow,
} from '../../services/payslip.service';
import { ChooseFiles, displayErrorToast } from '../common';
import { AppButton, ConfirmSheet, InlineMessage, ListItem, ListSection, PageLayout } from '../ui';
import { ItemFacts } from './ItemFacts';
import { OwnerChoices } from './OwnerChoices';
import { describeProblem, getItemTitle, PROBLEMS } from './problems';
import { useItemRemedies } from './useItemRemedies';

export const ItemPage = ({ item, batch }) => {
  const { t } = useTranslation('payslipBatch');
  const navigation = useNavigation();
  const change = useBatchChange();
  const [pendingRemovalName, setPendingRemovalName] = useState(null);
  const { problem, employee, file, row } = item;
  const needsUpload = PROBLEMS[problem]?.needsUpload;
  const { title, hint } = problem
    ? describeProblem(item)
    : { title: t('item.readyTitle'), hint: t('item.readyHint') };

  const applyChange = send => {
    if (!change.isPending) {
      change.mutate(send, {
        onSuccess: navigation.goBack,
        onError: displayErrorToast,
      });
    }
  };
  const assignOwner = employeeId =>
    applyChange(api =>
      file
        ? assignPayslipFile(api, file.id, employeeId)
        : assignPayslipRow(api, row.id, employeeId),
    );
  const handlers = {
    onOpenPdf: () =>
      navigation.navigate('PdfViewer', {
        title: file.name,
        linkPath: `/payslip-batch/files/${file.id}/pdf-link`,
      }),
    onEditFigures: () =>
      navigation.navigate('PayslipFigures', { employee, row, batchDates: batch.dates }),
  };
  const remedies = useItemRemedies({ item, revision: batch.revision, applyChange, ...handlers });
  const removals = [
    file && { name: 'removeFile', send: api => deletePayslipFile(api, file.id) },
    row && { name: 'removeRow', send: api => deletePayslipRow(api, row.id) },
  ].filter(Boolean);

  const buttons = remedies.map((button, index) => (
    <AppButton
      key={button.label}
      variant={index === 0 ? 'primary' : 'secondary'}
      disabled={change.isPending}
      {...button}
    />
  ));
  return (
    <PageLayout title={getItemTitle(item)} footer={buttons.length > 0 && buttons}>
      <InlineMessage tone={problem ? 'warning' : 'success'} title={`${title}.`} message={hint} />
      {needsUpload && (
        <ChooseFiles purpose="payslips" title={t('files.title')} onUploaded={navigation.goBack} />
      )}
      <ItemFacts item={item} {...handlers} />
      {removals.length > 0 && !needsUpload && <OwnerChoices item={item} onChoose={assignOwner} />}
      {removals.length > 0 && (
        <ListSection dividerInset="icon">
          {removals.map(({ name }) => (
            <ListItem
              key={name}
              title={t(`item.${name}`)}
              titleColor="danger"
              icon="trash-can-outline"
              hasChevron={false}
              onPress={() => setPendingRemovalName(name)}
            />
          ))}
        </ListSection>
      )}
      {removals.map(({ name, send }) => (
        <ConfirmSheet
          key={name}
          visible={name === pendingRemovalName}
          isDestructive
          title={t(`item.${name}Title`)}
          message={t('item.removeHint')}
          confirmLabel={t('item.confirmRemove')}
          onConfirm={() => {
            setPendingRemovalName(null);
            applyChange(send);
          }}
          onDismiss={() => setPendingRemovalName(null)}
        />
      ))}
    </PageLayout>
  );
};
