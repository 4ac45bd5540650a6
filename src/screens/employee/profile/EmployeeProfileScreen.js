// The employee's own details, account settings and sign-out.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { MyContactSection } from '../../../components/directory/MyContactSection';
import { MyDataRow } from '../../../components/directory/MyDataRow';
import { IdentityCard } from '../../../components/profile/IdentityCard';
import { LanguageRow } from '../../../components/profile/LanguageRow';
import { SignOutButton } from '../../../components/profile/SignOutButton';
import { WorkSection } from '../../../components/profile/WorkSection';
import {
  AppText,
  ListItem,
  ListSection,
  ListSkeleton,
  PageLayout,
  PageScrollView,
} from '../../../components/ui';
import { useMyContact } from '../../../hooks/useDirectory';
import { useHomeScreenQuery } from '../../../hooks/useHome';

export const EmployeeProfileScreen = ({ navigation }) => {
  const { t } = useTranslation('profile');
  const contactQuery = useMyContact();
  const query = useHomeScreenQuery();
  const refreshProfile = () => Promise.all([query.refetch(), contactQuery.refetch()]);
  return (
    <PageLayout title={t('title')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[3, 3]} />}
        errorTitle={t('errorTitle')}
      >
        {({ employee, company }) => (
          <PageScrollView onRefresh={refreshProfile}>
            <IdentityCard employee={employee} photoUrl={contactQuery.data?.photoUrl} />
            <WorkSection employee={employee} company={company} />
            <MyContactSection contact={contactQuery.data} />
            <ListSection title={t('account.title')} dividerInset="icon">
              <LanguageRow locale={employee.locale} />
              <ListItem
                icon="bell-outline"
                title={t('notifications:mail.title')}
                onPress={() => navigation.navigate('MailSettings')}
              />
              <ListItem
                icon="email-outline"
                title={t('account.email')}
                subtitle={
                  <AppText
                    variant="secondary"
                    color="textSecondary"
                    numberOfLines={1}
                    ellipsizeMode="middle"
                  >
                    {employee.email}
                  </AppText>
                }
                onPress={() => navigation.navigate('ChangeEmail')}
              />
              <ListItem
                icon="lock-outline"
                title={t('account.password')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
              <MyDataRow />
            </ListSection>
            <SignOutButton />
          </PageScrollView>
        )}
      </QueryContent>
    </PageLayout>
  );
};
