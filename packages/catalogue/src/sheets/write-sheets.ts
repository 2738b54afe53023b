import { stringify } from 'csv-stringify/sync';
import ExcelJS from 'exceljs';
import { ID, ROW_CODE, STATUS, type Column, type Layout, type Values } from './columns';
import { INSTRUCTIONS } from './instructions';

export interface Table {
  layout: Layout;
  rows: Values[];
}

/** Empty rows at the bottom that get the drop-downs too. */
const SPARE_ROWS = 200;
const LINE_POINTS = 15;
const TALLEST_ROW_POINTS = 409;
const BOLD = { name: 'Calibri', size: 11, bold: true };
const WRAPPED = { wrapText: true, vertical: 'top' } as const;
const shaded = (argb: string): ExcelJS.Fill => ({
  type: 'pattern',
  pattern: 'solid',
  fgColor: { argb },
});

const headings = ({ columns }: Layout) => columns.map(({ heading }) => heading);

const cellsOf = ({ layout, rows }: Table) =>
  rows.map((values) =>
    layout.columns.map(({ field, format }) =>
      field in values ? format.write(values[field]) : null,
    ),
  );

/** The byte-order mark tells Excel that the file is UTF-8. */
export const csvText = (table: Table) =>
  stringify([headings(table.layout), ...cellsOf(table)], { bom: true, escape_formulas: true });

/** LibreOffice doesn't fit these rows to their wrapped text, so their height is estimated. */
function fitRows(sheet: ExcelJS.Worksheet) {
  sheet.eachRow((row) => {
    let tallest = 1;
    row.eachCell(({ text }, place) => {
      const perLine = (sheet.getColumn(place).width ?? 1) * 0.9;
      const lines = text.split('\n').map((line) => Math.ceil(line.length / perLine));
      tallest = Math.max(
        tallest,
        lines.reduce((sum, count) => sum + count),
      );
    });
    row.height = Math.min((tallest + 0.5) * LINE_POINTS, TALLEST_ROW_POINTS);
  });
}

function columnStyle(column: Column): Partial<ExcelJS.Style> {
  const isBookkeeping = [STATUS, ID, ROW_CODE].some((other) => other === column);
  // "@" is the Text format, in which whatever is typed stays text, even "=" or "3-5".
  return {
    alignment: WRAPPED,
    numFmt: column.format.numeric ? '0' : '@',
    ...(isBookkeeping && { fill: shaded('FFE7E7E7') }),
  };
}

function fillSheet(sheet: ExcelJS.Worksheet, table: Table, choiceSheet: ExcelJS.Worksheet) {
  const { columns } = table.layout;
  sheet.columns = columns.map((column) => ({
    header: column.heading,
    width: column.width,
    style: columnStyle(column),
  }));
  sheet.views = [{ state: 'frozen', xSplit: 2, ySplit: 1 }];
  sheet.getRow(1).eachCell((cell) => {
    cell.style = { alignment: WRAPPED, font: BOLD, fill: shaded('FFDCE9F7') };
  });
  sheet.addRows(cellsOf(table));
  fitRows(sheet);
  sheet.autoFilter = { from: 'A1', to: { row: sheet.rowCount, column: columns.length } };

  // ExcelJS leaves this out of its types. The typed way sets one rule for each cell.
  const { dataValidations } = sheet as unknown as {
    dataValidations: { add(range: string, rule: ExcelJS.DataValidation): void };
  };
  columns.forEach(({ heading, format: { choices, several } }, place) => {
    if (!choices) return;
    const list = choiceSheet.getColumn(choiceSheet.columnCount + 1);
    list.values = [`${sheet.name}: ${heading}`, ...choices];
    list.width = 42;
    const { letter } = sheet.getColumn(place + 1);
    dataValidations.add(`${letter}2:${letter}${sheet.rowCount + SPARE_ROWS}`, {
      type: 'list',
      allowBlank: true,
      formulae: [`Choices!$${list.letter}$2:$${list.letter}$${choices.length + 1}`],
      showErrorMessage: !several,
      error: 'Choose one from the list.',
    });
  });
}

export async function xlsxBytes(tables: readonly Table[]): Promise<Uint8Array> {
  const workbook = new ExcelJS.Workbook();
  const instructions = workbook.addWorksheet('Instructions');
  instructions.columns = [
    { width: 30, style: { alignment: WRAPPED, font: BOLD } },
    { width: 105, style: { alignment: WRAPPED } },
  ];
  instructions.addRows(INSTRUCTIONS);
  fitRows(instructions);
  const sheets = tables.map((table) => ({
    table,
    sheet: workbook.addWorksheet(table.layout.name),
  }));
  const choiceSheet = workbook.addWorksheet('Choices');
  for (const { sheet, table } of sheets) fillSheet(sheet, table, choiceSheet);
  choiceSheet.getRow(1).font = BOLD;
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
