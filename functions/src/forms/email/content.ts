import { formatFormReference } from '@parvis/contract/forms/definition';
import type { Language } from '@parvis/contract/primitives';
import { formatFee } from '@parvis/contract/procedures/format';
import type { ResolvedProcedure } from '@parvis/contract/procedures/resolve';
import type { OnlineOption, Procedure, ProcedureForm } from '@parvis/contract/procedures/schema';
import { getFormFilename } from '../sources';
import { EMAIL_STRINGS, type EmailStrings } from './strings';

export interface ResidentCase {
  procedure: Procedure;
  resolved: ResolvedProcedure;
  language: Language;
}

export interface ContentItem {
  title?: string;
  detail?: string;
  link?: { label: string; url: string };
}

export interface ContentSection {
  title: string;
  marker: 'checkbox' | 'number' | 'bullet';
  items: ContentItem[];
}

export interface Fact {
  label: string;
  value: string;
  detail?: string;
}

/** What the HTML, the text alternative and the checklist PDF each lay out. */
export interface EmailContent {
  language: Language;
  subject: string;
  title: string;
  summary: string;
  introduction: string;
  checklistFilename: string;
  facts: Fact[];
  /** Says that the list is the common one; null once every question is answered. */
  warning: { title: string; text: string } | null;
  sections: ContentSection[];
  source: { text: string; url: string };
}

const DATE_LOCALES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB' };

function formatSourceDate(date: string, language: Language): string {
  return new Date(date).toLocaleDateString(DATE_LOCALES[language], { timeZone: 'UTC' });
}

function listFacts({ procedure, resolved, language }: ResidentCase): Fact[] {
  const strings = EMAIL_STRINGS[language];
  const { fee, answerSummaries } = resolved;
  const facts: Fact[] = [];
  if (answerSummaries.length > 0) {
    facts.push({ label: strings.situation, value: answerSummaries.join(' · ') });
  }
  if (fee) facts.push({ label: strings.fee, value: formatFee(fee, language), detail: fee.detail });
  if (procedure.timing) facts.push({ label: strings.timing, value: procedure.timing });
  return facts;
}

function createWarning({ resolved, language }: ResidentCase): EmailContent['warning'] {
  const { unansweredCount, answerSummaries } = resolved;
  if (unansweredCount === 0) return null;
  const { title, text, partialText } = EMAIL_STRINGS[language].commonList;
  return { title, text: answerSummaries.length > 0 ? partialText(unansweredCount) : text };
}

function createFormItem(
  form: ProcedureForm,
  isAttached: boolean,
  strings: EmailStrings,
): ContentItem {
  const title = `${form.title} (Cerfa\u00A0${formatFormReference(form)})`;
  return isAttached
    ? { title, detail: strings.attachedForm(getFormFilename(form)) }
    : { title, detail: strings.linkedForm, link: { label: strings.downloadForm, url: form.url } };
}

function createOnlineOptionItem(option: OnlineOption): ContentItem {
  return option.kind === 'appointment_phone'
    ? { title: option.label, detail: option.phone }
    : { link: { label: option.label, url: option.url } };
}

function listSections(
  { procedure, resolved, language }: ResidentCase,
  attachedFormCodes: string[],
): ContentSection[] {
  const strings = EMAIL_STRINGS[language];
  const officialLink = { label: strings.officialPage, url: procedure.source.url };
  const attachedFormUrls = resolved.forms
    .filter(({ code }) => attachedFormCodes.includes(code))
    .map(({ url }) => url);
  const sections: ContentSection[] = [
    {
      title: strings.documents(resolved.requiredDocs.length),
      marker: 'checkbox',
      items: resolved.requiredDocs.map(({ label, detail, url }) => ({
        title: label,
        detail,
        link:
          url && !attachedFormUrls.includes(url) ? { label: strings.getDocument, url } : undefined,
      })),
    },
    {
      title: strings.omittedCases,
      marker: 'bullet',
      items: procedure.omittedCases ? [{ detail: procedure.omittedCases, link: officialLink }] : [],
    },
    {
      title: strings.forms(resolved.forms.length),
      marker: 'bullet',
      items: resolved.forms.map((form) =>
        createFormItem(form, attachedFormCodes.includes(form.code), strings),
      ),
    },
    { title: strings.steps, marker: 'number', items: resolved.steps },
    {
      title: strings.links,
      marker: 'bullet',
      items: resolved.onlineOptions.map(createOnlineOptionItem),
    },
    {
      title: strings.notices,
      marker: 'bullet',
      items: resolved.notices.map(({ text }) => ({ detail: text })),
    },
  ];
  return sections.filter(({ items }) => items.length > 0);
}

export function createContent(
  residentCase: ResidentCase,
  attachedFormCodes: string[],
): EmailContent {
  const { procedure, resolved, language } = residentCase;
  const strings = EMAIL_STRINGS[language];
  const introduction = strings.introduction(attachedFormCodes.length);
  const linkedFormCount = resolved.forms.length - attachedFormCodes.length;
  return {
    language,
    subject: strings.subject(procedure.title),
    title: procedure.title,
    summary: procedure.summary,
    introduction:
      linkedFormCount > 0
        ? `${introduction} ${strings.linkedForms(linkedFormCount)}`
        : introduction,
    checklistFilename: strings.checklistFilename,
    facts: listFacts(residentCase),
    warning: createWarning(residentCase),
    sections: listSections(residentCase, attachedFormCodes),
    source: {
      text: strings.source(formatSourceDate(procedure.source.updatedOn, language)),
      url: procedure.source.url,
    },
  };
}
