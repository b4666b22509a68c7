import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { BlockingScreen } from './BlockingScreen';

type State = { hasError: boolean };

/** Shows a way to restart the screens after a rendering error. The session and basket are kept. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BlockingScreen
        icon="alert-circle-outline"
        palette="pink"
        title={i18n.t('shell:crash.title')}
        message={i18n.t('shell:crash.message')}
        action={{
          label: i18n.t('actions.retry'),
          icon: 'refresh',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
