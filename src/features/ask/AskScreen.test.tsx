import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { BOUQUET_ID } from '../../../dev/sampleData';
import { scenarios } from '../../../dev/scenarios/ai';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { getAiConsent, getDraft, listAnswers } from '../../store/aiAnswers';
import { readGateStatus } from '../../store/billing';

const DRAFT = 'Why is the background so dark?';
const SUGGESTION = 'How was it made?';
const ANSWER = /^Start with the light/;

function findQuestionField() {
  return screen.findByLabelText('Ask about this work');
}

describe('consent', () => {
  it('sends nothing before the user has agreed to the named provider', async () => {
    const { services } = await renderApp(scenarios['ask-consent']);

    await pressButton('Send');

    expect(await screen.findByText(/passes your request to Anthropic/)).toBeOnTheScreen();
    expect(services.ai.requests).toEqual([]);
  });

  it('sends the question after Allow', async () => {
    const { readStore } = await renderApp(scenarios['ask-consent']);
    await pressButton('Send');

    await pressButton('Allow');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(getAiConsent(await readStore())).toBe(true);
  });

  it('keeps the draft and the free question after Not now', async () => {
    const { services, readStore } = await renderApp(scenarios['ask-consent']);
    await pressButton('Send');

    await pressButton('Not now');

    expect(await findQuestionField()).toHaveDisplayValue(DRAFT);
    expect(services.ai.requests).toEqual([]);
    expect(readGateStatus(await readStore(), 'question')).toBe('free');
  });
});

describe('a question', () => {
  it('carries the record and no photo by default', async () => {
    const { services } = await renderApp(scenarios['ask-suggestions']);

    await pressButton(SUGGESTION);

    await screen.findByText(ANSWER);
    expect(services.ai.requests.map(({ input }) => input)).toEqual([
      {
        language: 'en',
        question: SUGGESTION,
        history: [],
        work: expect.objectContaining({ accessionNumber: '1993.400.4' }),
      },
    ]);
  });

  it('carries the photo when the user includes it', async () => {
    const { services } = await renderApp(scenarios['ask-suggestions']);
    await pressButton('Include my photo', 'checkbox');

    await pressButton(SUGGESTION);

    await screen.findByText(ANSWER);
    expect(services.ai.requests[0]?.input).toHaveProperty('jpegBytes.1', 0xd8);
  });

  it('moves from the field into the saved conversation', async () => {
    const { services, readStore } = await renderApp(scenarios['ask-waiting']);
    await pressButton('Send');
    await screen.findByText('Thinking…');

    await act(async () => services.ai.resolveDeferredRequests());

    await screen.findByText(ANSWER);
    await waitFor(() => expect(screen.queryByText('Thinking…')).toBeNull());
    expect(await findQuestionField()).toHaveDisplayValue('');
    expect(listAnswers(await readStore(), BOUQUET_ID)).toMatchObject([{ prompt: DRAFT }]);
  });

  it('is sent once after a double tap', async () => {
    const { services } = await renderApp(scenarios['ask-suggestions']);
    const suggestion = await screen.findByRole('button', { name: SUGGESTION });

    fireEvent.press(suggestion);
    fireEvent.press(suggestion);

    await screen.findByText(ANSWER);
    expect(services.ai.requests).toHaveLength(1);
  });

  it('is still answered after the user has left the screen', async () => {
    const { services, readStore } = await renderApp(scenarios['ask-waiting']);
    await pressButton('Send');
    await screen.findByText('Thinking…');
    await pressButton('Back');

    await act(async () => services.ai.resolveDeferredRequests());

    await waitFor(async () => expect(listAnswers(await readStore(), BOUQUET_ID)).toHaveLength(1));
  });

  it('continues with the earlier turns after a purchase', async () => {
    const { services } = await renderApp(scenarios['ask-conversation']);
    await pressButton(SUGGESTION);

    await pressButton(/^Subscribe/);

    await waitFor(() => expect(screen.getAllByText(ANSWER)).toHaveLength(2));
    expect(services.ai.requests).toMatchObject([
      { input: { question: SUGGESTION, history: [{ question: 'What should I look at first?' }] } },
    ]);
  });

  it('stays free when its answer cannot be saved', async () => {
    const { services, readStore } = await renderApp(scenarios['ask-suggestions']);
    services.userStorage.isDiskFull = true;

    await pressButton(SUGGESTION);

    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
    services.userStorage.isDiskFull = false;
    expect(readGateStatus(await readStore(), 'question')).toBe('free');
  });
});

describe('the draft', () => {
  it('returns to the field after a failure', async () => {
    await renderApp(scenarios['ask-failure']);

    await pressButton('Send');

    await screen.findByText("Couldn't get an answer, try again");
    await waitFor(async () => expect(await findQuestionField()).toHaveDisplayValue(DRAFT));
  });

  it('survives going offline and a restart', async () => {
    const { services, readStore } = await renderApp(scenarios['ask-suggestions']);
    act(() => services.network.setConnected(false));
    await userEvent.type(await findQuestionField(), 'Who?');
    await waitFor(async () => expect(getDraft(await readStore(), BOUQUET_ID)).toBe('Who?'));
    screen.unmount();

    await renderApp(
      async () => ({ routes: [{ name: 'Ask', params: { recordId: BOUQUET_ID } }] }),
      services,
    );

    expect(await findQuestionField()).toHaveDisplayValue('Who?');
  });

  it('can be sent only once the connection is back', async () => {
    const { services } = await renderApp(scenarios['ask-offline']);
    expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();

    act(() => services.network.setConnected(true));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});

describe('reporting an answer', () => {
  it('opens an email to support that quotes it', async () => {
    const { services } = await renderApp(scenarios['ask-conversation']);

    await pressButton('Report this answer');

    expect(decodeURIComponent(services.links.openedUrls.join())).toMatch(
      /^mailto:support@example\.com\?.*met-436525.*What should I look at first\?.*Start with/s,
    );
  });

  it('shows the address when there is no email app', async () => {
    const { services } = await renderApp(scenarios['ask-conversation']);
    services.links.installedSchemes = [];

    await pressButton('Report this answer');

    expect(await screen.findByText(/Write to support@example\.com/)).toBeOnTheScreen();
  });
});
