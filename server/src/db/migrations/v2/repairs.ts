export const repairChanges: string[] = [];
