import { useLingui } from '@lingui/react/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Plan } from '../../domain/entitlement';
import type { PlanOffer } from '../../services/purchases';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createTint } from '../../ui/themes';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { PLAN_NAMES } from './planNames';
import { getYearlySavingsFraction } from './savings';

export function useOfferFormatter(): (offer: PlanOffer) => string {
  const { t } = useLingui();
  return ({ plan, displayPrice: price }) =>
    plan === 'weekly' ? t`${price} a week` : t`${price} a year`;
}

interface PlanPickerProps {
  offers: PlanOffer[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect(plan: Plan): void;
}

export function PlanPicker({
  offers,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const formatOffer = useOfferFormatter();
  const savingsFraction = getYearlySavingsFraction(offers);
  const percent = savingsFraction && i18n.number(savingsFraction, { style: 'percent' });
  const savingsText = percent && t({ message: `Save ${percent}`, comment: 'Price discount' });

  return (
    <View role="radiogroup" style={styles.list}>
      {offers.map((offer) => {
        const isSelected = offer.plan === selectedPlan;
        const name = t(PLAN_NAMES[offer.plan]);
        const badgeText = offer.plan === 'yearly' ? savingsText : null;
        return (
          <Touchable
            key={offer.plan}
            role="radio"
            aria-checked={isSelected}
            label={[name, formatOffer(offer), badgeText].filter(Boolean).join(', ')}
            disabled={isDisabled}
            onPress={() => onSelect(offer.plan)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <Icon
              glyph={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
            <View style={styles.content}>
              <View style={styles.texts}>
                <Text variant="caption" color="textSecondary">
                  {name}
                </Text>
                <Text variant="bodyStrong">{formatOffer(offer)}</Text>
              </View>
              {badgeText ? (
                <View style={styles.badge}>
                  <Text variant="captionStrong" color="success">
                    {badgeText}
                  </Text>
                </View>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 1,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: createTint(colors.success),
  },
}));
