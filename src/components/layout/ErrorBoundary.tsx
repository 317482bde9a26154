import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { LoadError } from '../common/LoadError';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Replaces `children` after a render error, and remounts them on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <LoadError
          title={i18n.t('common.renderError.title')}
          message={i18n.t('common.renderError.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
