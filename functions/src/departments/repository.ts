import { DEPARTMENTS } from '@parvis/content/departments';
import type { Department } from '@parvis/contract/departments';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';

export const DEPARTMENT_COLLECTION = 'departments';

export interface DepartmentRecord extends Department {
  /** Receives citizen reports. Never served to the app. */
  dutyEmail?: string;
}

/** The department without the operator's changes. Throws a 404 for an unknown `code`. */
export function requireBundledDepartment(code: string): Department {
  const department = DEPARTMENTS.find((candidate) => candidate.code === code);
  if (department) return department;
  throw new HttpError(404, 'unknown_department', `Department ${code} does not exist`, {
    field: 'departmentCode',
  });
}

export async function listDepartments({ firestore }: ServerContext): Promise<DepartmentRecord[]> {
  const { docs } = await firestore.collection(DEPARTMENT_COLLECTION).get();
  const changesByCode = new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  return DEPARTMENTS.map((defaults) => ({ ...defaults, ...changesByCode.get(defaults.code) }));
}

/** Throws a 404 for an unknown `code`. */
export async function getDepartment(
  { firestore }: ServerContext,
  code: string,
): Promise<DepartmentRecord> {
  const defaults = requireBundledDepartment(code);
  const snapshot = await firestore.collection(DEPARTMENT_COLLECTION).doc(code).get();
  return { ...defaults, ...snapshot.data() };
}

/** Throws a 404 for an unknown or inactive `code`. */
export async function getActiveDepartment(
  context: ServerContext,
  code: string,
): Promise<DepartmentRecord> {
  const department = await getDepartment(context, code);
  if (department.active) return department;
  throw new HttpError(404, 'inactive_department', `Department ${code} is not active`, {
    field: 'departmentCode',
  });
}

export async function updateDepartment(
  { firestore }: ServerContext,
  code: string,
  changes: Partial<DepartmentRecord>,
): Promise<void> {
  requireBundledDepartment(code);
  await firestore.collection(DEPARTMENT_COLLECTION).doc(code).set(changes, { merge: true });
}
