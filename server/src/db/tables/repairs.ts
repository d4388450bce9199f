import type { CompanyRow } from './columns';

export interface RepairTables {
  vendors: CompanyRow & { name: string; trade: string | null; phone: string | null };
  /** Where the files of a repair's `estimateFiles` are stored. */
  estimates: CompanyRow & { repairId: string; fileKey: string; uploaderUserId: string };
}
