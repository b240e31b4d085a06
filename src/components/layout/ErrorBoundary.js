import { Component } from 'react';
import { t } from '../../locales/i18n.js';
import EmptyState from './EmptyState.js';

class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.crashes.report('screen_failed', error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{ label: t('common.tryAgain'), onPress: () => this.setState({ hasFailed: false }) }}
      />
    );
  }
}

export default ErrorBoundary;
