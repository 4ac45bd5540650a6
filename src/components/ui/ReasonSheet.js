// A ConfirmSheet that needs a reason, passed to `onConfirm`. The text is kept while it is mounted.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoxedInput } from './BoxedInput';
import { ConfirmSheet } from './ConfirmSheet';

const MAXIMUM_REASON_LENGTH = 2000;

export const ReasonSheet = ({ placeholder, requiredHint, onConfirm, ...sheetProps }) => {
  const { t } = useTranslation('ui');
  const [text, setText] = useState('');
  const reason = text.trim();
  return (
    <ConfirmSheet
      isDestructive
      isConfirmDisabled={!reason}
      onConfirm={() => onConfirm(reason)}
      {...sheetProps}
    >
      <BoxedInput
        label={t('reason')}
        placeholder={placeholder}
        hint={requiredHint}
        multiline
        maxLength={MAXIMUM_REASON_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </ConfirmSheet>
  );
};
