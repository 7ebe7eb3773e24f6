import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { render, screen } from '@testing-library/react-native';

import { ProgressRing } from './ProgressRing';

function renderRing(progress: number) {
  i18n.loadAndActivate({ locale: 'en', messages: {} });
  render(
    <I18nProvider i18n={i18n}>
      <ProgressRing progress={progress} tier={null} />
    </I18nProvider>,
  );
  return screen.getByRole('progressbar');
}

it('announces its value', () => {
  expect(renderRing(0.25)).toHaveAccessibilityValue({ now: 25, text: '25%' });
});

it('does not round up to a tier threshold', () => {
  expect(renderRing(0.249)).toHaveTextContent('24%');
});

it('is not affected by floating-point error', () => {
  expect(renderRing(29 / 100)).toHaveTextContent('29%');
});
