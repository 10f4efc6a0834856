import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailurePanel } from '@/components/ui/FailurePanel';
import { space } from '@/theme';

interface Props {
  children: ReactNode;
}

interface State {
  error: Error | null;
}

/** Catches a screen that fails to draw. Retry starts the screens afresh, with the store intact. */
export class CrashGuard extends Component<Props, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <View style={styles.centre}>
        <FailurePanel
          error={error}
          onRetry={() => this.setState({ error: null })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center', padding: space.lg },
});
