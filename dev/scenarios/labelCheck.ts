import { BOUQUET_ID, requireRecord, seedScan } from '../sampleData';
import type { Scenario, ScenarioContext } from '../scenario';
import { renderLabelScene, type LabelSceneName } from '../scenes/labelScenes';

/** Opens the label check of a Verified scan, with the camera facing `sceneName`. */
export function createLabelScenario(
  sceneName: LabelSceneName,
  configure?: (context: ScenarioContext) => void,
): Scenario {
  return async (context) => {
    const { services, pack } = context;
    const scanId = await seedScan(context, BOUQUET_ID);
    const record = await requireRecord(pack, BOUQUET_ID);
    services.camera.setScene('label', await renderLabelScene(services, record, sceneName));
    configure?.(context);
    return {
      routes: [
        { name: 'Result', params: { scanId } },
        { name: 'LabelCheck', params: { scanId } },
      ],
    };
  };
}

export const scenarios: Record<string, Scenario> = {
  'label-correct': createLabelScenario('correct'),
  'label-every-status': createLabelScenario('everyStatus'),
  'label-other-work': createLabelScenario('otherWork'),
  'label-unreadable': createLabelScenario('outOfFocus'),
  'label-reading': createLabelScenario('correct', ({ services }) => {
    services.textRecognition.recognizeText = () => new Promise(() => undefined);
  }),
  'label-save-failed': createLabelScenario('correct', ({ services }) => {
    services.camera.capturePhoto = async (photo) => {
      services.userStorage.isDiskFull = true;
      return photo;
    };
  }),
  'label-recognition-failed': createLabelScenario('correct', ({ services }) => {
    services.textRecognition.recognizeText = () => Promise.reject(new Error('Simulated failure'));
  }),
};
