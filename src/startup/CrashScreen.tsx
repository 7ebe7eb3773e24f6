import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '../services/services';
import { StoreError } from '../store/storeErrors';
import { Button } from '../ui/Button';
import { createThemedStyles } from '../ui/createThemedStyles';
import { EmptyState } from '../ui/EmptyState';
import { spacing } from '../ui/tokens';

function useErrorMessage(error: unknown): string {
  const { t } = useLingui();
  switch (error instanceof StoreError ? error.code : null) {
    case 'newerVersion':
      return t`Your collection was saved by a newer version of the app. Update the app to open it.`;
    case 'unreadable':
      return t`Your collection couldn't be read. Nothing has been changed or deleted.`;
    case 'writeFailed':
      return t`Your phone may be out of space. Free some and try again.`;
    default:
      return t`Your collection is safe. If this keeps happening, check that your phone has free space.`;
  }
}

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const appWindow = useServices().window;
  const message = useErrorMessage(error);
  useEffect(() => appWindow.hideSplashScreen(), [appWindow]);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState glyph={TriangleAlert} title={t`Something went wrong`} message={message}>
          <Button label={t`Try again`} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.margin },
}));
