// Which notifications the employee also gets by mail.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { MailSwitchRow } from '../../../components/notification/MailSwitchRow';
import { ListSection, ListSkeleton, PageLayout, PageScrollView } from '../../../components/ui';
import { listMailCategories } from '../../../config/notificationKinds';
import { useHome } from '../../../hooks/useHome';
import { useMailSettings } from '../../../hooks/useNotifications';

export const MailSettingsScreen = () => {
  const { t } = useTranslation('notifications');
  const query = useMailSettings();
  const home = useHome().data;
  return (
    <PageLayout title={t('mail.title')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCounts={[6]} />}
        errorTitle={t('mail.errorTitle')}
      >
        {({ mutedCategories }) => (
          <PageScrollView onRefresh={query.refetch}>
            <ListSection
              title={t('mail.heading')}
              footnote={t('mail.footnote', { email: home.employee.email })}
              dividerInset="icon"
            >
              {listMailCategories(home).map(({ key, icon }) => (
                <MailSwitchRow
                  key={key}
                  category={key}
                  icon={icon}
                  isEnabled={!mutedCategories.includes(key)}
                />
              ))}
            </ListSection>
          </PageScrollView>
        )}
      </QueryContent>
    </PageLayout>
  );
};
