import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { CacheDamageBoundary } from './CacheDamageBoundary.js';

const EngineContext = createContext(null);

/** Gives the hooks in this directory their engine. The caller starts and stops it. */
export function WorkspaceProvider({ engine, children }) {
  const phase = useStore(engine.store, state => state.status.phase);
  return (
    <EngineContext value={engine}>
      <CacheDamageBoundary engine={engine} phase={phase}>
        {children}
      </CacheDamageBoundary>
    </EngineContext>
  );
}

export function useEngine() {
  const engine = useContext(EngineContext);
  if (!engine) {
    throw new Error('A store hook was called outside WorkspaceProvider');
  }
  return engine;
}
