export const documentChanges: string[] = [];
