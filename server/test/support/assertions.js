import Ajv from 'ajv/dist/2020.js';
import { expect } from 'vitest';
import { CONTRACT } from '../../src/contract.js';

const ajv = new Ajv({ strict: false }).addSchema(CONTRACT, 'contract');

/**
 * @param {unknown} body
 * @param {string} schemaName A component schema of openapi.yaml.
 */
export function expectToMatchContract(body, schemaName) {
  ajv.validate(`contract#/components/schemas/${schemaName}`, body);
  expect(ajv.errors).toBeNull();
}

/**
 * @param {import('supertest').Response} response
 * @param {number} status
 * @param {string} code
 */
export function expectProblem(response, status, code) {
  expect(response.body).toMatchObject({ status, code });
  expect(response.status).toBe(status);
  expect(response.type).toBe('application/problem+json');
  expectToMatchContract(response.body, 'Problem');
}
