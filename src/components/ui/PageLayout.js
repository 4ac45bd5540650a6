// The frame of a screen: status bar, header, banner, body and pinned footer, above the keyboard.
import { useContext } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { PageBannerContext } from './PageBannerContext';
import { PageFooter } from './PageFooter';
import { PageScrollView } from './PageScrollView';
import { PageTitleBar } from './PageTitleBar';

/**
 * `leading` is back, close or none; `action` is `{ icon, label, onPress }`. Pass `scroll={false}`
 * when the body scrolls by itself. Without `title` and with `leading="none"` there is no header.
 */
export const PageLayout = ({
  title,
  leading = 'back',
  onBack,
  action,
  tabs,
  banner,
  footer,
  footerHint,
  background = 'background',
  scroll = true,
  children,
  ...scrollProps
}) => {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sharedBanner = useContext(PageBannerContext);
  const hasHeader = Boolean(title) || leading !== 'none';
  return (
    <KeyboardAvoidingArea style={{ backgroundColor: colors[background] }}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {hasHeader ? (
        <PageTitleBar title={title} leading={leading} onBack={onBack} action={action}>
          {tabs}
        </PageTitleBar>
      ) : (
        <View style={{ height: insets.top }} />
      )}
      {sharedBanner}
      {banner}
      <View style={styles.body}>
        {scroll ? <PageScrollView {...scrollProps}>{children}</PageScrollView> : children}
      </View>
      {Boolean(footer || footerHint) && <PageFooter hint={footerHint}>{footer}</PageFooter>}
    </KeyboardAvoidingArea>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
});
