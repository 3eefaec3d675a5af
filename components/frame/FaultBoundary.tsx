import { Component, type ReactElement, type ReactNode } from 'react';

import { translate } from '@/lib/i18n/text';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

class FaultBoundary extends Component<{ tab?: boolean; children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen tab={this.props.tab} title={translate('common.appName')}>
        <EmptyState
          icon="construct-outline"
          title={translate('common.fault.title')}
          hint={translate('common.fault.hint')}
          action={{ label: translate('common.tryAgain'), onPress: () => this.setState({ failed: false }) }}
        />
      </Screen>
    );
  }
}

/** Wraps each screen of a navigator, so that an error in one leaves the others usable. */
export const containFaults = ({ children }: { children: ReactNode }): ReactElement => (
  <FaultBoundary>{children}</FaultBoundary>
);

export const containTabFaults = ({ children }: { children: ReactNode }): ReactElement => (
  <FaultBoundary tab>{children}</FaultBoundary>
);
