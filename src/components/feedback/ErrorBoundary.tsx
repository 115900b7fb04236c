import { ThemeProvider } from '../../theme/ThemeProvider';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches render errors and offers to remount `children`. It must be inside `I18nextProvider`. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <ThemeProvider appearance="system">
          <CrashMessage onRestart={() => this.setState({ hasError: false })} />
        </ThemeProvider>
      );
    }
    return this.props.children;
  }
}

function CrashMessage({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.crash.restart'), onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
