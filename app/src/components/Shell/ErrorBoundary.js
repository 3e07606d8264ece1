import { Component } from 'react';

import { t } from '@/data/translate';

import ErrorScreen from './ErrorScreen';

/** Keeps a fault in one screen from taking the app, and its state, with it. */
class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    const { navigation, children } = this.props;
    if (!this.state.hasCrashed) return children;
    const canGoBack = navigation.canGoBack();
    return (
      <ErrorScreen
        title={t('shell.crashed')}
        text={t('shell.dataIsSafe')}
        actionLabel={canGoBack ? t('shell.goBack') : t('common.tryAgain')}
        onAction={() => (canGoBack ? navigation.goBack() : this.setState({ hasCrashed: false }))}
      />
    );
  }
}

export default ErrorBoundary;
