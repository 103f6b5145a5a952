import { Command } from 'commander';
import { registerAlertCommands } from '../alerts/commands';
import { registerDepartmentCommands } from '../departments/commands';
import { registerEmergencyCommands } from '../emergency/commands';
import { registerFormCommands } from '../forms/commands';
import { registerNewsCommands } from '../news/commands';
import { registerOfficeCommands } from '../offices/commands';
import { registerContentCommands } from '../procedures/commands';
import { registerReportCommands } from '../reports/commands';
import type { CommandContext } from './command-context';

/** Rejects with a `CommanderError` for bad usage, which commander has already printed. */
export async function runOperatorCommand(context: CommandContext, args: string[]): Promise<void> {
  const program = new Command('operator')
    .description('Publishes and updates what Parvis serves')
    .exitOverride();
  registerContentCommands(program, context);
  registerDepartmentCommands(program, context);
  registerOfficeCommands(program, context);
  registerEmergencyCommands(program, context);
  registerFormCommands(program, context);
  registerNewsCommands(program, context);
  registerAlertCommands(program, context);
  registerReportCommands(program, context);
  await program.parseAsync(args, { from: 'user' });
}
