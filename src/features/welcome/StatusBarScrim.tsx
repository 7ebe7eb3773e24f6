import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../ui/tokens';
import { TopScrim } from '../../ui/TopScrim';

export function StatusBarScrim(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <StatusBar barStyle="light-content" />
      <TopScrim height={insets.top + spacing.xxl} />
    </>
  );
}
