import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { redactError } from '../../utils/settings/diagnostics/redactError';
import { Button } from '../form/Button';
import { MessageScreen } from '../layout/MessageScreen';

interface ErrorBoundaryProps {
  /** Renders nothing after an error, because the providers that the recovery screen needs are among `children`. */
  isFatal?: boolean;
  onError(error: unknown): void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Shows a recovery screen after a render error. Retrying mounts `children` afresh. */
export class ErrorBoundary extends Component<PropsWithChildren<ErrorBoundaryProps>, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    // React Native logs the error before `componentDidCatch` runs.
    if (!__DEV__) redactError(error);
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    if (this.props.isFatal) return null;
    return (
      <MessageScreen
        icon="circle-alert"
        title="Something went wrong"
        message="Firn could not show this screen. Everything you saved is still in your journal."
      >
        <Button label="Back to Today" onPress={() => this.setState({ hasError: false })} />
      </MessageScreen>
    );
  }
}
