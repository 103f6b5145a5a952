/** Field id to the text typed, the id of the chosen option, or `CHECKED`. */
export type FormValues = Record<string, string>;

/** The value of a ticked checkbox. An unticked one is `''`. */
export const CHECKED = 'yes';

/** Field id to accepted values. Holds when each of these earlier fields has one of its values. */
export type FieldCondition = Record<string, string[]>;

export type TextType =
  | 'text'
  | 'name'
  | 'code'
  | 'paragraph'
  | 'date'
  | 'time'
  | 'integer'
  | 'plate'
  | 'vin'
  | 'formulaNumber'
  | 'postcode'
  | 'department'
  | 'siret'
  | 'phone'
  | 'email'
  | 'website';

export type Autofill =
  | 'family-name'
  | 'given-name'
  | 'organization'
  | 'street-address'
  | 'postal-address-extended'
  | 'postal-code'
  | 'postal-address-locality'
  | 'country'
  | 'tel'
  | 'email';

interface BaseField {
  /** Stored in drafts, so it never changes once released. */
  id: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  defaultValue?: string;
  when?: FieldCondition;
}

export interface TextFormField extends BaseField {
  type: TextType;
  maxLength?: number;
  autofill?: Autofill;
  /** `yearFromSignature` counts from the field `signature_date`, or from today if it is empty. */
  dateRange?: 'past' | 'minorBirth' | 'yearFromSignature';
  /** For a `postcode`, which has no fixed format when this field names another country. */
  countryFieldId?: string;
}

export interface ChoiceFormField extends BaseField {
  type: 'choice';
  /** Option id to label. */
  options: Record<string, string>;
}

export interface CheckboxFormField extends BaseField {
  type: 'checkbox';
}

export type FormField = TextFormField | ChoiceFormField | CheckboxFormField;

/** A person or vehicle, whose field ids are `${prefix}_${key}` with the same keys in each form. */
export interface FormSubject {
  kind: 'person' | 'vehicle';
  prefix: string;
}

export interface FormSection {
  id: string;
  title: string;
  description?: string;
  /** The step offers to copy this subject from another draft. */
  subject?: FormSubject;
  when?: FieldCondition;
  fields: FormField[];
}

/** In PDF points, from the bottom left corner of the page. Text sits on its bottom edge. */
export type Rectangle = [x: number, y: number, width: number, height: number];

export interface Area {
  rectangle: Rectangle;
  /** The last segment of the name of the AcroForm field under `rectangle`. None in a flat PDF. */
  pdfField?: string;
}

export interface BoxGroup extends Area {
  boxCount: number;
}

export type StreetPart = 'number' | 'extension' | 'type' | 'name';

interface BasePlacement {
  pageIndex: number;
  /** Their values are joined with a space. */
  fieldIds: string[];
}

export interface TextPlacement extends BasePlacement {
  kind: 'text';
  areas: [Area];
  /** The number of ruled lines, 1 by default. */
  lineCount?: number;
  streetPart?: StreetPart;
}

export interface BoxesPlacement extends BasePlacement {
  kind: 'boxes';
  /** From left to right on one line. */
  areas: [BoxGroup, ...BoxGroup[]];
  /** The start of every value, which the blank form already prints before the boxes. */
  preprintedText?: string;
}

export interface MarkPlacement extends BasePlacement {
  kind: 'mark';
  areas: [Area];
  /** The area is ticked when the field has this value. */
  value: string;
}

export type Placement = TextPlacement | BoxesPlacement | MarkPlacement;

export interface FormDefinition {
  code: string;
  /** The only version of the PDF that `placements` are valid for. */
  version: string;
  title: string;
  /** Every page is A4 portrait. */
  pageCount: number;
  /** Their values name a draft in a list. */
  summaryFieldIds: string[];
  /** What the resident does with the printed form. */
  instructions: string;
  sections: FormSection[];
  placements: Placement[];
}

/** `15776*02`, as the form prints it. */
export function formatFormReference(form: { code: string; version: string }): string {
  return `${form.code}*${form.version}`;
}
