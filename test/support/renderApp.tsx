import { Skia } from '@shopify/react-native-skia';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeCardSharing } from '../../dev/fakes/fakeCardSharing';
import { FakeWindow } from '../../dev/fakes/fakeDevice';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { runScenario, type Scenario } from '../../dev/scenario';
import { App } from '../../src/App';
import { openStore } from '../../src/store/openStore';
import { createNodeModelRunner } from '../../tools/runtime/nodeModelRunner';
import { createNodeTextRecognition } from '../../tools/runtime/nodeTextRecognition';
import { createTestPackService } from './testPackService';

const modelRunner = createNodeModelRunner();

export function createTestServices() {
  return {
    ...createFakeServices(),
    window: new FakeWindow(),
    recognition: { skia: Skia, modelRunner },
    pack: createTestPackService(),
    textRecognition: createNodeTextRecognition(),
    cardSharing: createFakeCardSharing(),
  };
}

/**
 * Renders the real navigator, matcher and sample pack over stand-in devices. Without `scenario`,
 * the app opens what `services` has stored: by default, a fresh install.
 */
export async function renderApp(scenario?: Scenario, services = createTestServices()) {
  const initialState = scenario && (await runScenario(scenario, services));
  services.window.isSplashScreenVisible = true;
  // The app runs on real timers and promises, so its updates happen outside `act` by design.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={services} initialState={initialState} />);
  await waitFor(() => expect(services.window.isSplashScreenVisible).toBe(false));
  return {
    services,
    /** Opens a second store over the same storage, to assert on what was persisted. */
    readStore: () => openStore(services.userStorage),
  };
}

export async function pressButton(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
