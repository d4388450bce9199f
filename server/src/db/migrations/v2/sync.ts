export const syncChanges: string[] = [];
