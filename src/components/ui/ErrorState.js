// A load that failed, with Retry.
import { useTranslation } from 'react-i18next';

import { StateMessage } from './StateMessage';
import { useAnnouncement } from './useAnnouncement';

export const ErrorState = ({
  title,
  message,
  icon = 'cloud-alert-outline',
  tone = 'danger',
  onRetry,
  isRetrying,
  children,
}) => {
  const { t } = useTranslation('ui');
  const shownTitle = title ?? t('error.title');
  useAnnouncement(shownTitle);
  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={shownTitle}
      message={message ?? t('error.message')}
      action={
        onRetry && { label: t('retry'), icon: 'refresh', loading: isRetrying, onPress: onRetry }
      }
    >
      {children}
    </StateMessage>
  );
};
