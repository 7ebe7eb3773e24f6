import { useLocale } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './themes';
import { useTheme } from './useTheme';

export type Glyph = LucideIcon;

const MIRRORED_GLYPHS: readonly Glyph[] = [ChevronLeft, ChevronRight];

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** A decorative icon; the adjacent text or the enclosing control carries the label. */
export function Icon({
  glyph: GlyphComponent,
  color = 'text',
  size = 22,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useLocale().direction === 'rtl' && MIRRORED_GLYPHS.includes(GlyphComponent);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <GlyphComponent color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
