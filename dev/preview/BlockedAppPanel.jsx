/** @returns {object} */
export function BlockedAppPanel() {
  return null;
}
