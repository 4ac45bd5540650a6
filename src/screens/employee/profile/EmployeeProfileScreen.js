// The employee's own details, account settings and sign-out.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { IdentityCard } from '../../../components/profile/IdentityCard';
import { LanguageRow } from '../../../components/profile/LanguageRow';
import { SignOutButton } from '../../../components/profile/SignOutButton';
import { WorkSection } from '../../../components/profile/WorkSection';
import {
  ListItem,
  ListSection,
  ListSkeleton,
  PageLayout,
  PageScrollView,
} from '../../../components/ui';
import { useHomeScreenQuery } from '../../../hooks/useHome';

export const EmployeeProfileScreen = ({ navigation }) => {
  const { t } = useTranslation('profile');
  const query = useHomeScreenQuery();
  return (
    <PageLayout title={t('title')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[3, 3]} />}
        errorTitle={t('errorTitle')}
      >
        {({ employee, company }) => (
          <PageScrollView onRefresh={query.refetch}>
            <IdentityCard employee={employee} />
            <WorkSection employee={employee} company={company} />
            <ListSection title={t('account.title')} dividerInset="icon">
              <LanguageRow locale={employee.locale} />
              <ListItem
                icon="email-outline"
                title={t('account.email')}
                subtitle={employee.email}
                onPress={() => navigation.navigate('ChangeEmail')}
              />
              <ListItem
                icon="lock-outline"
                title={t('account.password')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
            </ListSection>
            <SignOutButton />
          </PageScrollView>
        )}
      </QueryContent>
    </PageLayout>
  );
};
