// Replaces content that failed to render with an offer to restart it.
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme';
import { StateMessage } from '../ui';

const CrashMessage = ({ onRestart }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </View>
  );
};

/** Restarting calls `onRestart` and mounts the children again. `onError` receives each error. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  handleRestart = () => {
    this.props.onRestart?.();
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? (
      <CrashMessage onRestart={this.handleRestart} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
