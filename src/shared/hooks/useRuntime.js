import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** @returns {import('../createRuntime').Runtime} */
export function useRuntime() {
  return useContext(RuntimeContext);
}
