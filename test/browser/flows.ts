import { readdirSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { startPreview, type Preview } from './preview';

const FLOW_DIRECTORY = path.join(__dirname, 'flows');

let preview: Preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.browser.close());

for (const fileName of readdirSync(FLOW_DIRECTORY)) {
  const flows: Record<string, (preview: Preview) => Promise<void>> = require(
    path.join(FLOW_DIRECTORY, fileName),
  ).flows;
  for (const [title, runFlow] of Object.entries(flows)) test(title, () => runFlow(preview));
}
