import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

const SessionContext = createContext(null);

export function SessionProvider({ store, children }) {
  return <SessionContext value={store}>{children}</SessionContext>;
}

/** Returns the state and actions of createSessionStore. */
export function useSession() {
  return useStore(useContext(SessionContext));
}
