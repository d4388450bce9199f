import type { Command } from 'commander';

export function addDocumentCommands(_program: Command): void {}
