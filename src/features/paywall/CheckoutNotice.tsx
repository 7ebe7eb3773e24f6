import { useLingui } from '@lingui/react/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Notice, SaveErrorNotice } from '../../ui/Notice';
import type { CheckoutStatus } from './useCheckout';

export function StoreUnreachableNotice(): ReactElement {
  const { t } = useLingui();
  return (
    <Notice
      tone="danger"
      title={t({ message: "Couldn't reach the store", comment: 'The App Store or Google Play' })}
      message={t`Check your connection and try again.`}
    />
  );
}

export function hasCheckoutNotice(status: CheckoutStatus): boolean {
  return ['pending', 'empty', 'purchaseFailed', 'restoreFailed', 'saveFailed'].includes(status);
}

/** Explains a purchase or restore that ended without a subscription. */
export function CheckoutNotice({ status }: { status: CheckoutStatus }): ReactElement | null {
  const { t } = useLingui();
  switch (status) {
    case 'pending':
      return (
        <Notice
          tone="success"
          glyph={Hourglass}
          title={t`Waiting for approval`}
          message={t`Premium starts as soon as the payment is confirmed.`}
        />
      );
    case 'empty':
      return (
        <Notice
          tone="danger"
          title={t`Nothing to restore`}
          message={t`This store account has no active subscription.`}
        />
      );
    case 'purchaseFailed':
      return (
        <Notice
          tone="danger"
          title={t`The purchase didn't go through`}
          message={t`Check your connection and try again.`}
        />
      );
    case 'restoreFailed':
      return <StoreUnreachableNotice />;
    case 'saveFailed':
      return <SaveErrorNotice />;
    default:
      return null;
  }
}
