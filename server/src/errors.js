const ERROR_CATALOGUE = {
  invalid_request: { status: 400, title: 'Invalid request' },
  not_found: { status: 404, title: 'Not found' },
  method_not_allowed: { status: 405, title: 'Method not allowed' },
  payload_too_large: { status: 413, title: 'Payload too large' },
  pdf_password_required: { status: 422, title: 'PDF password required' },
  pdf_unreadable: { status: 422, title: 'PDF unreadable' },
  document_encrypted: { status: 422, title: 'Document encrypted' },
  document_legacy: { status: 422, title: 'Document format unsupported' },
  document_unreadable: { status: 422, title: 'Document unreadable' },
  image_unreadable: { status: 422, title: 'Image unreadable' },
  ocr_language_unsupported: { status: 422, title: 'OCR language unsupported' },
  no_speech: { status: 422, title: 'No speech' },
  speech_language_unsupported: { status: 422, title: 'Speech language unsupported' },
  rate_limited: { status: 429, title: 'Rate limit exceeded' },
  server_busy: { status: 429, title: 'Server busy', retryAfterSeconds: 2 },
  internal_error: { status: 500, title: 'Internal error' },
  model_unavailable: { status: 502, title: 'Model unavailable' },
  model_output_invalid: { status: 502, title: 'Model output invalid' },
  token_budget_exhausted: { status: 503, title: 'Daily token budget exhausted' },
  database_unavailable: { status: 503, title: 'Database unavailable', retryAfterSeconds: 5 },
};

/** An error that is sent to the client as `application/problem+json`. */
export class ApiError extends Error {
  /**
   * @param {keyof typeof ERROR_CATALOGUE} code Stable identifier that the app translates.
   * @param {string} detail Technical English for the response body. It is never logged.
   * @param {object} [options]
   * @param {unknown} [options.cause]
   * @param {number} [options.retryAfterSeconds]
   * @param {string} [options.ticket] Keeps a refused client's position in a queue.
   * @param {string[]} [options.invalidOutputReasons] Logged, so they must hold no content.
   */
  constructor(code, detail, { cause, retryAfterSeconds, ticket, invalidOutputReasons } = {}) {
    super(detail, { cause });
    const definition = ERROR_CATALOGUE[code];
    this.name = 'ApiError';
    this.code = code;
    this.status = definition.status;
    this.title = definition.title;
    this.retryAfterSeconds = retryAfterSeconds ?? definition.retryAfterSeconds;
    this.ticket = ticket;
    this.invalidOutputReasons = invalidOutputReasons;
  }
}

/** An invalid setting or environment. The entry point prints its message without a stack. */
export class StartupError extends Error {
  name = 'StartupError';
}
