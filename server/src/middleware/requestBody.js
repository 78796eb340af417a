import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import multer from 'multer';
import { CONTRACT, LIMITS } from '../contract.js';
import { ApiError } from '../errors.js';

const MAX_FIELD_COUNT = 8;
const MAX_FIELD_BYTES = 32 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = (MAX_FIELD_COUNT + 1) * MAX_FIELD_BYTES;
// Base64 has no delimiters, so a valid body has little more of them than its text has characters.
const MAX_JSON_DELIMITER_COUNT = 8 * LIMITS.maxChunkLength;
const MULTER_SIZE_ERROR_CODES = ['LIMIT_FILE_SIZE', 'LIMIT_FIELD_VALUE'];
const SCHEMA_SIZE_ERROR_CODES = ['maxLength.openapi.validation', 'maxItems.openapi.validation'];

/**
 * @typedef {object} RequestBody
 * @property {number} maxBytes The largest valid body.
 * @property {import('express').RequestHandler[]} middleware Parses the body in memory and validates
 *   it against openapi.yaml. Fails with `invalid_request` or `payload_too_large`.
 */

function createValidator({ coerceTypes }) {
  return OpenApiValidator.middleware({
    // The validator modifies the document that it is given.
    apiSpec: structuredClone(CONTRACT),
    validateRequests: { coerceTypes },
    validateSecurity: false,
    fileUploader: false,
  });
}

function isSizeError(error) {
  return (
    error.status === 413 ||
    MULTER_SIZE_ERROR_CODES.includes(error.code) ||
    SCHEMA_SIZE_ERROR_CODES.includes(error.errors?.[0]?.errorCode)
  );
}

function convertBodyError(error, request, response, next) {
  if (error instanceof ApiError) {
    next(error);
  } else {
    next(new ApiError(isSizeError(error) ? 'payload_too_large' : 'invalid_request', error.message));
  }
}

// JSON.parse blocks the event loop for seconds on a body of millions of small values.
function assertDelimiterLimit(buffer) {
  let delimiterCount = 0;
  for (const delimiter of ',[{') {
    let index = buffer.indexOf(delimiter);
    while (index !== -1) {
      delimiterCount += 1;
      if (delimiterCount > MAX_JSON_DELIMITER_COUNT) {
        throw new ApiError(
          'payload_too_large',
          `body must have at most ${MAX_JSON_DELIMITER_COUNT} JSON delimiters`,
        );
      }
      index = buffer.indexOf(delimiter, index + 1);
    }
  }
}

function verifyJsonBytes(request, response, buffer, charset) {
  // The parser also decodes UTF-7, in which a delimiter need not appear as its own byte.
  if (charset !== 'utf-8') {
    throw new ApiError('invalid_request', `charset must be utf-8, received ${charset}`);
  }
  assertDelimiterLimit(buffer);
}

/**
 * @param {number} maxBytes
 * @returns {RequestBody}
 */
export function createJsonBody(maxBytes) {
  // A compressed body would occupy more memory than its Content-Length reserves.
  const parseJson = express.json({ limit: maxBytes, inflate: false, verify: verifyJsonBytes });
  return {
    maxBytes,
    middleware: [parseJson, ...createValidator({ coerceTypes: false }), convertBodyError],
  };
}

/**
 * @param {string} fileFieldName The one file field, which becomes `request.file`. The contract says
 *   whether it is required.
 * @param {number} maxFileBytes
 * @returns {RequestBody}
 */
export function createMultipartBody(fileFieldName, maxFileBytes) {
  const parseMultipart = multer({
    storage: multer.memoryStorage(),
    limits: {
      fileSize: maxFileBytes,
      parts: MAX_FIELD_COUNT + 1,
      fieldSize: MAX_FIELD_BYTES,
      fieldNestingDepth: 0,
    },
  }).single(fileFieldName);

  function declareFile(request, response, next) {
    if (request.body?.[fileFieldName] !== undefined) {
      throw new ApiError('invalid_request', `${fileFieldName} must be a multipart file`);
    }
    // The validator looks for required properties in `request.body` only.
    if (request.file) {
      request.body[fileFieldName] = '';
    }
    next();
  }

  return {
    maxBytes: maxFileBytes + MAX_MULTIPART_OVERHEAD_BYTES,
    middleware: [
      parseMultipart,
      declareFile,
      ...createValidator({ coerceTypes: true }),
      convertBodyError,
    ],
  };
}
