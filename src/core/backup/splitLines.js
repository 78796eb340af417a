/**
 * Decodes UTF-8 and yields its trimmed, non-empty lines, holding one line in memory at a time.
 *
 * @param {AsyncIterable<Uint8Array> | Uint8Array[]} byteChunks
 * @param {number} maxLineLength A longer line is yielded in pieces, which bounds the memory that a
 *   file without line breaks can take.
 * @returns {AsyncGenerator<string>}
 */
export async function* splitLines(byteChunks, maxLineLength) {
  const decoder = new TextDecoder();
  let partialLine = '';

  for await (const bytes of byteChunks) {
    const lines = decoder.decode(bytes, { stream: true }).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.at(-1).length > maxLineLength ? '' : lines.pop();
    yield* trimLines(lines);
  }
  yield* trimLines([partialLine + decoder.decode()]);
}

function trimLines(lines) {
  return lines.map((line) => line.trim()).filter((line) => line !== '');
}
