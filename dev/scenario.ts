import type { InitialState } from '@react-navigation/native';

import type { RootStackParamList, TabParamList } from '../src/navigation/routes';
import { openPack, type Pack } from '../src/pack/openPack';
import type { Services } from '../src/services/services';
import type { AppStore } from '../src/store/appStore';
import { openStore } from '../src/store/openStore';
import { updateProfile } from '../src/store/profile';
import type { FakeServices } from './fakes/fakeServices';

export type ScenarioServices = Omit<Services, keyof FakeServices> & FakeServices;

export interface ScenarioContext {
  services: ScenarioServices;
  /** Writes to the storage that the app opens afterwards. The profile is already onboarded. */
  store: AppStore;
  pack: Pack;
}

type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

export interface ScenarioStart {
  /** Defaults to the collector type's opening tab. */
  tab?: keyof TabParamList;
  /** Pushed over the tabs, in order. */
  routes?: StackRoute[];
}

/** Puts the stand-ins and the stored data into one state, for tests, screenshots and the preview. */
export type Scenario = (context: ScenarioContext) => Promise<ScenarioStart | void>;

/** Runs `scenario` and returns the navigation state in which the app must open. */
export async function runScenario(
  scenario: Scenario,
  services: ScenarioServices,
): Promise<InitialState | undefined> {
  const store = await openStore(services.userStorage);
  await updateProfile(store, { onboarded: true });
  const pack = await openPack(services.pack, services.recognition);
  const start = await scenario({ services, store, pack });
  if (!start) return undefined;
  const tabs = { name: 'Tabs', params: start.tab && { screen: start.tab } };
  return { routes: [tabs, ...(start.routes ?? [])] };
}
