import type { CompanyRow } from './columns';

export interface DocumentTables {
  /** A company has at most one row. The logo is a small PNG in base64. */
  letterheads: CompanyRow & { phone: string | null; address: string | null; logo: string | null };
  /** A building's counts from `day` until its next row. `id` is the property's. */
  occupancies: CompanyRow & { day: string; unitCount: number; occupiedCount: number };
  /** Kept only so that owners' documents go on masking the name. `id` is the property's. */
  formerTenants: CompanyRow & { tenantLabel: string };
}
