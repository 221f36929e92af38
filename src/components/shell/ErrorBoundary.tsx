import { Component, type ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface ErrorBoundaryProps {
  /** Clears transient state that could throw again. */
  onReset(): void;
  children: ReactNode;
}

/** The stores live above this boundary, so a render error loses no canvas, saved or not. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        detail="Lintel couldn't show this screen. Your canvases are still here, with all their changes."
      >
        <Button label="Back to canvases" variant="primary" onPress={this.resetError} />
      </EmptyState>
    );
  }
}
