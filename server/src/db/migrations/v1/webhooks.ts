export const webhookSchema: string[] = [];
