import { plural } from '@planner/shared';
import { InvalidArgumentError, type Command } from 'commander';
import { checkSource, withdrawalGaps } from '../check';
import { findingLine } from '../finding';
import { loadSource, offered, valuesOf } from '../load';
import { coverageTable } from '../review/coverage-table';
import { drawSample } from '../review/sample';
import { closestPairs } from '../review/similar';
import { entryYaml } from '../yaml-text';

function count(text: string): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number, 1 or more.');
}

export function addReviewCommands(program: Command, folder: () => string) {
  const readableActivities = () => {
    const source = loadSource(folder());
    for (const finding of source.unreadable) console.error(`Left out: ${findingLine(finding)}`);
    return offered(source);
  };

  program
    .command('check')
    .description('check every activity and guide against the rules')
    .option('--release', 'also require the full counts, coverage and guides')
    .action((options: { release?: boolean }) => {
      const source = loadSource(folder());
      const findings = checkSource(source, options);
      for (const finding of findings) console.log(findingLine(finding));
      for (const gap of options.release ? withdrawalGaps(source) : []) {
        console.log(`Note, after withdrawals: ${findingLine(gap)}`);
      }
      const activities = plural(source.activities.length, 'activity', 'activities');
      const guides = plural(source.guides.length, 'guide');
      console.log(`Checked ${activities} and ${guides}: ${plural(findings.length, 'problem')}.`);
      if (findings.length > 0) process.exitCode = 1;
    });

  program
    .command('coverage')
    .description('print how many activities there are for each month of age')
    .action(() => console.log(coverageTable(valuesOf(readableActivities())).join('\n')));

  program
    .command('similar')
    .description('list the pairs of activities with the most similar words')
    .option('--top <count>', 'how many pairs', count, 150)
    .action(({ top }: { top: number }) => {
      for (const { score, pair } of closestPairs(readableActivities(), top)) {
        console.log(score.toFixed(2));
        for (const { file, value } of pair) {
          const ages = `${value.minAgeMonths}-${value.maxAgeMonths} months`;
          console.log(`  ${value.id} (${ages}, ${file}): ${value.summary}`);
        }
      }
    });

  program
    .command('sample')
    .description('print a random draw of activities in full')
    .argument('<count>', 'how many activities', count)
    .requiredOption('--seed <text>', 'the same seed gives the same draw')
    .action((size: number, { seed }: { seed: string }) => {
      for (const { file, value } of drawSample(readableActivities(), size, seed)) {
        console.log(`# ${file}\n${entryYaml(value)}`);
      }
    });
}
