// Absence: the employee's sickness and other leave and, for approvers, their team's.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AbsenceList } from '../../../components/absence/AbsenceList';
import { QueryContent } from '../../../components/common';
import { AppButton, ListSkeleton, PageLayout, SegmentedControl } from '../../../components/ui';
import { useAbsences } from '../../../hooks/useAbsences';
import { useHome } from '../../../hooks/useHome';
import { spacing } from '../../../theme';

const SCOPES_BY_ROLE = {
  employee: ['mine'],
  manager: ['mine', 'team'],
  hr_admin: ['mine', 'team', 'review'],
};

export const AbsencesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('absence');
  const { employee, summary } = useHome().data;
  const { openSickness, reviewCount } = summary.absence ?? {};
  const scopes = SCOPES_BY_ROLE[employee.role];
  const scope = scopes.includes(route.params?.scope) ? route.params.scope : 'mine';
  const query = useAbsences(scope);
  const openAbsence = useCallback(
    ({ id, status }) => {
      const isDecidable = scope === 'team' && status === 'pending';
      navigation.navigate(isDecidable ? 'Approval' : 'Absence', { id });
    },
    [navigation, scope],
  );

  const footer = scope === 'mine' && (
    <>
      <AppButton
        variant={query.isLoadingError ? 'secondary' : 'primary'}
        label={t(openSickness ? 'sickness.return.title' : 'sickness.report.title')}
        onPress={() =>
          navigation.navigate(
            'SicknessForm',
            openSickness && { mode: 'return', sickness: openSickness },
          )
        }
      />
      <AppButton
        variant="secondary"
        label={t('request.open')}
        onPress={() => navigation.navigate('NewAbsence')}
      />
    </>
  );

  return (
    <PageLayout title={t('common:modules.sickness')} scroll={false} footer={footer}>
      {scopes.length > 1 && (
        <View style={styles.scopes}>
          <SegmentedControl
            options={scopes.map(value => ({
              value,
              label: t(`list.${value}.tab`),
              badgeCount: value === 'review' ? reviewCount : undefined,
            }))}
            value={scope}
            onChange={value => navigation.setParams({ scope: value })}
          />
        </View>
      )}
      <QueryContent query={query} skeleton={<ListSkeleton />} errorTitle={t('list.errorTitle')}>
        {() => <AbsenceList query={query} scope={scope} onOpen={openAbsence} />}
      </QueryContent>
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
