import { createContext, useContext } from 'react';

const EngineContext = createContext(null);

/** Gives the hooks in this directory their engine. The caller starts and stops it. */
export function WorkspaceProvider({ engine, children }) {
  return <EngineContext value={engine}>{children}</EngineContext>;
}

export function useEngine() {
  const engine = useContext(EngineContext);
  if (!engine) {
    throw new Error('A store hook was called outside WorkspaceProvider');
  }
  return engine;
}
