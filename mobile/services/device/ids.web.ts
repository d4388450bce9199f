/** `crypto.randomUUID` exists only under HTTPS, and an office network may serve plain HTTP. */
export function newId(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place, index: number) => {
    const digit = (digits[index] ?? 0) % 16;
    return (place === 'y' ? 8 + (digit % 4) : digit).toString(16);
  });
}
