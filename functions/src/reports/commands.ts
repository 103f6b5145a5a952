import type { Command } from 'commander';
import type { CommandContext } from '../cli/command-context';

export function registerReportCommands(_program: Command, _context: CommandContext): void {}
