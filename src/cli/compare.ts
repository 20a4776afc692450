import { Command } from 'commander';

export const compareCommand = new Command('compare')
  .description('tell which of two sets of groups is tighter')
  .argument('<a.jsonl>', 'results of analyze --json')
  .argument('<b.jsonl>', 'results to compare them with')
  .option('--json', 'print one line of JSON')
  .action(async (pathA: string, pathB: string, { json }: { json?: boolean }) => {
    const { readResults } = await import('./compareInput');
    const { comparisonJson, comparisonText, warningsAbout } = await import('./compareOutput');
    const files = [await readResults(pathA), await readResults(pathB)] as const;
    for (const warning of warningsAbout(files)) console.error(`warning: ${warning}`);
    console.log(json ? JSON.stringify(comparisonJson(files)) : comparisonText(files));
  });
