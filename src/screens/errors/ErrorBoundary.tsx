import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { DatabaseReadError } from '../../database/store';
import { RenderErrorScreen } from './RenderErrorScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onDatabaseError(): void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    if (error instanceof DatabaseReadError) {
      this.props.onDatabaseError();
    }
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <RenderErrorScreen onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
