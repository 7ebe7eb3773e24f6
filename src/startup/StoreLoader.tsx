import { useSuspenseQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useServices } from '../services/services';
import { openStore } from '../store/openStore';
import { StoreProvider } from '../store/StoreProvider';

/** Suspends until the store is open, and throws to the error boundary when it cannot be opened. */
export function StoreLoader({ children }: { children: ReactNode }): ReactElement {
  const { userStorage } = useServices();
  const { data: store } = useSuspenseQuery({
    queryKey: ['store'],
    queryFn: () => openStore(userStorage),
    gcTime: Infinity,
    structuralSharing: false,
  });
  return <StoreProvider store={store}>{children}</StoreProvider>;
}
