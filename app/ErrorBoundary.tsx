import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button label="Back to my classes" onPress={() => this.setState({ hasError: false })} />
      </FailureScreen>
    );
  }
}
