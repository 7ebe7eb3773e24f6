import type { Page } from 'playwright-core';

export interface Screenshot {
  /** The file name, and the name of the scenario unless `scenario` is set. */
  name: string;
  scenario?: string;
  /** Also rendered on a small phone, at the largest text size, in German and in Arabic. */
  isMain?: boolean;
  /** The console error that the state logs by design. */
  expectedError?: RegExp;
  /** Leads from the scenario to the state. A main state locates controls by test id, not by text. */
  interact?(page: Page): Promise<unknown>;
}
