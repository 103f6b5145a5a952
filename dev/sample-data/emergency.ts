import path from 'node:path';
import type { CommandContext } from '../../functions/src/cli/command-context';
import { runOperatorCommand } from '../../functions/src/cli/program';

export async function loadSampleData(context: CommandContext): Promise<void> {
  const filePath = path.join(__dirname, 'emergency/isere.csv');
  await runOperatorCommand(context, ['contacts', 'import', '--department', '38', filePath]);
}
