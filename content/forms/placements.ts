import {
  CHECKED,
  type Area,
  type BoxesPlacement,
  type BoxGroup,
  type MarkPlacement,
  type Placement,
  type Rectangle,
  type StreetPart,
  type TextPlacement,
} from '@parvis/contract/forms/definition';

/** A rectangle, then the AcroForm field under it if the PDF has one. */
type AreaTuple = [...Rectangle, pdfField?: string];

function createArea([x, y, width, height, pdfField]: AreaTuple): Area {
  return { rectangle: [x, y, width, height], pdfField };
}

export function createBoxGroup(boxCount: number, area: AreaTuple): BoxGroup {
  return { ...createArea(area), boxCount };
}

export function placeText(
  fieldIds: string | string[],
  area: AreaTuple,
  lineCount?: number,
): TextPlacement {
  const areas: [Area] = [createArea(area)];
  return { kind: 'text', pageIndex: 0, fieldIds: [fieldIds].flat(), areas, lineCount };
}

export function placeBoxGroups(
  fieldIds: string | string[],
  areas: BoxesPlacement['areas'],
): BoxesPlacement {
  return { kind: 'boxes', pageIndex: 0, fieldIds: [fieldIds].flat(), areas };
}

export function placeBoxes(
  fieldIds: string | string[],
  boxCount: number,
  area: AreaTuple,
): BoxesPlacement {
  return placeBoxGroups(fieldIds, [createBoxGroup(boxCount, area)]);
}

export function placeDate(
  fieldId: string,
  day: AreaTuple,
  month: AreaTuple,
  year: AreaTuple,
): BoxesPlacement {
  return placeBoxGroups(fieldId, [
    createBoxGroup(2, day),
    createBoxGroup(2, month),
    createBoxGroup(4, year),
  ]);
}

/** `areas` maps an option id to its tick box. */
export function placeChoice(fieldId: string, areas: Record<string, AreaTuple>): MarkPlacement[] {
  return Object.entries(areas).map(([value, area]) => ({
    kind: 'mark',
    pageIndex: 0,
    fieldIds: [fieldId],
    areas: [createArea(area)],
    value,
  }));
}

export function placeCheckbox(fieldId: string, area: AreaTuple): MarkPlacement[] {
  return placeChoice(fieldId, { [CHECKED]: area });
}

/** The resident types `12 bis rue des Lilas` in one field, and the form has four areas for it. */
export function placeStreet(
  fieldId: string,
  areas: Record<StreetPart, AreaTuple>,
): TextPlacement[] {
  return (['number', 'extension', 'type', 'name'] as const).map((streetPart) => ({
    ...placeText(fieldId, areas[streetPart]),
    streetPart,
  }));
}

export function moveToPage(pageIndex: number, placements: Placement[]): Placement[] {
  return placements.map((placement) => ({ ...placement, pageIndex }));
}
