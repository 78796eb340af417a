const STAGE = `CASE WHEN isSetAside THEN 'setAside' WHEN isSuspended THEN 'hidden'
  WHEN intervalDays >= 21 THEN 'mastered' WHEN dueDate IS NULL THEN 'new' ELSE 'learning' END`;

export const INDEX_ITEM_STAGES = `
  -- Each count on a progress bar is the size of one range of these.
  CREATE INDEX items_by_stage ON items (courseId, ${STAGE}, type);
  DROP INDEX items_progress;
  DROP INDEX items_by_source;
  CREATE INDEX items_by_source ON items (sourceId, chapterId, ${STAGE});
`;
