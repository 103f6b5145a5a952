import type { Command } from 'commander';
import type { CommandContext } from '../cli/command-context';

export function registerFormCommands(_program: Command, _context: CommandContext): void {}
