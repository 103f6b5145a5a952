import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { commonStrings } from '../../constants/i18n/common';
import { sizes } from '../../constants/theme';
import { useStrings } from '../../hooks/use-strings';
import { createStylesHook } from '../../hooks/use-theme';
import { EmptyState } from '../ui/EmptyState';

function CrashView({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  const { crash, retry } = useStrings(commonStrings);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icons={['construction', 'refresh', 'lock']}
        tone="orange"
        title={crash.title}
        text={crash.text}
        action={{ label: retry, icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onRetry={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: sizes.gutter },
}));
