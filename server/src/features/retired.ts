import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { CompanyTables } from '../db/tables';

/** Lists of open work, and so Home's counts, leave out retired buildings. `column` holds the id. */
export function isStillManaged(column: `${string}.propertyId`): Expression<SqlBool> {
  const eb = expressionBuilder<CompanyTables>();
  const retired = eb
    .selectFrom('properties as retired')
    .select('retired.id')
    .where('retired.archived', '=', sql.lit(1));
  return eb(sql.ref<string>(column), 'not in', retired);
}
