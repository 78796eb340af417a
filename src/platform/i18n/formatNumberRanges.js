import i18next from 'i18next';

import { formatDecimal } from './formatters';

/**
 * @param {number[]} numbers Ascending integers.
 * @param {number} [maxRangeCount] An ellipsis replaces the ranges beyond it.
 * @returns {string} Such as "1–3, 7".
 */
export function formatNumberRanges(numbers, maxRangeCount = Infinity) {
  const firstNumbers = numbers.filter((number, index) => numbers[index - 1] !== number - 1);
  const lastNumbers = numbers.filter((number, index) => numbers[index + 1] !== number + 1);
  const ranges = firstNumbers.map((firstNumber, rangeIndex) => {
    const lastNumber = lastNumbers[rangeIndex];
    return firstNumber === lastNumber
      ? formatDecimal(firstNumber)
      : `${formatDecimal(firstNumber)}–${formatDecimal(lastNumber)}`;
  });
  const shownRanges =
    ranges.length > maxRangeCount ? [...ranges.slice(0, maxRangeCount), '…'] : ranges;
  return shownRanges.join(i18next.t('courseList.listSeparator'));
}
