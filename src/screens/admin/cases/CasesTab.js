// The whistle-blower cases of which this HR admin is a recipient, by status.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/common';
import { GroupedList, ListEmptyState, SegmentedControl, useIsNarrow } from '../../../components/ui';
import { CaseRow } from '../../../components/whistle/CaseRow';
import { ConfidentialScreen } from '../../../components/whistle/ConfidentialScreen';
import { useCases } from '../../../hooks/useCases';
import { CASE_STATUSES } from '../../../rules/whistle';
import { spacing } from '../../../theme';

export const CasesTab = () => {
  const { t } = useTranslation('whistle');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [status, setStatus] = useState(CASE_STATUSES[0]);
  const query = useCases(status);
  const { counts, today } = query.firstPage ?? {};

  const options = CASE_STATUSES.map(value => ({
    value,
    label: t(`cases.tabs.${value}`),
    count: isNarrow ? undefined : counts?.[value],
  }));
  const empty = (
    <ListEmptyState
      icon="shield-lock-outline"
      badgeIcon="check"
      title={t(`cases.empty.${status}`)}
      message={t('cases.hint')}
      action={{
        label: t('cases.refresh'),
        icon: 'refresh',
        loading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );

  return (
    <ConfidentialScreen>
      <View style={styles.filter}>
        <SegmentedControl options={options} value={status} onChange={setStatus} />
      </View>
      <QueryContent
        query={query}
        errorTitle={t('cases.errorTitle')}
        isEmpty={query.items.length === 0}
        empty={empty}
      >
        {() => (
          <GroupedList
            sections={[{ key: status, data: query.items, footnote: t('cases.hint') }]}
            renderItem={({ item }) => (
              <CaseRow
                item={item}
                today={today}
                onPress={() => navigation.navigate('Case', { id: item.id })}
              />
            )}
            paging={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </ConfidentialScreen>
  );
};

const styles = StyleSheet.create({
  filter: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
