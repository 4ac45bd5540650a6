// One colleague: how to reach them, their manager and their reports.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../../components/common';
import { ColleagueRow } from '../../../components/directory/ColleagueRow';
import { ContactLinkRow } from '../../../components/directory/ContactLinkRow';
import { IdentityCard } from '../../../components/profile/IdentityCard';
import {
  GroupedList,
  ListSection,
  ListSkeleton,
  PageLayout,
  TagLabel,
} from '../../../components/ui';
import { useColleague } from '../../../hooks/useDirectory';
import { spacing } from '../../../theme';

export const ColleagueScreen = ({ route }) => {
  const { t } = useTranslation('directory');
  const query = useColleague(route.params.id);

  return (
    <PageLayout title={t('colleague')} scroll={false}>
      <QueryContent query={query} skeleton={<ListSkeleton hasSummary rowCounts={[2, 1]} />}>
        {({ colleague, manager, reports, hasMoreReports }) => (
          <GroupedList
            header={
              <>
                <IdentityCard employee={colleague}>
                  {colleague.isAway && (
                    <TagLabel tone="warning" label={t('awayToday')} style={styles.away} />
                  )}
                </IdentityCard>
                <ListSection dividerInset="tile">
                  <ContactLinkRow email={colleague.email} />
                  {colleague.phone && <ContactLinkRow phone={colleague.phone} />}
                </ListSection>
              </>
            }
            sections={[
              { key: 'manager', title: t('manager'), data: manager ? [manager] : [] },
              {
                key: 'reports',
                title: t('reports'),
                footnote: hasMoreReports && t('moreReports'),
                data: reports,
              },
            ]}
            renderItem={({ item }) => <ColleagueRow colleague={item} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  away: { marginTop: spacing.sm },
});
