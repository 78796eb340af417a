/**
 * The tables and columns of a backup, parents first. They are part of the file format: a migration
 * that adds a column gives it a default, and one that renames or drops a column must also convert
 * the batches of earlier versions in `parseBatchLine`.
 *
 * @type {Record<string, { columns: string[], cursorColumn?: string }>} `cursorColumn` is the
 *   primary key of a table without a rowid.
 */
export const BACKUP_TABLES = {
  courses: {
    columns: [
      'id',
      'title',
      'language',
      'languageOverride',
      'sourceType',
      'pageCount',
      'status',
      'isRegenerating',
      'error',
      'examDate',
      'createdAt',
    ],
  },
  source_pages: { columns: ['courseId', 'pageNumber', 'status', 'text'] },
  source_chunks: {
    columns: ['id', 'courseId', 'chunkIndex', 'status', 'needsRegeneration', 'pageStarts', 'text'],
  },
  items: {
    columns: [
      'id',
      'courseId',
      'chunkId',
      'sortOrder',
      'type',
      'origin',
      'difficulty',
      'isEdited',
      'ease',
      'intervalDays',
      'repetitions',
      'lapses',
      'dueDate',
      'lastEarnedAt',
      'lastFailedAt',
      'prompt',
      'answer',
      'choices',
      'correctIndex',
      'explanation',
      'sourceQuote',
      'sourcePage',
    ],
  },
  sessions: {
    columns: [
      'id',
      'kind',
      'startedAt',
      'endedAt',
      'itemsAnswered',
      'correctCount',
      'minutesEarned',
      'studySeconds',
    ],
  },
  attempts: {
    columns: [
      'id',
      'itemId',
      'sessionId',
      'isCorrect',
      'grade',
      'oralScore',
      'transcript',
      'minutesEarned',
      'answeredAt',
    ],
  },
  ledger_entries: { columns: ['sequence', 'id', 'delta', 'reason', 'balanceAfter', 'createdAt'] },
  daily_activity: {
    cursorColumn: 'localDate',
    columns: [
      'localDate',
      'attemptCount',
      'correctCount',
      'newItemCount',
      'studySeconds',
      'minutesEarned',
      'minutesSpent',
    ],
  },
};
