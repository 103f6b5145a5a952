import { departmentCodeSchema } from '@parvis/contract/departments';
import { z, type ZodType } from 'zod';
import { requireBundledDepartment } from '../departments/repository';
import { parseInput } from '../http/errors';

/** The value `none` gives null. */
export function allowNone<Value>(schema: ZodType<Value>): ZodType<Value | null> {
  return z.preprocess((value) => (value === 'none' ? null : value), schema.nullable());
}

/** Throws unless `input` is the code of an existing department, active or not. */
export function parseDepartmentCode(input: unknown): string {
  return requireBundledDepartment(parseInput(departmentCodeSchema, input)).code;
}
