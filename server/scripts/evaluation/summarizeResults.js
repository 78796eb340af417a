import { MIN_ITEM_COUNTS } from '../../src/generation/generateItems.js';
import { computePercentile, computeSum } from './statistics.js';

function computePercentage(count, total) {
  return total === 0 ? null : Math.round((100 * count) / total);
}

function isCovered({ items }) {
  return Object.entries(MIN_ITEM_COUNTS).every(
    ([type, minCount]) => items.filter((item) => item.type === type).length >= minCount,
  );
}

function isAnswerLongest({ choices, answer }) {
  return choices.every((choice) => choice === answer || choice.length < answer.length);
}

function countCitedCharacters({ items }) {
  return [...new Set(items.map((item) => item.sourceQuote))].join('').length;
}

function countCitedThirds({ chunk: { text }, items }) {
  const midpoints = items.map(
    ({ sourceQuote }) => text.indexOf(sourceQuote) + sourceQuote.length / 2,
  );
  return new Set(midpoints.map((midpoint) => Math.floor((3 * midpoint) / text.length))).size;
}

/**
 * Computes one row of the report. docs/server.md defines the columns.
 *
 * @param {import('./evaluateChunk.js').ChunkResult[]} results Not empty.
 * @returns {Record<string, number | null>} A percentage is `null` if its total is 0.
 */
export function summarizeResults(results) {
  const sumOverResults = (getValue) => computeSum(results.map(getValue));
  const items = results.flatMap((result) => result.items);
  const quizItems = items.filter((item) => item.type === 'quiz');
  const quizChecks = results.flatMap((result) => result.quizChecks);
  const disputedCount = quizChecks.filter((check) => check.isDisputed).length;
  const keptResults = results.filter((result) => !result.isNothingToLearn);
  const requestedItemCount = computeSum(keptResults.map((result) => result.requestedItemCount));
  const characterCount = computeSum(keptResults.map((result) => result.chunk.text.length));
  const latenciesSeconds = results.map((result) => Math.round(result.latencyMs / 100) / 10);

  return {
    chunks: results.length,
    'left out': results.length - keptResults.length,
    'valid %': computePercentage(items.length, requestedItemCount),
    'covered %': computePercentage(results.filter(isCovered).length, keptResults.length),
    'longest %': computePercentage(quizItems.filter(isAnswerLongest).length, quizItems.length),
    'disputed %': computePercentage(disputedCount, quizChecks.length),
    'cited %': computePercentage(sumOverResults(countCitedCharacters), characterCount),
    'spread %': computePercentage(sumOverResults(countCitedThirds), 3 * keptResults.length),
    'median s': computePercentile(latenciesSeconds, 50),
    'max s': computePercentile(latenciesSeconds, 100),
    timeouts: results.filter((result) => result.failure === 'timeout').length,
    tokens: Math.round(sumOverResults((result) => result.tokenCount) / results.length),
  };
}
