import { focusManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function createQueryClient(): QueryClient {
  // Queries read local data: they run offline, never go stale by age, and gain nothing by retrying.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function useAppQueryClient(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return queryClient;
}
