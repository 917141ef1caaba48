import { Component, type ReactNode } from "react";
import { FatalError } from "./fatal-error";

interface Props {
  children: ReactNode;
  onError: (error: unknown) => void;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (this.state.hasError) return <FatalError onRetry={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
