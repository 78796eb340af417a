import { useCallback } from 'react';

import { findCourseByFingerprint } from '../../../core/courses/courseRepository';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

/**
 * @param {string | null} fingerprint
 * @returns {{ id: string, title: string } | null} The course that already has this material.
 */
export function useDuplicateCourse(fingerprint) {
  const { data } = useDatabaseQuery(
    useCallback(
      async (connection) => fingerprint && findCourseByFingerprint(connection, fingerprint),
      [fingerprint],
    ),
  );
  return (fingerprint && data) || null;
}
