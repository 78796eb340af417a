/** Leaves room for one slow iteration within the limit of 50 ms per block. */
const SLICE_DURATION_MS = 16;

/**
 * Keeps a long loop from blocking taps and frames. Await the result in each iteration.
 *
 * @returns {() => Promise<void> | undefined} Yields to the event loop once a slice has elapsed.
 */
export function createTimeSlicer() {
  let sliceStartedAt = performance.now();

  async function startNextSlice() {
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = performance.now();
  }

  return () =>
    performance.now() - sliceStartedAt >= SLICE_DURATION_MS ? startNextSlice() : undefined;
}
