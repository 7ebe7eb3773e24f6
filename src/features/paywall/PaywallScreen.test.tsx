import { act, screen, waitFor } from '@testing-library/react-native';

import { scenarios } from '../../../dev/scenarios/paywall';
import { scenarios as scannerScenarios } from '../../../dev/scenarios/scanner';
import { pressButton, renderApp } from '../../../test/support/renderApp';

describe('the gated action', () => {
  async function openPaywallFromShutter() {
    const app = await renderApp(scannerScenarios['scanner-free-scan-used']);
    await pressButton('Take photo');
    return app;
  }

  it('continues after a purchase', async () => {
    await openPaywallFromShutter();
    await pressButton('Subscribe');
    expect(await screen.findByText('Verified Match')).toBeOnTheScreen();
  });

  it('continues after a restore', async () => {
    const { services } = await openPaywallFromShutter();
    services.purchases.restorablePlan = 'yearly';
    await pressButton('Restore purchases');
    await screen.findByText('Premium restored');
    await pressButton('Continue');
    expect(await screen.findByText('Verified Match')).toBeOnTheScreen();
  });

  it('stays gated after the Paywall is closed', async () => {
    const { services } = await openPaywallFromShutter();
    await pressButton('Close');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Subscribe' });
    expect(services.camera.captureCount).toBe(0);
  });
});

describe('a purchase', () => {
  it('requests the selected plan', async () => {
    const { services } = await renderApp(scenarios['paywall-plans']);
    await pressButton('Weekly, $3.99 a week', 'radio');
    await pressButton('Subscribe');
    await screen.findByRole('button', { name: 'Take photo' });
    expect(services.purchases.requestedPlans).toEqual(['weekly']);
  });

  it('disables Subscribe while the store sheet is open', async () => {
    await renderApp(scenarios['paywall-purchasing']);
    await pressButton('Subscribe');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled());
  });

  it('can be repeated after the user cancels it', async () => {
    const { services } = await renderApp(scenarios['paywall-plans']);
    services.purchases.purchaseOutcome = 'cancelled';
    await pressButton('Subscribe');
    await pressButton('Subscribe');
    expect(services.purchases.requestedPlans).toEqual(['yearly', 'yearly']);
  });

  it('unlocks Premium when a pending payment is approved', async () => {
    const { services } = await renderApp(scenarios['paywall-pending']);
    await pressButton('Subscribe');
    await screen.findByText('Waiting for approval');
    await act(async () => services.purchases.grantSubscription());
    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  it('shows a failure', async () => {
    await renderApp(scenarios['paywall-purchase-failed']);
    await pressButton('Subscribe');
    expect(await screen.findByText("The purchase didn't go through")).toBeOnTheScreen();
  });

  it('shows a failed save', async () => {
    const { services } = await renderApp(scenarios['paywall-plans']);
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    services.userStorage.writeRows = () => Promise.reject(new Error('disk full'));
    await pressButton('Subscribe');
    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
    warnSpy.mockRestore();
  });
});

it('says when there is nothing to restore', async () => {
  await renderApp(scenarios['paywall-nothing-to-restore']);
  await pressButton('Restore purchases');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('loads the plans once an unreachable store is back', async () => {
  const { services } = await renderApp(scenarios['paywall-store-unreachable']);
  await screen.findByText("Couldn't reach the store");
  services.purchases.connection = 'online';
  await pressButton('Try again');
  expect(await screen.findByText('$29.99 a year')).toBeOnTheScreen();
});

it('opens the terms', async () => {
  const { services } = await renderApp(scenarios['paywall-plans']);
  await pressButton('Terms', 'link');
  await waitFor(() => expect(services.links.openedUrls).toEqual(['https://example.com/terms']));
});

describe('the subscription row', () => {
  it("opens the store's management page for a subscriber", async () => {
    const { services } = await renderApp(scenarios['paywall-subscription-row']);
    await pressButton(/^Manage subscription, Yearly · Renews /);
    await waitFor(() => expect(services.purchases.managedPlans).toEqual(['yearly']));
  });

  it('leads other users to a purchase', async () => {
    await renderApp(async () => ({ routes: [{ name: 'Settings' }] }));
    await pressButton(/^Get Premium/);
    await pressButton('Subscribe');
    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });
});
