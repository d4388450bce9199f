export const importChanges: string[] = [];
