/**
 * @param {object[]} records
 * @param {string} propertyName A numeric property of every record.
 * @returns {number}
 */
export function sumProperty(records, propertyName) {
  return records.reduce((total, record) => total + record[propertyName], 0);
}
