import { PhotoError } from '../../src/recognition/photoError';
import { consumeFreeUse } from '../../src/store/billing';
import { BOUQUET_ID, MET_LOCATION, renderRecordScene } from '../sampleData';
import type { Scenario, ScenarioContext } from '../scenario';

async function prepareBouquetScene({ services, pack }: ScenarioContext): Promise<void> {
  services.location.fix = MET_LOCATION;
  services.camera.setScene('painting', await renderRecordScene(pack, BOUQUET_ID));
}

export const scenarios = {
  'scanner-ready': prepareBouquetScene,

  async 'scanner-free-scan-used'(context) {
    await prepareBouquetScene(context);
    await consumeFreeUse(context.store, 'scan');
  },

  async 'scanner-premium'(context) {
    await prepareBouquetScene(context);
    context.services.location.fix = null;
    context.services.purchases.grantSubscription();
  },

  async 'scanner-matching'(context) {
    await prepareBouquetScene(context);
    context.services.recognition = {
      ...context.services.recognition,
      modelRunner: { runModel: () => new Promise(() => undefined) },
    };
  },

  async 'scanner-permission-denied'({ services }) {
    services.camera.permission = 'blocked';
  },

  async 'scanner-unreadable-photo'(context) {
    await prepareBouquetScene(context);
    context.services.photoLibrary.selection = new PhotoError('undecodable', 'truncated JPEG');
  },
} satisfies Record<string, Scenario>;
