// A full-screen modal for choosing from a long list: a search box above `children`, the list.
import { Modal, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { PageLayout, PrivacyCover, SearchInput, ToastHost, useReducedMotion } from '../ui';

export const SearchModal = ({ title, searchLabel, onSearch, onDismiss, children }) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    animationType={useReducedMotion() ? 'none' : 'slide'}
    onRequestClose={onDismiss}
  >
    <PageLayout title={title} leading="close" onBack={onDismiss} scroll={false}>
      <View style={styles.search}>
        <SearchInput label={searchLabel} onSearch={onSearch} />
      </View>
      {children}
    </PageLayout>
    <ToastHost isNested />
    <PrivacyCover />
  </Modal>
);

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
