import { joinDetails } from '../../platform/i18n/joinDetails';
import {
  describePageRange,
  describePartNumbers,
} from '../../shared/components/course/describeParts';

/**
 * @param {import('../../core/generation/sourceRepository').Source} source
 * @param {import('../../core/courses/partSummaryRepository').SectionSummary} section
 * @returns {string} Such as "Section 4 · Pages 10–12".
 */
export function describeSection(source, section) {
  return joinDetails([
    describePartNumbers('section', [section.sectionNumber]),
    describePageRange(source, section),
  ]);
}
