import { classifyHeading } from './classifyHeading';
import { findRuleWithoutHeading, RUN_RULES } from './nonContentRules';

const MIN_ENTRY_RATIO = 0.5;
const MIN_CONTINUED_ENTRY_COUNT = 3;

/**
 * @typedef {object} LabeledLine
 * @property {number} pageNumber
 * @property {string} text
 * @property {import('./classifyHeading').NonContentKind | null} kind Null for content.
 */

function sumLengths(lines) {
  return lines.reduce((total, line) => total + line.length, 0);
}

/** Finds the longest run from `startIndex` that ends in an entry and is at least half entries. */
function scanEntries(lines, startIndex, { isEntry, maxGapLength }) {
  const entries = [];
  const lengths = { run: 0, entries: 0, gap: 0 };
  let end = { endIndex: startIndex, entryCount: 0 };
  for (let index = startIndex; index < lines.length && lengths.gap <= maxGapLength; index++) {
    const line = lines[index];
    lengths.run += line.length;
    if (!isEntry(line)) {
      lengths.gap += line.length;
      continue;
    }
    entries.push(line);
    lengths.entries += line.length;
    lengths.gap = 0;
    if (lengths.entries >= MIN_ENTRY_RATIO * lengths.run) {
      end = { endIndex: index + 1, entryCount: entries.length };
    }
  }
  return { endIndex: end.endIndex, entries: entries.slice(0, end.entryCount) };
}

/** Returns where the scan from `startIndex` ended, and the kind of the run if it is one. */
function matchRun(lines, startIndex, rule, { isContinued, isUnderHeading }) {
  const { endIndex, entries } = scanEntries(lines, startIndex, rule);
  const isWholePage = (isContinued || isUnderHeading) && endIndex === lines.length;
  const minEntryCount = Math.min(
    rule.minEntryCount,
    isContinued ? MIN_CONTINUED_ENTRY_COUNT : Infinity,
  );
  const isRun =
    (isWholePage || entries.length >= minEntryCount) && (rule.isPlausible?.(entries) ?? true);
  return { endIndex, kind: isRun ? rule.kind : null };
}

function labelPage(lines, { headingKind, continuedKind }) {
  const kinds = lines.map(() => null);
  let scannedCount = 0;
  for (const [index, line] of lines.entries()) {
    if (index < scannedCount) {
      continue;
    }
    const pageKind = index === 0 ? (continuedKind ?? headingKind) : null;
    const lineKind = classifyHeading(line);
    const rule = RUN_RULES[lineKind ?? pageKind] ?? findRuleWithoutHeading(line);
    if (rule) {
      const run = matchRun(lines, index, rule, {
        isContinued: index === 0 && rule.kind === continuedKind,
        isUnderHeading: pageKind !== null && lineKind === null,
      });
      kinds.fill(run.kind, index, run.endIndex);
      scannedCount = run.endIndex;
    }
  }
  return kinds;
}

/** Returns the kind of the run that reaches the end of the page, apart from a footer. */
function findOpenKind(lines, kinds) {
  const lastIndex = kinds.findLastIndex(Boolean);
  const kind = kinds[lastIndex];
  return kind && sumLengths(lines.slice(lastIndex + 1)) <= RUN_RULES[kind].maxGapLength
    ? kind
    : null;
}

/**
 * Marks the lines that are a licence, contents, references or an index. A heading alone decides
 * nothing: the lines after it must have the form of such entries.
 *
 * @param {{ pageNumber: number, heading?: string | null, text: string }[]} pages In order.
 * @returns {LabeledLine[]} Every line of `pages`.
 */
export function labelLines(pages) {
  let continuedKind = null;
  return pages.flatMap(({ pageNumber, heading, text }) => {
    const lines = text.split('\n');
    const kinds = labelPage(lines, { headingKind: classifyHeading(heading), continuedKind });
    continuedKind = findOpenKind(lines, kinds);
    return lines.map((line, index) => ({ pageNumber, text: line, kind: kinds[index] }));
  });
}
