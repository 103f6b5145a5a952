// Everything that needs pdf-lib. Load this module with `import()`, on first use.
export { createAnswerSheet } from '../forms/answer-sheet';
export { fillForm } from '../forms/fill-form';
export { createDocumentPdf } from '../vault/document-pdf';
