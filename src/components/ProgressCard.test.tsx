import { screen } from '@testing-library/react-native';

import { BOUQUET_ID, MET_ID, seedScan } from '../../dev/sampleData';
import { pressButton, renderApp } from '../../test/support/renderApp';

async function confirmHighlightOverChecklist() {
  const { services } = await renderApp(async (context) => {
    const scanId = await seedScan(context, BOUQUET_ID, MET_ID, { outcome: 'likely' });
    return {
      routes: [
        { name: 'Checklist', params: { museumId: MET_ID } },
        { name: 'Result', params: { scanId } },
      ],
    };
  });
  await screen.findByText('0 of 20 highlights', { includeHiddenElements: true });
  await pressButton('Confirm');
  await screen.findAllByText('1 of 20 highlights', { includeHiddenElements: true });
  services.haptics.playedEffects.length = 0;
  return services;
}

it('advances the ring when its screen is visible again', async () => {
  await confirmHighlightOverChecklist();
  await pressButton('Close');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 5 });
});

it('plays one haptic effect as the ring advances', async () => {
  const { haptics } = await confirmHighlightOverChecklist();
  await pressButton('Close');
  expect(haptics.playedEffects).toEqual(['impact']);
});
