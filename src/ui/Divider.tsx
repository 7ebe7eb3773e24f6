import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './useTheme';

export function Divider(): ReactElement {
  return (
    <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().colors.border }} />
  );
}
