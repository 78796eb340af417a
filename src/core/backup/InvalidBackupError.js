const MESSAGES_BY_CODE = {
  foreign: 'The first line is not a backup header',
  newer: 'The format, schema or store version is greater than the supported version',
  truncated: 'The file ends before its checksum line',
  altered: 'The content does not match its checksum or the backup format',
};

/** A file that cannot be restored. The interface translates `code`. */
export class InvalidBackupError extends Error {
  /**
   * @param {keyof typeof MESSAGES_BY_CODE} code
   * @param {ErrorOptions} [options]
   */
  constructor(code, options) {
    super(MESSAGES_BY_CODE[code], options);
    this.name = 'InvalidBackupError';
    this.code = code;
  }
}
