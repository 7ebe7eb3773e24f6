import { setTimeout as sleep } from 'node:timers/promises';

import type { LanguageModel } from '../../server/languageModel';
import { CANNED_ANSWER, CANNED_DESCRIPTION, CANNED_ESTIMATE } from './cannedAiReplies';

/** Long enough to see the app's waiting states. */
const LATENCY_MS = 800;

const REPLY_BY_TASK = {
  ask: CANNED_ANSWER,
  estimate: CANNED_ESTIMATE,
  describePhoto: CANNED_DESCRIPTION,
};

export const fakeLanguageModel: LanguageModel = {
  async generateOutput({ task }) {
    await sleep(LATENCY_MS);
    return { isInScope: true, ...REPLY_BY_TASK[task] };
  },
};
