import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** @returns {import('../../core/createRuntime').Runtime} */
export function useRuntime() {
  return useContext(RuntimeContext);
}
