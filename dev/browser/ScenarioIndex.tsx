/// <reference types="expo/types/metro-require" />
import type { ReactElement } from 'react';

import type { Scenario } from '../scenario';

const scenarioModules = require.context('../scenarios', false, /\.tsx?$/);

const SCENARIOS = new Map(
  scenarioModules
    .keys()
    .flatMap((key) =>
      Object.entries(scenarioModules<{ scenarios: Record<string, Scenario> }>(key).scenarios),
    ),
);

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS.get(name);
  if (!scenario) throw new Error(`scenario "${name}" is not in dev/scenarios`);
  return scenario;
}

export function ScenarioIndex(): ReactElement {
  return (
    <ul style={{ columnWidth: 240, font: '16px/2 system-ui', overflow: 'auto' }}>
      {[...SCENARIOS.keys()].map((name) => (
        <li key={name}>
          <a href={`/?scenario=${name}`}>{name}</a>
        </li>
      ))}
    </ul>
  );
}
