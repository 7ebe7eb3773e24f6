import type { AuctionSale } from '../../src/domain/catalogue';
import { saveAnswer, saveDraft, saveEstimate, setAiConsent } from '../../src/store/aiAnswers';
import { consumeFreeUse } from '../../src/store/billing';
import { CANNED_ANSWER, CANNED_ESTIMATE } from '../fakes/cannedAiReplies';
import { BOUQUET_ID, seedScan } from '../sampleData';
import type { Scenario, ScenarioContext, ScenarioStart } from '../scenario';

const DRAFT = 'Why is the background so dark?';
const LONG_TITLE_RECORD_ID = 'met-438815';

/** Fictitious, because the sample pack has no sale. They cover each date and currency form. */
const EXAMPLE_SALES: AuctionSale[] = [
  { amount: 1_250_000, currency: 'USD', saleDate: '1981-05-19', sourceUrl: 'https://example.com/' },
  { amount: 90.3, currency: 'GBP', saleDate: '1912-06', sourceUrl: null },
  { amount: 9000, currency: 'FRF', saleDate: '1897', sourceUrl: null },
].map((sale) => ({ ...sale, recordId: BOUQUET_ID, sourceName: 'Example provenance record' }));

function addExampleSales({ services }: ScenarioContext): void {
  const { storage } = services.pack;
  const openDatabase = storage.openDatabase.bind(storage);
  storage.openDatabase = async (fileNames) => {
    const database = await openDatabase(fileNames);
    return {
      all: async <Row>(...[sql, params]: Parameters<typeof database.all>) =>
        sql.includes('auction_sales') ? (EXAMPLE_SALES as Row[]) : database.all<Row>(sql, params),
    };
  };
}

async function openAsk(context: ScenarioContext): Promise<ScenarioStart> {
  const scanId = await seedScan(context, BOUQUET_ID);
  return { routes: [{ name: 'Ask', params: { recordId: BOUQUET_ID, scanId } }] };
}

async function openValue(): Promise<ScenarioStart> {
  return { routes: [{ name: 'Value', params: { recordId: BOUQUET_ID } }] };
}

async function openWebSearch(context: ScenarioContext): Promise<ScenarioStart> {
  const scanId = await seedScan(context, 'met-437853', null, { outcome: 'none', record: null });
  return { routes: [{ name: 'WebSearch', params: { scanId } }] };
}

function withConsent(
  mode: ScenarioContext['services']['ai']['mode'],
  scenario: Scenario,
): Scenario {
  return async (context) => {
    context.services.ai.mode = mode;
    await setAiConsent(context.store, true);
    return scenario(context);
  };
}

function withoutConnection(scenario: Scenario): Scenario {
  return (context) => {
    context.services.network.setConnected(false);
    return scenario(context);
  };
}

async function openAskWithDraft(context: ScenarioContext): Promise<ScenarioStart> {
  await saveDraft(context.store, BOUQUET_ID, DRAFT);
  return openAsk(context);
}

export const scenarios = {
  'ask-suggestions': withConsent('succeed', openAsk),
  'ask-consent': openAskWithDraft,
  'ask-waiting': withConsent('defer', openAskWithDraft),
  'ask-failure': withConsent('fail', openAskWithDraft),
  'ask-refusal': withConsent('refuse', openAskWithDraft),
  'ask-offline': withoutConnection(openAskWithDraft),
  'ask-conversation': withConsent('succeed', async (context) => {
    await consumeFreeUse(context.store, 'question');
    await saveAnswer(context.store, {
      recordId: BOUQUET_ID,
      prompt: 'What should I look at first?',
      text: CANNED_ANSWER.answer,
    });
    return openAsk(context);
  }),
  'ask-long-title': async () => ({
    routes: [{ name: 'Ask', params: { recordId: LONG_TITLE_RECORD_ID } }],
  }),
  'ask-removed-work': async () => ({ routes: [{ name: 'Ask', params: { recordId: 'removed' } }] }),

  'value-no-sale': withConsent('succeed', openValue),
  'value-sales': withConsent('succeed', (context) => {
    addExampleSales(context);
    return openValue();
  }),
  'value-waiting': withConsent('defer', openValue),
  'value-failure': withConsent('fail', openValue),
  'value-offline': withoutConnection(openValue),
  'value-estimate': withConsent('succeed', async ({ store }) => {
    await consumeFreeUse(store, 'estimate');
    await saveEstimate(store, BOUQUET_ID, CANNED_ESTIMATE);
    return openValue();
  }),

  'web-search-consent': openWebSearch,
  'web-search-waiting': withConsent('defer', openWebSearch),
  'web-search-opened': withConsent('succeed', openWebSearch),
  'web-search-failure': withConsent('fail', openWebSearch),
  'web-search-offline': withoutConnection(openWebSearch),
} satisfies Record<string, Scenario>;
