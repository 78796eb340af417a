import { PbfReader } from 'pbf';

import { decodePackagePart } from '../DeckError';

/**
 * Decodes the given fields of a Protocol Buffers message, and skips the others.
 *
 * @param {Uint8Array} bytes
 * @param {Record<number, 'readString' | 'readVarint' | 'readBytes'>} methodsByFieldNumber
 * @returns {Record<number, unknown[]>} The values of each field, in order.
 */
export function decodeMessage(bytes, methodsByFieldNumber) {
  function readField(fieldNumber, values, reader) {
    values[fieldNumber]?.push(reader[methodsByFieldNumber[fieldNumber]]());
  }
  const emptyValues = Object.keys(methodsByFieldNumber).map((fieldNumber) => [fieldNumber, []]);
  return decodePackagePart('A protobuf message', () =>
    new PbfReader(bytes).readFields(readField, Object.fromEntries(emptyValues)),
  );
}
