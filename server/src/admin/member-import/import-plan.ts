import type { User } from '../../users/users.schemas.js';
import type { CreateUserRequest } from '../admin-users.schemas.js';
import type { ImportRowError } from './member-import.schemas.js';
import type { ParsedRow } from './member-row.js';

const UNIQUE_COLUMNS = ['email', 'extension'] as const;

export interface ImportPlan {
  newMembers: CreateUserRequest[];
  existingCount: number;
  /** Ascending by row. */
  rowErrors: ImportRowError[];
}

/** Decides for each row whether it is new, already has an account, or conflicts with a row or an account. */
export function planImport(rows: ParsedRow[], accounts: Pick<User, 'email' | 'extension'>[]): ImportPlan {
  const existingEmails = new Set(accounts.map(({ email }) => email));
  const takenExtensions = new Set(accounts.map(({ extension }) => extension));
  const firstRowNumbers = { email: new Map<string, number>(), extension: new Map<string, number>() };
  const plan: ImportPlan = { newMembers: [], existingCount: 0, rowErrors: [] };

  for (const row of rows) {
    const { rowNumber, member, email } = row;
    const hasAccount = email !== undefined && existingEmails.has(email);
    const errors = [...row.errors];
    for (const column of UNIQUE_COLUMNS) {
      const value = row[column];
      if (value === undefined) {
        continue;
      }
      const firstRowNumber = firstRowNumbers[column].get(value) ?? rowNumber;
      firstRowNumbers[column].set(value, firstRowNumber);
      if (firstRowNumber !== rowNumber) {
        errors.push({ code: 'duplicate', rowNumber, column, value, firstRowNumber });
      } else if (column === 'extension' && !hasAccount && takenExtensions.has(value)) {
        errors.push({ code: 'taken', rowNumber, column, value });
      }
    }

    if (member === null || errors.length > 0) {
      plan.rowErrors.push(...errors);
    } else if (hasAccount) {
      plan.existingCount += 1;
    } else {
      plan.newMembers.push(member);
    }
  }
  return plan;
}
