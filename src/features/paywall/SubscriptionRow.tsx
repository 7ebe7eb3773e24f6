import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import type { Plan } from '../../domain/entitlement';
import { useServices } from '../../services/services';
import { useEntitlement } from '../../store/billing';
import { ListRow } from '../../ui/ListRow';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { PLAN_NAMES } from './planNames';

/** The Settings row that opens the Paywall, or the store's management page for a subscriber. */
export function SubscriptionRow(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { purchases } = useServices();
  const { plan, expiresAt, isExpiryEstimated, willRenew } = useEntitlement();
  const openManagement = useMutation({
    mutationFn: (managedPlan: Plan) => purchases.openSubscriptionManagement(managedPlan),
  });
  const errorText = openManagement.isError
    ? t({ message: "Couldn't reach the store", comment: 'The App Store or Google Play' })
    : null;
  useAnnouncement(errorText);

  if (plan === 'none') {
    return (
      <ListRow
        glyph={Sparkles}
        title={t`Get Premium`}
        subtitle={t`Unlimited scans, even offline`}
        onPress={() => navigation.navigate('Paywall', {})}
      />
    );
  }

  const details = [t(PLAN_NAMES[plan])];
  if (expiresAt !== null && !isExpiryEstimated) {
    const date = i18n.date(new Date(expiresAt), {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    details.push(willRenew ? t`Renews ${date}` : t`Ends ${date}`);
  }
  return (
    <ListRow
      glyph={Sparkles}
      title={t`Manage subscription`}
      subtitle={errorText ?? details.join(' · ')}
      color={errorText ? 'danger' : undefined}
      onPress={() => openManagement.mutate(plan)}
    />
  );
}
