/** @returns {object} */
export function SampleDataPanel() {
  return null;
}
