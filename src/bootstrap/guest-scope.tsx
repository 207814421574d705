import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ApiContext } from '@/api/context';
import { createQueryClient } from '@/api/query-client';
import type { Session } from '@/session/session';

/** Provides the API to the screens that come before an organization is open. Nothing here is persisted. */
export function GuestScope({ session, children }: { session: Session; children: ReactNode }): ReactElement {
  const [api] = useState(() => session.createMemberApi(null));
  const [queryClient] = useState(createQueryClient);
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
