import type { ContentItem, ContentSection, EmailContent } from './content';
import { EMAIL_STRINGS } from './strings';

function joinLines(lines: (string | undefined)[], separator = '\n'): string {
  return lines.filter(Boolean).join(separator);
}

function renderItem({ title, detail, link }: ContentItem, marker: string): string {
  const indent = ' '.repeat(marker.length + 1);
  return `${marker} ${joinLines([title, detail, link?.label, link?.url], `\n${indent}`)}`;
}

function renderSection({ title, marker, items }: ContentSection): string {
  const renderedItems = items.map((item, index) =>
    renderItem(item, { checkbox: '[ ]', number: `${index + 1}.`, bullet: '-' }[marker]),
  );
  return joinLines([title.toUpperCase(), ...renderedItems]);
}

export function renderText(content: EmailContent): string {
  const { title, summary, introduction, facts, warning, sections, source, language } = content;
  const paragraphs = [
    joinLines([title.toUpperCase(), summary]),
    introduction,
    ...facts.map(({ label, value, detail }) => joinLines([label.toUpperCase(), value, detail])),
    joinLines([warning?.title, warning?.text]),
    ...sections.map(renderSection),
    joinLines([source.text, source.url]),
    EMAIL_STRINGS[language].footer,
  ];
  return `${joinLines(paragraphs, '\n\n')}\n`;
}
