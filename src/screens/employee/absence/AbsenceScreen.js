// One absence, with the actions that its owner or an HR admin has.
import { useTranslation } from 'react-i18next';

import { AbsenceActions } from '../../../components/absence/AbsenceActions';
import { AbsenceDetail } from '../../../components/absence/AbsenceDetail';
import { ReviewFooter } from '../../../components/absence/ReviewFooter';
import { QueryContent } from '../../../components/common';
import {
  AppButton,
  ListSkeleton,
  PageFooter,
  PageLayout,
  PageScrollView,
} from '../../../components/ui';
import { useAbsence } from '../../../hooks/useAbsences';
import { useHome } from '../../../hooks/useHome';

export const AbsenceScreen = ({ navigation, route }) => {
  const { t } = useTranslation('absence');
  const query = useAbsence(route.params.id);
  const isOwn = useHome().data.employee.id === query.data?.absence.employee.id;

  const openForm = mode => {
    const { id, startDate, endDate } = query.data.absence;
    navigation.navigate('SicknessForm', { mode, sickness: { id, startDate, endDate } });
  };

  return (
    <PageLayout title={t('common:modules.sickness')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[2]} />}
        errorTitle={t('detail.errorTitle')}
      >
        {detail => (
          <>
            <PageScrollView onRefresh={query.refetch}>
              <AbsenceDetail absence={detail.absence} today={detail.today} isOwn={isOwn} />
              {detail.canWithdraw && (
                <AbsenceActions
                  detail={detail}
                  onEdit={() => openForm('edit')}
                  onWithdrawn={navigation.goBack}
                />
              )}
            </PageScrollView>
            {detail.canReview && (
              <ReviewFooter absence={detail.absence} onReviewed={navigation.goBack} />
            )}
            {isOwn && detail.canEdit && !detail.absence.endDate && (
              <PageFooter>
                <AppButton label={t('sickness.return.title')} onPress={() => openForm('return')} />
              </PageFooter>
            )}
          </>
        )}
      </QueryContent>
    </PageLayout>
  );
};
