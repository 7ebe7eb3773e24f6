import type { Page } from 'playwright-core';

import type { Screenshot } from '../screenshot';

/** The test id of the control that completes each step. */
const STEP_TEST_IDS = [
  'welcome-1-wanderer',
  'welcome-2-wanderer',
  'welcome-3-detective',
  'welcome-4-wanderer',
  'welcome-reveal-continue',
  'welcome-camera-continue',
  'welcome-location-skip',
] as const;

async function advanceToStep(page: Page, stepIndex: number): Promise<void> {
  for (const [index, testId] of STEP_TEST_IDS.slice(0, stepIndex + 1).entries()) {
    const control = page.getByTestId(testId);
    await (index < stepIndex ? control.click() : control.waitFor());
  }
}

const STATES = [
  { name: 'welcome-question-1', isMain: true },
  { name: 'welcome-question-2' },
  { name: 'welcome-question-3' },
  { name: 'welcome-question-4' },
  { name: 'welcome-reveal', isMain: true },
  { name: 'welcome-camera' },
  { name: 'welcome-location', isMain: true },
];

export const screenshots: Screenshot[] = STATES.map((state, stepIndex) => ({
  ...state,
  scenario: 'welcome',
  interact: (page) => advanceToStep(page, stepIndex),
}));
