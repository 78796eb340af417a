/**
 * @returns {import('../../src/platform/services/incomingShareService').IncomingShareService & {
 *   createShareUrl: (
 *     share: import('../../src/platform/services/incomingShareService').IncomingShare,
 *   ) => string,
 * }} To act as another app, emit the result of `createShareUrl` on the linking fake.
 */
export function createFakeIncomingShareService() {
  const sharesByUrl = new Map();
  return {
    createShareUrl(share) {
      const url = `content://shares/${sharesByUrl.size}`;
      sharesByUrl.set(url, share);
      return url;
    },
    receiveShare: async (url) => sharesByUrl.get(url) ?? null,
  };
}
