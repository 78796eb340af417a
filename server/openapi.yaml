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
  maxItemCount: 12
  maxPdfBytes: 52428800 # 50 MB
  maxPdfPageCount: 1000
  maxUnpackedDocumentBytes: 134217728 # 128 MB
  maxImagePixelCount: 50000000
  maxAudioBytes: 10485760 # 10 MB
  unsupportedSpeechLanguages: [ga, ig, ku, ky, om, or, rw, ug, xh, zu]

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
      parameters:
        - $ref: '#/components/parameters/QueueClient'
        - $ref: '#/components/parameters/QueueTicket'
      summary: Generate quiz questions, flashcards and oral exercises from one chunk
      description: >-
        By default, at least 2 quiz questions, 2 flashcards and 1 oral exercise are asked for. Invalid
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
      parameters:
        - $ref: '#/components/parameters/QueueClient'
        - $ref: '#/components/parameters/QueueTicket'
      summary: Extract the text of a PDF, page by page
      description: >-
        A response stops at 12 MB or after 20 seconds. Send the file again with `firstPage` set to
        `nextPage` to continue. Hidden text, running headers, footers and page numbers are left out.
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

  /document:
    post:
      operationId: extractDocumentPages
      parameters:
        - $ref: '#/components/parameters/QueueClient'
        - $ref: '#/components/parameters/QueueTicket'
      summary: Extract the text of a PPTX or DOCX, page by page
      description: >-
        A slide is a page, with its speaker notes. A DOCX page ends at a heading, after a picture, or
        at about 4,000 characters. Equations are TeX in `\(…\)`. A response stops and continues
        like that of `/pdf`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DocumentRequest' }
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
      parameters:
        - $ref: '#/components/parameters/QueueClient'
        - $ref: '#/components/parameters/QueueTicket'
      summary: Read the text of photos or scanned pages
      description: >-
        A blank or figure-only image gives empty text. Text that cannot be read gives
        `ocr_language_unsupported`, `partialCause` with `allowPartial`, or else `image_unreadable`
        if it is over a third of an image's text. The body is at most 32 MB.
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
      parameters:
        - $ref: '#/components/parameters/QueueClient'
        - $ref: '#/components/parameters/QueueTicket'
      summary: Grade a spoken or typed answer against a reference answer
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

  /queue:
    post:
      operationId: waitForTurn
      parameters:
        - $ref: '#/components/parameters/QueueClient'
      summary: Wait, without uploading anything, for the turn of a refused request
      description: >-
        A long poll of at most 55 seconds. Call it at once after a 429 that has a `ticket`, and again
        until `isReady`. Then send the request with `Queue-Ticket`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QueueRequest' }
      responses:
        '200':
          description: Whether the turn has come.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }

