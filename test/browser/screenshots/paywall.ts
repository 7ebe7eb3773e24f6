import type { Page } from 'playwright-core';

import type { Screenshot } from '../screenshot';

const pressSubscribe = (page: Page) => page.getByTestId('paywall-subscribe').click();
const pressRestore = (page: Page) => page.getByTestId('paywall-restore').click();

export const screenshots: Screenshot[] = [
  { name: 'paywall-loading' },
  { name: 'paywall-plans', isMain: true },
  { name: 'paywall-purchasing', interact: pressSubscribe },
  { name: 'paywall-pending', isMain: true, interact: pressSubscribe },
  { name: 'paywall-purchase-failed', interact: pressSubscribe },
  { name: 'paywall-restored', interact: pressRestore },
  { name: 'paywall-nothing-to-restore', interact: pressRestore },
  { name: 'paywall-store-unreachable' },
  { name: 'paywall-subscription-row' },
];
