import { Component, type ReactNode } from 'react';

import { logError } from '../../logging/log';

interface ErrorBoundaryProps {
  /** `retry` renders `children` again. */
  renderFallback(retry: () => void): ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    logError('Showing a screen failed', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
