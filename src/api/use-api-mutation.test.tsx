import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { createApiClient } from './client';
import { ApiContext } from './context';
import { createQueryClient } from './query-client';
import { useApiMutation } from './use-api-mutation';

/** Submits each value in turn, and returns how many different client ids were sent. */
async function countClientIds(values: string[], outcome: 'succeeds' | 'fails') {
  const api = createApiClient({ baseUrl: 'https://api.example.com', getToken: () => null });
  const queryClient = createQueryClient();
  const wrapper = ({ children }: PropsWithChildren) => (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
  const clientIds = new Set<string>();
  const write = async (_api: unknown, _value: string, clientId: string) => {
    clientIds.add(clientId);
    if (outcome === 'fails') throw new Error('response lost');
  };
  const { result, unmount } = renderHook(() => useApiMutation(write), { wrapper });

  for (const value of values) await act(() => result.current.mutateAsync(value).catch(() => undefined));
  unmount();
  return clientIds.size;
}

it('repeats the client id when the same values are retried', async () => {
  expect(await countClientIds(['500', '500'], 'fails')).toBe(1);
});

it('uses a new client id for other values', async () => {
  expect(await countClientIds(['500', '700'], 'fails')).toBe(2);
});

it('uses a new client id after a success', async () => {
  expect(await countClientIds(['500', '500'], 'succeeds')).toBe(2);
});
