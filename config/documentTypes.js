/** The files that "Open in Unlatch" is offered for. iOS does not define those with `extensions`. */
const DOCUMENT_TYPES = [
  { name: 'PDF', typeIdentifier: 'com.adobe.pdf', mimeTypes: ['application/pdf'] },
  {
    name: 'PowerPoint',
    typeIdentifier: 'org.openxmlformats.presentationml.presentation',
    mimeTypes: ['application/vnd.openxmlformats-officedocument.presentationml.presentation'],
  },
  {
    name: 'Word',
    typeIdentifier: 'org.openxmlformats.wordprocessingml.document',
    mimeTypes: ['application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  },
  { name: 'Text', typeIdentifier: 'public.plain-text', mimeTypes: ['text/plain'] },
  {
    name: 'Delimited text',
    typeIdentifier: 'public.delimited-values-text',
    mimeTypes: ['text/csv', 'text/comma-separated-values', 'text/tab-separated-values'],
  },
  {
    name: 'Markdown',
    typeIdentifier: 'net.daringfireball.markdown',
    mimeTypes: ['text/markdown'],
    extensions: ['md', 'markdown'],
    parentIdentifier: 'public.plain-text',
  },
  {
    name: 'Anki package',
    typeIdentifier: 'app.unlatch.anki-package',
    // Android has no type for these extensions, so most apps report them as a byte stream.
    mimeTypes: ['application/apkg', 'application/colpkg', 'application/octet-stream'],
    extensions: ['apkg', 'colpkg'],
    parentIdentifier: 'public.data',
  },
];

exports.DOCUMENT_MIME_TYPES = DOCUMENT_TYPES.flatMap(({ mimeTypes }) => mimeTypes);

exports.DOCUMENT_INFO_PLIST = {
  // iOS then hands over a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: DOCUMENT_TYPES.map(({ name, typeIdentifier }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [typeIdentifier],
  })),
  UTImportedTypeDeclarations: DOCUMENT_TYPES.filter(({ extensions }) => extensions).map((type) => ({
    UTTypeIdentifier: type.typeIdentifier,
    UTTypeDescription: type.name,
    UTTypeConformsTo: [type.parentIdentifier],
    UTTypeTagSpecification: { 'public.filename-extension': type.extensions },
  })),
};

exports.DOCUMENT_INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: exports.DOCUMENT_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
};
