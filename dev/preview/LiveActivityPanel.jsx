/** @returns {object} */
export function LiveActivityPanel() {
  return null;
}
