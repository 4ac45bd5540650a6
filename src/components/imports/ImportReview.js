// The second step: answer what the file leaves open, check the preview and confirm it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardImport, useSetImportOptions } from '../../hooks/useStaffImport';
import { translateError } from '../../i18n';
import { RecountSheet } from '../allowance/RecountSheet';
import { ChooseFiles } from '../common';
import { AppButton, ConfirmSheet, InlineMessage, PageFooter, PageScrollView } from '../ui';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportFileCard } from './ImportFileCard';
import { ImportGroup } from './ImportGroup';

const getFooterState = counts => {
  if (!counts) {
    return 'waiting';
  }
  if (counts.invalid > 0) {
    return 'invalid';
  }
  return counts.added + counts.changed > 0 ? 'ready' : 'unchanged';
};

/** `confirmation` is the mutation of `useConfirmImport`. */
export const ImportReview = ({ draft, confirmation, onRefresh }) => {
  const { t } = useTranslation('imports');
  const [openSheet, setOpenSheet] = useState(null);
  const setOptions = useSetImportOptions(draft.id);
  const discard = useDiscardImport(draft.id);

  const { preview, dateQuestion, options } = draft;
  const counts =
    preview && Object.fromEntries(preview.groups.map(({ outcome, count }) => [outcome, count]));
  const footerState = getFooterState(counts);
  const hasKeyColumn = options.mapping.some(({ field }) =>
    ['email', 'employeeNumber'].includes(field),
  );
  const groups =
    preview?.groups.filter(({ outcome, count }) => count > 0 && outcome !== 'unchanged') ?? [];
  const renderGroup = group => <ImportGroup key={group.outcome} draftId={draft.id} group={group} />;

  const handleConfirm = () => {
    setOpenSheet(null);
    confirmation.mutate(draft);
  };

  return (
    <>
      <PageScrollView onRefresh={onRefresh}>
        <ImportFileCard draft={draft} counts={counts} onDiscard={() => setOpenSheet('discard')} />
        {!hasKeyColumn && <InlineMessage tone="warning" message={t('columns.needsEmail')} />}
        {footerState === 'unchanged' && <InlineMessage tone="success" message={t('upToDate')} />}
        {dateQuestion && (
          <DateOrderQuestion
            question={dateQuestion}
            value={(setOptions.isPending ? setOptions.variables : options).dateOrder}
            error={setOptions.error && translateError(setOptions.error)}
            onChange={dateOrder => setOptions.mutate({ ...options, dateOrder })}
          />
        )}
        {groups.slice(0, 1).map(renderGroup)}
        {footerState === 'invalid' && (
          <ChooseFiles purpose="staff_import" title={t('uploadAgain')} onUploaded={onRefresh} />
        )}
        {groups.slice(1).map(renderGroup)}
      </PageScrollView>
      <PageFooter hint={t(`footer.${footerState}`, { count: counts?.invalid })}>
        {confirmation.error && (
          <InlineMessage tone="danger" message={translateError(confirmation.error)} />
        )}
        {footerState === 'unchanged' ? (
          <AppButton
            label={t('common:actions.done')}
            loading={confirmation.isPending}
            onPress={handleConfirm}
          />
        ) : (
          <AppButton
            label={
              footerState === 'ready'
                ? t('confirm', { count: counts.added + counts.changed })
                : t('title')
            }
            disabled={footerState !== 'ready' || setOptions.isPending}
            loading={confirmation.isPending}
            onPress={preview?.recount ? () => setOpenSheet('recount') : handleConfirm}
          />
        )}
      </PageFooter>
      <RecountSheet
        recount={openSheet === 'recount' && preview?.recount}
        onConfirm={handleConfirm}
        onDismiss={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        visible={openSheet === 'discard'}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('common:discard.confirm')}
        isDestructive
        loading={discard.isPending}
        error={discard.error && translateError(discard.error)}
        onConfirm={() => discard.mutate()}
        onDismiss={() => setOpenSheet(null)}
      />
    </>
  );
};
