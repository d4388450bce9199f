export const visitChanges: string[] = [];
