import type { AppStore } from './appStore';
import { useSetting } from './storeHooks';
import { defineSetting } from './table';

interface PickedMuseum {
  museumId: string | null;
  pickedAt: number;
}

const pickedMuseumSetting = defineSetting<PickedMuseum>('pickedMuseum', {
  museumId: null,
  pickedAt: 0,
});

function getMuseumIdForToday({ museumId, pickedAt }: PickedMuseum): string | null {
  return new Date(pickedAt).toDateString() === new Date().toDateString() ? museumId : null;
}

/** The museum that the user picked today, which overrides location until local midnight. */
export function getPickedMuseumId(store: AppStore): string | null {
  return getMuseumIdForToday(store.getSetting(pickedMuseumSetting));
}

export function usePickedMuseumId(): string | null {
  return getMuseumIdForToday(useSetting(pickedMuseumSetting));
}

/** A null `museumId` returns to attribution by location. */
export function setPickedMuseumId(store: AppStore, museumId: string | null): Promise<void> {
  return store.updateSetting(pickedMuseumSetting, { museumId, pickedAt: Date.now() });
}
