// Asks before an action. The caller closes it on success; a failure shows as `error` in place.
import { useTranslation } from 'react-i18next';

import { AppButton } from './AppButton';
import { BottomSheet } from './BottomSheet';
import { ButtonRow } from './ButtonRow';
import { InlineMessage } from './InlineMessage';

export const ConfirmSheet = ({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  loading = false,
  error,
  onConfirm,
  onDismiss,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation('ui');
  // Closing during the request would hide its failure.
  const handleDismiss = () => {
    if (!loading) {
      onDismiss();
    }
  };
  return (
    <BottomSheet
      onDismiss={handleDismiss}
      footer={
        <>
          {Boolean(error) && <InlineMessage tone="danger" message={error} />}
          <ButtonRow>
            <AppButton
              variant="secondary"
              label={cancelLabel ?? t('dismissSheet')}
              onPress={handleDismiss}
            />
            <AppButton
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              loading={loading}
              disabled={isConfirmDisabled}
              onPress={onConfirm}
            />
          </ButtonRow>
        </>
      }
      {...sheetProps}
    >
      {children}
    </BottomSheet>
  );
};
