// A virtualised, paged list whose sections are cards. Put it in a PageLayout with scroll={false}.
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { Card } from './Card';
import { Footnote } from './Footnote';
import { GroupedListCell } from './GroupedListCell';
import { LoadMoreFooter } from './LoadMoreFooter';
import { SectionHeader } from './SectionHeader';
import { useRefreshControl } from './useRefreshControl';

const getItemId = item => item.id;

/**
 * `sections` is `[{ key, title?, trailing?, footnote?, dividerInset?, data }]`; empty sections are left out.
 * `renderItem` receives `{ item, index, section }`. `paging` is the result of `useInfiniteQuery`.
 * With `hasSeparateCards` each item is a card of its own.
 */
export const GroupedList = ({
  sections,
  renderItem,
  keyExtractor = getItemId,
  header,
  footer,
  empty,
  dividerInset = 'tile',
  hasSeparateCards = false,
  paging,
  onRefresh,
  ...listProps
}) => {
  const insets = useSafeAreaInsets();

  const loadNextPage = () => {
    if (paging?.hasNextPage && !paging.isFetchingNextPage && !paging.isFetchNextPageError) {
      paging.fetchNextPage();
    }
  };

  const renderCell = cell =>
    hasSeparateCards ? (
      <Card isPadded={false} style={cell.index > 0 && styles.separateCard}>
        {renderItem(cell)}
      </Card>
    ) : (
      <GroupedListCell
        isFirst={cell.index === 0}
        isLast={cell.index === cell.section.data.length - 1}
        dividerInset={cell.section.dividerInset ?? dividerInset}
      >
        {renderItem(cell)}
      </GroupedListCell>
    );

  return (
    <SectionList
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={keyExtractor}
      renderItem={renderCell}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <>
          {paging && <LoadMoreFooter paging={paging} />}
          {footer}
        </>
      }
      onEndReached={loadNextPage}
      refreshControl={useRefreshControl(onRefresh)}
      initialNumToRender={16}
      windowSize={11}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
      {...listProps}
    />
  );
};

const renderSectionHeader = ({ section }) =>
  section.title ? <SectionHeader title={section.title} trailing={section.trailing} /> : null;

const renderSectionFooter = ({ section }) => (
  <View style={styles.sectionFooter}>
    {Boolean(section.footnote) && <Footnote text={section.footnote} />}
  </View>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  sectionFooter: { paddingBottom: spacing.lg },
  separateCard: { marginTop: spacing.md },
});
