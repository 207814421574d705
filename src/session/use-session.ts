import { createContext, useContext } from 'react';

import type { Member, Organization } from '@/api/types';

import type { SessionActions, SessionState } from './session';

// The state travels by context, not by subscription, so a screen never renders with a state that unmounts it.
export const SessionContext = createContext<{ state: SessionState; actions: SessionActions } | null>(null);

function useSessionContext(): { state: SessionState; actions: SessionActions } {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

function useActiveSession(): Extract<SessionState, { status: 'active' }> {
  const state = useSession();
  if (state.status !== 'active') throw new Error(`Expected an active session, but its status is ${state.status}`);
  return state;
}

export function useSession(): SessionState {
  return useSessionContext().state;
}

export function useSessionActions(): SessionActions {
  return useSessionContext().actions;
}

export function useMember(): Member {
  return useActiveSession().member;
}

export function useOrganization(): Organization {
  return useActiveSession().organization;
}
