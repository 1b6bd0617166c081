export function assertEmpty(items: string[], message: string): void {
  if (items.length > 0) {
    throw new Error(`${message}:\n${items.join('\n')}`);
  }
}
