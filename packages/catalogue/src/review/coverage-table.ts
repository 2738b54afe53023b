import { inRange, monthQuotas, MONTHS, wholeQuotas, type Quota } from '../rules/coverage';
import type { WrittenActivity } from '../schema';

const COLUMNS = [
  { kind: 'start', heading: 'Start', named: false },
  { kind: 'no materials', heading: 'No materials', named: false },
  { kind: 'outdoor', heading: 'Outdoor', named: false },
  { kind: 'moment', heading: 'Thinnest slot and weather', named: true },
  { kind: 'area', heading: 'Thinnest area', named: true },
  { kind: 'interest', heading: 'Thinnest interest', named: true },
];

const figure = ({ have, need }: Quota) => (have < need ? `${have}/${need}!` : `${have}`);

function aligned(rows: string[][]): string[] {
  const width = (column: number) => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(width(column)))
      .join('  ')
      .trimEnd(),
  );
}

export function coverageTable(activities: readonly WrittenActivity[]): string[] {
  const monthRows = MONTHS.map((month) => {
    const quotas = monthQuotas(activities, month)
      .filter(({ kind, need }) => kind !== 'interest' || need > 0)
      .sort((a, b) => a.have - a.need - (b.have - b.need));
    const cells = COLUMNS.map(({ kind, named }) => {
      const thinnest = quotas.find((quota) => quota.kind === kind);
      if (!thinnest) return '-';
      return named ? `${figure(thinnest)} ${thinnest.name}` : figure(thinnest);
    });
    return [`${month}`, `${inRange(activities, month).length}`, ...cells];
  });
  return [
    ...aligned([['Month', 'In range', ...COLUMNS.map(({ heading }) => heading)], ...monthRows]),
    '',
    ...aligned(wholeQuotas(activities).map((quota) => [quota.name, figure(quota)])),
    '',
    'A shortfall reads "have/need!".',
  ];
}