components:
  parameters:
    QueueClient:
      name: Queue-Client
      in: header
      description: >-
        A random value that one client repeats in its requests, so that slots are shared between
        clients. Requests without it count as one client.
      schema: { type: string, maxLength: 64 }
    QueueTicket:
      name: Queue-Ticket
      in: header
      description: The request's latest ticket. An invalid or expired one is ignored.
      schema: { $ref: '#/components/schemas/Ticket' }

  schemas:
    LanguageTag:
      type: string
      description: A BCP 47 tag, such as `en`, `fr-CA` or `zh-Hant`.
      maxLength: 35
      pattern: '^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$'

    AllowTex:
      type: boolean
      description: >-
        Lets the model write formulas as TeX between `\(` and `\)` or `\[` and `\]`. Without it they
        are plain Unicode.

    Ticket:
      type: string
      description: An opaque, signed position in a queue. It is valid on every instance for 15 minutes.
      maxLength: 200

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
        courseTitle: { type: string, maxLength: 200 }
        heading:
          type: string
          description: The title of the chapter that the text belongs to.
          maxLength: 300
        existingPrompts:
          type: array
          description: Questions that no returned item repeats.
          maxItems: 100
          items: { type: string, maxLength: 400 }
        itemCounts:
          type: object
          description: >-
            From 1 to 12 items in all; a missing type is 0. The default is 3, 3 and 1, or 2, 2 and 1
            for a text under 1,500 characters.
          additionalProperties: false
          properties:
            quiz: { type: integer, minimum: 0, maximum: 10 }
            flashcard: { type: integer, minimum: 0, maximum: 10 }
            oral: { type: integer, minimum: 0, maximum: 10 }
        focusRanges:
          type: array
          description: >-
            The parts of `text` that items may cite, such as its slides, as UTF-16 offsets with `end`
            excluded. Each part is assigned one item before any is assigned a second.
          minItems: 1
          maxItems: 100
          items:
            type: object
            additionalProperties: false
            required: [start, end]
            properties:
              start: { type: integer, minimum: 0 }
              end: { type: integer, minimum: 1 }
        allowTex: { $ref: '#/components/schemas/AllowTex' }
        allowNothingToLearn:
          type: boolean
          description: Allows a response with `isNothingToLearn`.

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
          description: Consecutive sentences that support the answer, verbatim from the text.
          minLength: 1

    GenerateResponse:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/GeneratedItem' }
        isNothingToLearn:
          type: boolean
          description: >-
            Present, with no items, if the text or its `focusRanges` hold only a licence, contents,
            references, an index or titles.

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
        lastPage:
          type: integer
          description: At least `firstPage`. If it is absent or past the end, the last page is used.
          minimum: 1
          maximum: 1000

    DocumentRequest:
      type: object
      additionalProperties: false
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: A PPTX or DOCX of at most 50 MB, 128 MB unpacked, and 1,000 pages.
        firstPage:
          type: integer
          description: Pages count from 1, which is the default.
          minimum: 1
          maximum: 1000
        lastPage:
          type: integer
          description: At least `firstPage`. If it is absent or past the end, the last page is used.
          minimum: 1
          maximum: 1000

    OutlineEntry:
      type: object
      additionalProperties: false
      required: [title, pageNumber, level]
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        pageNumber: { type: integer, minimum: 1 }
        level:
          type: integer
          description: The depth in the outline, where 1 is the top.
          minimum: 1

    PdfPage:
      type: object
      additionalProperties: false
      required: [pageNumber, text]
      properties:
        pageNumber: { type: integer, minimum: 1 }
        text:
          type: string
          description: >-
            The page's text, annotations and form values. With `imageBase64`, only the comments that
            the image does not show.
        imageBase64:
          type: string
          description: A JPEG for `/ocr`, present if the page has no usable text and is not blank.
        figureImageBase64:
          type: string
          description: >-
            A JPEG of the page's large pictures for `/ocr`, whose text adds to `text`. It may have
            no legible text. Never present with `imageBase64`.
        isRepeated:
          type: boolean
          description: Present and true if later pages show all of this one. `text` is then empty.

    PdfResponse:
      type: object
      additionalProperties: false
      required: [pageCount, pages, nextPage, outline, isSlideDeck]
      properties:
        pageCount: { type: integer, minimum: 1, maximum: 1000 }
        pages:
          type: array
          items: { $ref: '#/components/schemas/PdfPage' }
        nextPage:
          type: [integer, 'null']
          description: The first requested page that is not in `pages`, or `null` if there is none.
        outline:
          type: array
          description: >-
            The bookmarks of the whole file, or else its headings or slide titles, sorted by
            `pageNumber`. It does not depend on `firstPage` or `lastPage`.
          maxItems: 2000
          items: { $ref: '#/components/schemas/OutlineEntry' }
        isSlideDeck:
          type: boolean
          description: Whether the file's pages are slides.

    OcrRequest:
      type: object
      description: Without `language`, the language is detected.
      additionalProperties: false
      required: [images]
      properties:
        images: { $ref: '#/components/schemas/Base64Images' }
        language: { $ref: '#/components/schemas/LanguageTag' }
        allowPartial:
          type: boolean
          description: If true, illegible text gives `partialCause` instead of `image_unreadable`.

    OcrResponse:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string }
        partialCause:
          type: string
          description: >-
            Present only with `allowPartial`, if an image has text that `text` lacks. `text` is
            empty if nothing was read. `illegible` includes handwriting. With several images, it is
            the cause for the first such image.
          enum: [dark, blurred, illegible]

    OralRequest:
      type: object
      additionalProperties: false
      description: Exactly one of `audio` and `answerText`.
      required: [prompt, language, referenceAnswer]
      properties:
        audio:
          type: string
          format: binary
          description: An M4A, WebM, WAV, MP3, Ogg or FLAC recording of at most 10 MB.
        answerText:
          type: string
          description: A typed answer, which is returned as `transcript`.
          maxLength: 8000
          pattern: '\S'
        allowTex: { $ref: '#/components/schemas/AllowTex' }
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

    QueueRequest:
      type: object
      additionalProperties: false
      required: [ticket]
      properties:
        ticket: { $ref: '#/components/schemas/Ticket' }

    QueueResponse:
      type: object
      description: >-
        `ticket` replaces the one that was sent. With `isReady`, `nextTicket` puts the client's next
        request at the back of the queue. An invalid or expired ticket gives only `isReady`, true.
      additionalProperties: false
      required: [isReady]
      properties:
        isReady: { type: boolean }
        ticket: { $ref: '#/components/schemas/Ticket' }
        nextTicket: { $ref: '#/components/schemas/Ticket' }

    Problem:
      type: object
      description: RFC 9457 problem details. Clients act on `code`; `detail` is for developers.
      additionalProperties: false
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
        ticket: { $ref: '#/components/schemas/Ticket' }
        isTimeout:
          type: boolean
          description: Present in a 5xx if the work did not finish within the response timeout.
        code:
          type: string
          enum:
            - invalid_request
            - not_found
            - method_not_allowed
            - payload_too_large
            - pdf_password_required
            - pdf_unreadable
            - document_encrypted
            - document_legacy
            - document_unreadable
            - image_unreadable
            - ocr_language_unsupported
            - no_speech
            - speech_language_unsupported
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
        `pdf_password_required` (missing or wrong password), `pdf_unreadable`, `document_encrypted`,
        `document_legacy` (.ppt, .doc, iWork or OpenDocument), `document_unreadable`, `image_unreadable`,
        `ocr_language_unsupported`, `no_speech` or `speech_language_unsupported`.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    TooManyRequests:
      description: >-
        `rate_limited` or `server_busy`. Send the request again after `Retry-After`. If the problem
        has a `ticket`, `/queue` keeps the request's turn.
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
