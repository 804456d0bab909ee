import { words } from '@meetup-eta/wording';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Screen } from './ui/screen';
import { ErrorState } from './ui/states';

/** Stands in for a screen that could not be drawn or fetched. The client carries on beneath it. */
export class LastResort extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <BrokenScreen onRetry={() => this.setState({ failed: false })} />;
  }
}

export function BrokenScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  // A browser remembers a failed import until the page is loaded again.
  const retry = Platform.OS === 'web' ? () => location.reload() : onRetry;
  return (
    <Screen>
      <ErrorState heading={1} {...words.common.broken} onRetry={retry} />
    </Screen>
  );
}
