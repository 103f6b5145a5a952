import {
  AnnotationFlags,
  drawObject,
  PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  PDFWidgetAnnotation,
  popGraphicsState,
  pushGraphicsState,
  translate,
  type PDFDocument,
  type PDFPage,
} from 'pdf-lib';

/** The annotations that show AcroForm fields on `page`. */
export function listWidgets(page: PDFPage): PDFWidgetAnnotation[] {
  return (page.node.Annots()?.asArray() ?? [])
    .map((reference) => page.doc.context.lookup(reference))
    .filter((annotation) => annotation instanceof PDFDict)
    .filter((annotation) => annotation.get(PDFName.of('Subtype')) === PDFName.of('Widget'))
    .map((annotation) => PDFWidgetAnnotation.fromDict(annotation));
}

function findBlankAppearance({ dict }: PDFWidgetAnnotation): PDFRef | undefined {
  const appearances = dict.lookupMaybe(PDFName.of('AP'), PDFDict);
  const states = appearances?.lookup(PDFName.of('N'));
  const reference =
    states instanceof PDFDict ? states.get(PDFName.of('Off')) : appearances?.get(PDFName.of('N'));
  const isStream = dict.context.lookup(reference) instanceof PDFStream;
  return isStream && reference instanceof PDFRef ? reference : undefined;
}

/**
 * Turns the fields into page content, so that every viewer and printer shows the same page.
 * `PDFForm.flatten` throws on a field without an appearance, and most fields of a Cerfa have none.
 */
export function flattenBlankFields(document: PDFDocument): void {
  for (const page of document.getPages()) {
    for (const widget of listWidgets(page)) {
      const appearance = findBlankAppearance(widget);
      if (!appearance || !widget.hasFlag(AnnotationFlags.Print)) continue;
      const { x, y } = widget.getRectangle();
      const name = page.node.newXObject('Widget', appearance);
      page.pushOperators(
        pushGraphicsState(),
        translate(x, y),
        drawObject(name),
        popGraphicsState(),
      );
    }
    page.node.delete(PDFName.of('Annots'));
  }
  // The XFA layer, its scripts and the signed usage rights all describe the blank form.
  for (const key of ['AcroForm', 'Names', 'Perms']) document.catalog.delete(PDFName.of(key));
}
