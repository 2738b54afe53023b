import { messageOf } from '@planner/shared';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { Screen } from './Screen';
import { Empty } from './States';

export function Trouble({ message, onRetry }: { message: string; onRetry(): unknown }) {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <Empty picture="🩹" title="Something went wrong" text={message} />
    </Screen>
  );
}

/** Keeps an unexpected error from leaving a blank screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, { message: string | null }> {
  override state = { message: null };

  static getDerivedStateFromError = (error: unknown) => ({ message: messageOf(error) });

  override render() {
    const { message } = this.state;
    return message === null ? (
      this.props.children
    ) : (
      <Trouble message={message} onRetry={() => this.setState({ message: null })} />
    );
  }
}
