import { ApiError } from '../errors.js';
import { addCloseListener } from './cancellation.js';

// The connection limit bounds bodies this small, so large uploads never block a chunk of text.
const MAX_UNRESERVED_BYTES = 64 * 1024;

// A chunked body has no declared length, so it counts as the largest that its parser accepts.
function getDeclaredBytes(request, maxBodyBytes) {
  return request.get('Transfer-Encoding')
    ? maxBodyBytes
    : Number(request.get('Content-Length') ?? 0);
}

/**
 * Bounds the request bodies held in memory. Each body reserves its declared length before it is
 * read, so a rejection does not wait for the upload.
 *
 * @param {number} capacityBytes Shared by all middleware that the returned function creates.
 * @returns {(maxBodyBytes: number) => import('express').RequestHandler}
 */
export function createUploadLimiter(capacityBytes) {
  let reservedBytes = 0;

  function reserveBytes(byteCount, response) {
    if (reservedBytes + byteCount > capacityBytes) {
      throw new ApiError(
        'server_busy',
        `body of ${byteCount} bytes exceeds the free upload memory`,
      );
    }
    reservedBytes += byteCount;
    addCloseListener(response, () => {
      reservedBytes -= byteCount;
    });
  }

  return (maxBodyBytes) => (request, response, next) => {
    const declaredBytes = getDeclaredBytes(request, maxBodyBytes);
    if (declaredBytes > maxBodyBytes) {
      throw new ApiError(
        'payload_too_large',
        `body must be at most ${maxBodyBytes} bytes, received ${declaredBytes}`,
      );
    }
    if (declaredBytes > MAX_UNRESERVED_BYTES) {
      reserveBytes(declaredBytes, response);
    }
    next();
  };
}
