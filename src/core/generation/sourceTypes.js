const OFFICE_MIME_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';

/** In the other types, a "page" is only the text under one heading. */
export const PAGED_TYPES = ['pdf', 'pptx', 'photo'];

/** The source types that the server extracts. Released imports hold a file named `source.pdf`. */
export const UPLOADED_FILE_TYPES = {
  pdf: { methodName: 'extractPdfPages', fileName: 'source.pdf', mimeType: 'application/pdf' },
  pptx: {
    methodName: 'extractDocumentPages',
    fileName: 'source.pptx',
    mimeType: `${OFFICE_MIME_TYPE_PREFIX}.presentationml.presentation`,
  },
  docx: {
    methodName: 'extractDocumentPages',
    fileName: 'source.docx',
    mimeType: `${OFFICE_MIME_TYPE_PREFIX}.wordprocessingml.document`,
  },
};

/**
 * @param {{ type: string, title?: string | null }} source
 * @returns {boolean} Whether it is a file of notes, which has chapters and can have sections left
 *   out. False for photos, pasted text and decks.
 */
export function isDocument({ type, title }) {
  return type in UPLOADED_FILE_TYPES || type === 'markdown' || (type === 'text' && Boolean(title));
}

/**
 * @param {{ type: string }} source
 * @returns {boolean}
 */
export function hasPageNumbers({ type }) {
  return PAGED_TYPES.includes(type);
}
