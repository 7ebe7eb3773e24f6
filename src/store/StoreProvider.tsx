import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { AppStore } from './appStore';

const StoreContext = createContext<AppStore | null>(null);

interface StoreProviderProps {
  store: AppStore;
  children: ReactNode;
}

export function StoreProvider({ store, children }: StoreProviderProps): ReactElement {
  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreProvider');
  return store;
}
