/** @returns {object} */
export function useDeepLinks() {
  return undefined;
}
