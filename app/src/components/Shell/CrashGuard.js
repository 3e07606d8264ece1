import { Component } from 'react';

import ErrorScreen from './ErrorScreen';

/** Keeps a fault in one screen from taking the app, and its state, with it. */
class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    const { navigation, children } = this.props;
    if (!this.state.hasCrashed) return children;
    const canGoBack = navigation.canGoBack();
    return (
      <ErrorScreen
        title="This screen ran into a problem"
        text="Your saved buses, searches and contributions are safe."
        actionLabel={canGoBack ? 'Go back' : 'Try again'}
        onAction={() => (canGoBack ? navigation.goBack() : this.setState({ hasCrashed: false }))}
      />
    );
  }
}

export default CrashGuard;
