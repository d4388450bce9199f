export const importSchema: string[] = [];
