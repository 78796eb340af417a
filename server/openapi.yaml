openapi: 3.1.0
info:
  title: Unlatch API
  version: 1.0.0
  description: >-
    Generates study items from course text, extracts text from PDFs and images, and grades spoken
    answers. There are no accounts, and nothing of a request is kept once it is answered. Limits
    that JSON Schema cannot express are in `x-limits`.
servers:
  - url: /
security: []

x-limits:
  maxJsonBodyBytes: 33554432 # 32 MB
  maxPdfBytes: 52428800 # 50 MB
  maxPdfPageCount: 1000
  maxImagePixelCount: 50000000
  maxAudioBytes: 10485760 # 10 MB

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether this instance can reach its database
      description: Not rate limited and not counted in the daily totals.
      responses:
        '200':
          description: The instance is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthResponse' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /generate:
    post:
      operationId: generateItems
      summary: Generate quiz questions, flashcards and oral exercises from one chunk
      description: >-
        The model is asked for at least 2 quiz questions, 2 flashcards and 1 oral exercise. Invalid
        items are requested once more and then dropped, so a response can hold fewer. The body is at
        most 32 MB.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GenerateRequest' }
      responses:
        '200':
          description: The valid items.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GenerateResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalServerError' }
        '502': { $ref: '#/components/responses/BadGateway' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /pdf:
    post:
      operationId: extractPdfPages
      summary: Extract the text of a PDF, page by page
      description: >-
        A response stops at 12 MB or after 20 seconds. Send the file again with `firstPage` set to
        `nextPage` to continue.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PdfRequest' }
      responses:
        '200':
          description: Consecutive pages, starting at `firstPage`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PdfResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalServerError' }

  /ocr:
    post:
      operationId: recognizeImages
      summary: Read the text of photos or scanned pages
      description: >-
        A blank or figure-only image gives empty text. Text that cannot be read gives
        `image_unreadable` or `ocr_language_unsupported`. The body is at most 32 MB.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OcrRequest' }
      responses:
        '200':
          description: The text of all images, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OcrResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalServerError' }
        '502': { $ref: '#/components/responses/BadGateway' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /oral:
    post:
      operationId: evaluateOralAnswer
      summary: Transcribe a spoken answer and grade it against a reference answer
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/OralRequest' }
      responses:
        '200':
          description: The transcript and its evaluation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OralResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '422': { $ref: '#/components/responses/UnprocessableContent' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '500': { $ref: '#/components/responses/InternalServerError' }
        '502': { $ref: '#/components/responses/BadGateway' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

components:
  schemas:
    LanguageTag:
      type: string
      description: A BCP 47 tag, such as `en`, `fr-CA` or `zh-Hant`.
      maxLength: 35
      pattern: '^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$'

    Base64Images:
      type: array
      description: JPEG, PNG or WebP images of at most 50 megapixels each, as base64 with no prefix.
      minItems: 1
      maxItems: 20
      items:
        type: string
        pattern: '^[A-Za-z0-9+/]+={0,2}$'

    HealthResponse:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    GenerateRequest:
      type: object
      description: >-
        Exactly one of `text` and `images`. The text read from `images` has the same length limit as
        `text`.
      additionalProperties: false
      required: [courseId, chunkId, language]
      properties:
        courseId: { type: string, minLength: 1, maxLength: 64 }
        chunkId: { type: string, minLength: 1, maxLength: 64 }
        language: { $ref: '#/components/schemas/LanguageTag' }
        text:
          type: string
          description: One chunk of a course, usually about 3,000 characters.
          maxLength: 8000
          pattern: '\S'
        images: { $ref: '#/components/schemas/Base64Images' }

    GeneratedItem:
      type: object
      additionalProperties: false
      required: [type, prompt, answer, difficulty, explanation, sourceQuote]
      properties:
        type: { type: string, enum: [quiz, flashcard, oral] }
        prompt: { type: string, minLength: 1, maxLength: 400 }
        answer:
          type: string
          description: For a quiz, `choices[correctIndex]`. For an oral, the reference answer.
          minLength: 1
          maxLength: 1000
        choices:
          type: array
          description: Present only in a quiz.
          minItems: 4
          maxItems: 4
          uniqueItems: true
          items: { type: string, minLength: 1, maxLength: 200 }
        correctIndex:
          type: integer
          description: Present only in a quiz.
          minimum: 0
          maximum: 3
        difficulty: { type: integer, minimum: 1, maximum: 3 }
        explanation: { type: string, minLength: 1, maxLength: 600 }
        sourceQuote:
          type: string
          description: The sentence that supports the answer, a verbatim substring of the text.
          minLength: 1

    GenerateResponse:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/GeneratedItem' }

    PdfRequest:
      type: object
      additionalProperties: false
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: A PDF of at most 50 MB and 1,000 pages.
        password: { type: string, maxLength: 256 }
        firstPage:
          type: integer
          description: Pages count from 1, which is the default.
          minimum: 1
          maximum: 1000

    PdfPage:
      type: object
      additionalProperties: false
      required: [pageNumber, text]
      properties:
        pageNumber: { type: integer, minimum: 1 }
        text:
          type: string
          description: Empty if the page has no usable text layer.
        imageBase64:
          type: string
          description: A JPEG for `/ocr`, present if the page has no usable text and is not blank.

    PdfResponse:
      type: object
      additionalProperties: false
      required: [pageCount, pages, nextPage]
      properties:
        pageCount: { type: integer, minimum: 1, maximum: 1000 }
        pages:
          type: array
          items: { $ref: '#/components/schemas/PdfPage' }
        nextPage:
          type: [integer, 'null']
          description: The first page that is not in `pages`, or `null` after the last page.

    OcrRequest:
      type: object
      description: Without `language`, the language is detected.
      additionalProperties: false
      required: [images]
      properties:
        images: { $ref: '#/components/schemas/Base64Images' }
        language: { $ref: '#/components/schemas/LanguageTag' }

    OcrResponse:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string }

    OralRequest:
      type: object
      additionalProperties: false
      required: [audio, prompt, language, referenceAnswer]
      properties:
        audio:
          type: string
          format: binary
          description: An M4A, WebM, WAV, MP3, Ogg or FLAC recording of at most 10 MB.
        prompt: { type: string, maxLength: 2000, pattern: '\S' }
        language: { $ref: '#/components/schemas/LanguageTag' }
        referenceAnswer: { type: string, maxLength: 5000, pattern: '\S' }

    OralResponse:
      type: object
      additionalProperties: false
      required: [transcript, score, strengths, mistakes, model]
      properties:
        transcript: { type: string, minLength: 1, maxLength: 8000 }
        score: { type: integer, minimum: 0, maximum: 100 }
        strengths:
          type: array
          items: { type: string, minLength: 1 }
        mistakes:
          type: array
          description: What was wrong and what was left out.
          items: { type: string, minLength: 1 }
        model:
          type: string
          description: The model explanation, an answer that would score 100.
          minLength: 1

    Problem:
      type: object
      description: RFC 9457 problem details. Clients act on `code`; `detail` is for developers.
      additionalProperties: false
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
        code:
          type: string
          enum:
            - invalid_request
            - not_found
            - method_not_allowed
            - payload_too_large
            - pdf_password_required
            - pdf_unreadable
            - image_unreadable
            - ocr_language_unsupported
            - no_speech
            - rate_limited
            - server_busy
            - internal_error
            - model_unavailable
            - model_output_invalid
            - token_budget_exhausted
            - database_unavailable

  headers:
    RetryAfter:
      description: Seconds to wait before the request is sent again.
      schema: { type: integer, minimum: 1 }

  responses:
    BadRequest:
      description: '`invalid_request`: the request does not match this contract.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    PayloadTooLarge:
      description: '`payload_too_large`: too many bytes, pages, pixels, images or characters.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    UnprocessableContent:
      description: >-
        `pdf_password_required` (missing or wrong password), `pdf_unreadable`, `image_unreadable`,
        `ocr_language_unsupported` or `no_speech`.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    TooManyRequests:
      description: '`rate_limited` or `server_busy`. Send the request again after `Retry-After`.'
      headers:
        Retry-After: { $ref: '#/components/headers/RetryAfter' }
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    InternalServerError:
      description: '`internal_error`.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    BadGateway:
      description: '`model_unavailable` or `model_output_invalid`.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    ServiceUnavailable:
      description: '`token_budget_exhausted`, or `database_unavailable` from `/health`.'
      headers:
        Retry-After: { $ref: '#/components/headers/RetryAfter' }
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
