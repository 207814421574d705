import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useText } from '@/locales/use-text';

import { EmptyState } from './ui/empty-state';

function RecoveryScreen({ onReopen }: { onReopen: () => void }): ReactElement {
  const { title, message, action } = useText().common.crash;
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="error-outline"
        tone="error"
        title={title}
        message={message}
        action={{ label: action, onPress: onReopen }}
      />
    </View>
  );
}

/** Replaces its children with a recovery screen after a render error, and mounts them again on request. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) return <RecoveryScreen onReopen={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
