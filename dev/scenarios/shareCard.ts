import type { CardSubject } from '../../src/navigation/routes';
import { BOUQUET_ID, MET_ID, seedChecklistFinds, seedScan } from '../sampleData';
import type { Scenario, ScenarioContext, ScenarioStart } from '../scenario';

function openCard(subject: CardSubject): ScenarioStart {
  return { routes: [{ name: 'ShareCard', params: { subject } }] };
}

async function openWorkCard(context: ScenarioContext): Promise<ScenarioStart> {
  const scanId = await seedScan(context, BOUQUET_ID);
  return openCard({ kind: 'work', recordId: BOUQUET_ID, scanId });
}

export const scenarios = {
  'card-work': openWorkCard,
  'card-museum': async (context) => {
    await seedChecklistFinds(context, 5);
    return openCard({ kind: 'museum', museumId: MET_ID });
  },
  'card-collection': async (context) => {
    await seedChecklistFinds(context, 14);
    return openCard({ kind: 'collection' });
  },
  'card-empty': async () => openCard({ kind: 'collection' }),
  'card-rendering': (context) => {
    context.services.cardSharing.writeCardFile = () => new Promise(() => undefined);
    return openWorkCard(context);
  },
  'card-failure': (context) => {
    context.services.cardSharing.writeCardFile = () => Promise.reject(new Error('Disk full'));
    return openWorkCard(context);
  },
  'card-share-failure': (context) => {
    context.services.cardSharing.shareCardFile = () => Promise.reject(new Error('No share sheet'));
    return openWorkCard(context);
  },
} satisfies Record<string, Scenario>;
