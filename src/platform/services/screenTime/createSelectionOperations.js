/** @typedef {{ applicationCount: number, categoryCount: number, webDomainCount: number }} SelectionCounts */

/**
 * @typedef {object} SelectionOperations
 * @property {(selectionToken: string) => SelectionCounts} getSelectionCounts
 * @property {(selectionToken: string, subtractedToken: string) => SelectionCounts} countSelectionDifference
 *   Compares tokens only: a category does not subtract its apps.
 * @property {(firstToken: string, secondToken: string) => string} mergeSelections
 */

const createSelectionInput = (activitySelectionToken) => ({ activitySelectionToken });

/** The Swift record spells the last key `webdomainCount`, unlike the library's types. */
function parseSelectionCounts({ applicationCount, categoryCount, webdomainCount }) {
  return { applicationCount, categoryCount, webDomainCount: webdomainCount };
}

/**
 * @param {typeof import('react-native-device-activity')} library
 * @returns {SelectionOperations}
 */
export function createSelectionOperations(library) {
  return {
    getSelectionCounts: (selectionToken) =>
      parseSelectionCounts(library.activitySelectionMetadata(createSelectionInput(selectionToken))),
    countSelectionDifference: (selectionToken, subtractedToken) =>
      parseSelectionCounts(
        library.difference(
          createSelectionInput(selectionToken),
          createSelectionInput(subtractedToken),
        ),
      ),
    mergeSelections: (firstToken, secondToken) =>
      library.union(createSelectionInput(firstToken), createSelectionInput(secondToken))
        .familyActivitySelection,
  };
}
