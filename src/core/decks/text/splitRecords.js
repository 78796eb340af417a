/**
 * Splits a stream of text at the separator between cards. Line endings become LF, and byte order
 * marks are removed.
 *
 * @param {string} separator
 * @returns {{ appendChunk: (chunk: string) => void, records: string[] }} The last record grows
 *   until the last chunk.
 */
export function createRecordSplitter(separator) {
  const records = [''];
  // Only the tail of the last record can hold the start of a separator, so only it is split again.
  let head = '';
  let tail = '';
  let endsWithCarriageReturn = false;

  function appendChunk(chunk) {
    const text = endsWithCarriageReturn ? chunk.replace(/^\n/, '') : chunk;
    endsWithCarriageReturn = chunk === '' ? endsWithCarriageReturn : chunk.endsWith('\r');
    const parts = (tail + text.replace(/\r\n?/g, '\n').replaceAll('\uFEFF', '')).split(separator);
    const lastPart = parts.pop();
    records.pop();
    for (const part of parts) {
      records.push(head + part);
      head = '';
    }
    const tailIndex = Math.max(0, lastPart.length - separator.length + 1);
    head += lastPart.slice(0, tailIndex);
    tail = lastPart.slice(tailIndex);
    records.push(head + tail);
  }

  return { appendChunk, records };
}

/**
 * @param {string} text
 * @param {string} separator
 * @returns {string[]}
 */
export function splitRecords(text, separator) {
  const { appendChunk, records } = createRecordSplitter(separator);
  appendChunk(text);
  return records;
}
