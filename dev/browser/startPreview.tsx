import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import { runScenario } from '../scenario';
import { createPreviewServices, createScenarioServices } from './browserServices';
import { browserWindow, urlParameters } from './displaySettings';
import { getScenario, ScenarioIndex } from './ScenarioIndex';

async function createRootElement(): Promise<ReactElement> {
  if (urlParameters.has('scenarios')) return <ScenarioIndex />;
  const scenarioName = urlParameters.get('scenario');
  if (scenarioName === null) return <App services={createPreviewServices()} />;
  const services = createScenarioServices();
  const initialState = await runScenario(getScenario(scenarioName), services);
  // Browser tests change the stand-ins through this global.
  Object.assign(globalThis, { services });
  return <App services={services} initialState={initialState} />;
}

export async function startPreview(): Promise<void> {
  const rootElement = await createRootElement();
  // react-native-web resolves start and end styles from the nearest `dir` prop.
  const directionProps = { dir: browserWindow.layoutDirection };
  registerRootComponent(() => (
    <View role="main" style={styles.root} {...directionProps}>
      {rootElement}
    </View>
  ));
}

const styles = StyleSheet.create({ root: { flex: 1 } });
