import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Award from 'lucide-react-native/icons/award';
import Medal from 'lucide-react-native/icons/medal';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tier } from '../domain/types';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import type { ColorName } from './themes';
import { spacing } from './tokens';

export const TIER_NAMES: Record<Tier, MessageDescriptor> = {
  bronze: msg({ message: 'Bronze', comment: 'Award tier' }),
  silver: msg({ message: 'Silver', comment: 'Award tier' }),
  gold: msg({ message: 'Gold', comment: 'Award tier' }),
};

export const TIER_COLORS: Record<Tier, ColorName> = {
  bronze: 'tierBronze',
  silver: 'tierSilver',
  gold: 'tierGold',
};

export const TIER_GLYPHS: Record<Tier, Glyph> = { bronze: Award, silver: Medal, gold: Trophy };

interface TierBadgeProps {
  tier: Tier;
  isSmall?: boolean;
}

export function TierBadge({ tier, isSmall }: TierBadgeProps): ReactElement {
  const { t } = useLingui();
  return (
    <View style={styles.badge}>
      <Icon glyph={TIER_GLYPHS[tier]} color={TIER_COLORS[tier]} size={isSmall ? 15 : 19} />
      <Text
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={TIER_COLORS[tier]}
        style={styles.name}
      >
        {t(TIER_NAMES[tier])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
