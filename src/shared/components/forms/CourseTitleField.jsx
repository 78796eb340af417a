import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';
import { countTitleCharacters, MAX_COURSE_TITLE_LENGTH } from '../../../core/courses/courseTitle';

/**
 * @param {Partial<Parameters<typeof TextField>[0]> & { value: string, errorKey?: string }} props
 *   `errorKey` is the result of `validateCourseTitle`.
 */
export function CourseTitleField({ value, errorKey, ...fieldProps }) {
  const { t } = useTranslation();
  const lengths = { length: countTitleCharacters(value), max: MAX_COURSE_TITLE_LENGTH };
  return (
    <TextField
      label={t('import.titleField.label')}
      hint={t('import.lengthCounter', lengths)}
      placeholder={t('import.titleField.placeholder')}
      errorMessage={errorKey && t(errorKey, lengths)}
      returnKeyType="done"
      value={value}
      {...fieldProps}
    />
  );
}
