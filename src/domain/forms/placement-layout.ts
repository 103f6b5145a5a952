import type { FormValues, Placement } from '@parvis/contract/forms/definition';
import { splitStreet } from './street';
import { layOutBoxes, layOutMark, layOutText, type MeasureText, type TextRun } from './text-layout';

/** What to draw for `placement`. `values` are those of `getPrintedValues`. */
export function layOutPlacement(
  placement: Placement,
  values: FormValues,
  measureText: MeasureText,
): TextRun[] {
  const value = placement.fieldIds.flatMap((fieldId) => values[fieldId] ?? []).join(' ');
  const [{ rectangle }] = placement.areas;
  switch (placement.kind) {
    case 'mark':
      return value === placement.value ? [layOutMark(rectangle, measureText)] : [];
    case 'boxes': {
      const text = value.slice(placement.preprintedText?.length);
      return layOutBoxes(text, placement.areas, measureText);
    }
    case 'text': {
      const text = placement.streetPart ? splitStreet(value)[placement.streetPart] : value;
      return text ? layOutText(text, rectangle, placement.lineCount ?? 1, measureText) : [];
    }
  }
}
