import type { CompanyRow } from './columns';

export interface RepairTables {
  vendors: CompanyRow & { name: string; trade: string | null; phone: string | null };
  estimates: CompanyRow & {
    repairId: string;
    fileKey: string;
    fileName: string;
    mime: string;
    sizeBytes: number;
    createdBy: string;
    createdAt: string;
  };
}
