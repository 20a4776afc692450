import { Component } from 'react';
import type { ReactNode } from 'react';
import { describeError } from '@/utils/errors';
import { FaultNotice } from './FaultNotice';

interface Props {
  children: ReactNode;
  onError: (error: unknown) => void;
}

export class ErrorBoundary extends Component<Props, { message: string | null }> {
  override state = { message: null };

  static getDerivedStateFromError(error: unknown): { message: string } {
    return { message: describeError(error) };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { message } = this.state;
    if (message === null) return this.props.children;
    return (
      <FaultNotice
        title="Something went wrong"
        message={`${message}\n\nYour saved targets and gear are safe.`}
        onRetry={() => this.setState({ message: null })}
      />
    );
  }
}
