import { findResumeSummary } from '../../../src/domain/procedures/resume-summary';
import { getProcedure } from '../../support/procedures';

const passport = getProcedure('passport-adult-renewal');
const sale = getProcedure('vehicle-sale');

function createChecklist(procedure, updatedAt, doneDocs = [procedure.requiredDocs[0].id]) {
  return { procedureId: procedure.id, doneDocs, caseAnswers: {}, updatedAt };
}

const olderChecklist = createChecklist(passport, '2027-01-10T08:00:00Z');

it('summarises the most recently changed checklist', () => {
  const checklists = [olderChecklist, createChecklist(sale, '2027-01-11T08:00:00Z')];
  expect(findResumeSummary([passport, sale], checklists)).toMatchObject({
    procedureId: sale.id,
    doneCount: 1,
  });
});

it('skips a checklist that was reset', () => {
  const checklists = [olderChecklist, createChecklist(sale, '2027-01-11T08:00:00Z', [])];
  expect(findResumeSummary([passport, sale], checklists).procedureId).toBe(passport.id);
});

it('skips a procedure that left the catalogue', () => {
  expect(findResumeSummary([sale], [olderChecklist])).toBeNull();
});
