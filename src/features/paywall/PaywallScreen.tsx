import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Plan } from '../../domain/entitlement';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useEntitlement } from '../../store/billing';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { Benefits } from './Benefits';
import { CheckoutNotice, hasCheckoutNotice, StoreUnreachableNotice } from './CheckoutNotice';
import { GalleryWall } from './GalleryWall';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker, useOfferFormatter } from './PlanPicker';
import { PremiumConfirmation } from './PremiumConfirmation';
import { useCheckout } from './useCheckout';

/** In a shorter window the illustration would push the plans out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 760;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useLingui();
  const { purchases } = useServices();
  const { premium } = useEntitlement();
  const isLargeText = useIsLargeText();
  const isShortWindow = useWindowDimensions().height < MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const formatOffer = useOfferFormatter();
  const { status, purchasePlan, restorePurchases } = useCheckout();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  // Prices follow the storefront, so they are loaded each time the screen opens.
  const offersQuery = useQuery({
    queryKey: ['planOffers'],
    queryFn: () => purchases.listOffers(),
    gcTime: 0,
  });
  const shouldResumeAction = premium && status === 'purchased' && route.params.action !== undefined;

  useEffect(() => {
    if (shouldResumeAction && navigation.isFocused()) navigation.goBack();
  }, [navigation, shouldResumeAction]);

  if (premium) {
    return <PremiumConfirmation isRestored={status === 'restored' || status === 'restoring'} />;
  }

  const offers = offersQuery.data ?? [];
  const offer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  const priceText = offer && formatOffer(offer);
  const isBusy = status === 'purchasing' || status === 'restoring';
  const isUnreachable = offersQuery.isError && !offersQuery.isFetching;

  const actions = (
    <View style={styles.actions}>
      {isUnreachable && status !== 'restoreFailed' && <StoreUnreachableNotice />}
      <CheckoutNotice status={status} />
      {isUnreachable && <Button label={t`Try again`} onPress={() => void offersQuery.refetch()} />}
      {offer && (
        <>
          <Button
            label={t`Subscribe`}
            isBusy={status === 'purchasing'}
            isDisabled={isBusy}
            onPress={() => purchasePlan(offer.plan)}
            testID="paywall-subscribe"
          />
          <Text variant="caption" color="textSecondary" isCentered>
            {t({
              message: `${priceText}. Renews until you cancel.`,
              comment: 'priceText is a price with its period, such as "$29.99 a year"',
            })}
          </Text>
        </>
      )}
      <PaywallLinks
        isBusy={isBusy}
        isRestoring={status === 'restoring'}
        onRestore={restorePurchases}
      />
    </View>
  );
  const areActionsPinned = !isLargeText && !isShortWindow;
  // A pinned notice takes the space of the benefits, so that the plans stay in view.
  const isNoticePinned = areActionsPinned && hasCheckoutNotice(status);

  return (
    <Screen
      header={<Header kind="close" title={t`Premium`} />}
      footer={areActionsPinned && actions}
    >
      <View style={styles.pitch}>
        {areActionsPinned && <GalleryWall />}
        <View style={styles.titles}>
          <Text role="heading" variant="title" isCentered>
            {t`Keep exploring`}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {t`The map and your collection stay free.`}
          </Text>
        </View>
        {!isNoticePinned && <Benefits />}
      </View>
      {offer && (
        <PlanPicker
          offers={offers}
          selectedPlan={offer.plan}
          isDisabled={isBusy}
          onSelect={setSelectedPlan}
        />
      )}
      {!offer && !isUnreachable && <Loading label={t`Loading prices…`} />}
      {!areActionsPinned && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  titles: { gap: spacing.xs },
  actions: { gap: spacing.sm },
});
