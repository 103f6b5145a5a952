import type { CommandContext } from '../../functions/src/cli/command-context';
import { refreshSources } from '../../functions/src/news/import-feeds';

export function loadSampleData(context: CommandContext): Promise<void> {
  return refreshSources(context);
}
