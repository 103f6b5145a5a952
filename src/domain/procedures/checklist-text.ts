import type { ResolvedProcedure } from '@parvis/contract/procedures/resolve';
import type { Procedure } from '@parvis/contract/procedures/schema';

/** The checklist as plain text, for the share sheet. */
export function formatChecklistText(
  { title, source }: Procedure,
  { requiredDocs }: ResolvedProcedure,
  doneDocs: string[],
): string {
  const lines = requiredDocs.map(({ id, label, detail }) =>
    [`${doneDocs.includes(id) ? '☑' : '☐'} ${label}`, detail].filter(Boolean).join(' – '),
  );
  return [title, '', ...lines, '', source.url].join('\n');
}
