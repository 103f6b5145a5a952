import type { CommandContext } from '../../functions/src/cli/command-context';
import { runOperatorCommand } from '../../functions/src/cli/program';

export async function loadSampleData(context: CommandContext): Promise<void> {
  const dutyEmail = 'permanence@isere.example';
  await runOperatorCommand(context, ['content', 'publish']);
  await runOperatorCommand(context, ['departments', 'update', '38', '--duty-email', dutyEmail]);
}
