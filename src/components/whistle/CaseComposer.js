// HR's composer, which writes either to the reporter or to the case's recipients alone.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateCaseMessage } from '../../hooks/useCases';
import { SegmentedControl } from '../ui';
import { MessageComposer } from './MessageComposer';

export const CaseComposer = ({ caseId }) => {
  const { t } = useTranslation('whistle');
  const creation = useCreateCaseMessage(caseId);
  const [isInternal, setIsInternal] = useState(false);
  const options = [
    { value: false, label: t('case.reply') },
    { value: true, label: t('case.note') },
  ];

  return (
    <>
      <SegmentedControl options={options} value={isInternal} onChange={setIsInternal} />
      <MessageComposer
        label={t(isInternal ? 'case.writeNote' : 'case.writeReply')}
        hint={isInternal ? { icon: 'eye-off-outline', text: t('case.noteHint') } : undefined}
        onSend={body => creation.mutateAsync({ body, isInternal })}
      />
    </>
  );
};
