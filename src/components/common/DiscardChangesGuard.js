// Asks before a changed form is left by Back, Close or a swipe.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui';

export const DiscardChangesSheet = sheetProps => {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...sheetProps}
    />
  );
};

/** Pass `isDirty={form.dirty && !form.isSubmitting}`, so that `onSubmit` can leave the screen. */
export const DiscardChangesGuard = ({ isDirty, onDiscard }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  const discardChanges = () => {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return (
    <DiscardChangesSheet
      visible={blockedAction !== null}
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(null)}
    />
  );
};
