import { openTestStore } from '../../test/store/storeFixtures';
import { getPickedMuseumId, setPickedMuseumId } from './pickedMuseum';

afterEach(() => jest.useRealTimers());

it.each([
  ['keeps the picked museum until local midnight', new Date(2027, 0, 10, 23, 59), 'museum-a'],
  ['forgets the picked museum on the next day', new Date(2027, 0, 11, 0, 1), null],
])('%s', async (_title, now, expected) => {
  const { store } = await openTestStore();
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 9) });
  await setPickedMuseumId(store, 'museum-a');
  jest.setSystemTime(now);
  expect(getPickedMuseumId(store)).toBe(expected);
});
