import { useSuspenseQuery } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import { openPack, type Pack } from '../pack/openPack';
import { useServices } from '../services/services';
import { packStateSetting } from '../store/packState';
import { useSetting } from '../store/storeHooks';
import { useAppStore } from '../store/StoreProvider';
import { synchronizeCollection } from './synchronizeCollection';
import { type PackUpdater, usePackUpdater } from './usePackUpdater';

const PackContext = createContext<Pack | null>(null);
// A separate context keeps download progress from rendering every reader of the pack.
const PackUpdaterContext = createContext<PackUpdater | null>(null);

function useCollectionSynchronization(pack: Pack): void {
  const store = useAppStore();
  // "Delete everything" resets the setting, and the current index must then be recorded again.
  const hasMatchedIndex = useSetting(packStateSetting).matchedIndexSha256 !== null;
  useEffect(() => {
    const controller = new AbortController();
    synchronizeCollection(store, pack, controller.signal).catch((error: unknown) =>
      console.warn('synchronizeCollection failed and runs again at the next launch', error),
    );
    return () => controller.abort();
  }, [store, pack, hasMatchedIndex]);
}

/** Suspends until the pack is open, and throws to the error boundary when it cannot be opened. */
export function PackProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { data: launchPack } = useSuspenseQuery({
    queryKey: ['pack'],
    queryFn: () => openPack(services.pack, services.recognition),
    staleTime: Infinity,
    gcTime: Infinity,
    retry: false,
    structuralSharing: false,
  });
  const [pack, setPack] = useState(launchPack);
  const updater = usePackUpdater(pack, setPack);
  useCollectionSynchronization(pack);

  return (
    <PackContext value={pack}>
      <PackUpdaterContext value={updater}>{children}</PackUpdaterContext>
    </PackContext>
  );
}

/** An update replaces the pack, so a query key over its data includes `manifest.version`. */
export function usePack(): Pack {
  const pack = use(PackContext);
  if (!pack) throw new Error('usePack requires a PackProvider');
  return pack;
}

export function usePackUpdate(): PackUpdater {
  const updater = use(PackUpdaterContext);
  if (!updater) throw new Error('usePackUpdate requires a PackProvider');
  return updater;
}
