import { createMemoryUserStorage } from '../../dev/fakes/memoryUserStorage';
import { getDraft, listAnswers, remapAiRecordIds, saveAnswer, saveDraft } from './aiAnswers';
import { openStore } from './openStore';

const ANSWER = { recordId: 'met-1', prompt: 'Who?', text: 'A farmer.' };

it('keeps a conversation per work, in order, across a restart', async () => {
  const storage = createMemoryUserStorage();
  const store = await openStore(storage);
  await saveAnswer(store, ANSWER);
  await saveAnswer(store, { ...ANSWER, recordId: 'met-2', prompt: 'When?' });
  await saveAnswer(store, { ...ANSWER, prompt: 'Where?' });

  const answers = listAnswers(await openStore(storage), 'met-1');

  expect(answers.map(({ prompt }) => prompt)).toEqual(['Who?', 'Where?']);
});

it('clears the draft that was answered', async () => {
  const store = await openStore(createMemoryUserStorage());
  await saveDraft(store, 'met-1', 'Who? ');

  await saveAnswer(store, ANSWER);

  expect(getDraft(store, 'met-1')).toBe('');
});

it('keeps a draft when another question is answered', async () => {
  const store = await openStore(createMemoryUserStorage());
  await saveDraft(store, 'met-1', 'Why is the sky');

  await saveAnswer(store, ANSWER);

  expect(getDraft(store, 'met-1')).toBe('Why is the sky');
});

it('merges a conversation into that of its new record id', async () => {
  const store = await openStore(createMemoryUserStorage());
  await saveAnswer(store, ANSWER);
  await saveAnswer(store, { ...ANSWER, recordId: 'met-2', prompt: 'When?' });

  await remapAiRecordIds(store, new Map([['met-1', 'met-2']]));

  expect(listAnswers(store, 'met-1')).toEqual([]);
  expect(listAnswers(store, 'met-2').map(({ prompt }) => prompt)).toEqual(['Who?', 'When?']);
});
