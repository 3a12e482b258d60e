import { strToU8, zipSync } from 'fflate';
import { columnLetter } from '../import/columns';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const cellXml = (value, address) =>
  typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;

const sheetXml = (rows) =>
  `<worksheet xmlns="${MAIN}"><sheetData>${rows
    .map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((value, column) => cellXml(value, columnLetter(column) + (row + 1))).join('')}</row>`,
    )
    .join('')}</sheetData></worksheet>`;

/** A small .xlsx file from `{ 'Sheet name': rows }`. The options list sheet names. */
export function createWorkbook(sheets, { hiddenSheets = [], chartSheets = [] } = {}) {
  const names = Object.keys(sheets);
  const parts = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATION}"><sheets>${names
      .map(
        (name, index) =>
          `<sheet name="${name}" state="${hiddenSheets.includes(name) ? 'hidden' : 'visible'}" sheetId="${index + 1}" r:id="rId${index}"/>`,
      )
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names
      .map(
        (name, index) =>
          `<Relationship Id="rId${index}" Type="${RELATION}/${chartSheets.includes(name) ? 'chartsheet' : 'worksheet'}" Target="worksheets/sheet${index}.xml"/>`,
      )
      .join('')}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, index) => [`xl/worksheets/sheet${index}.xml`, sheetXml(sheets[name])]),
    ),
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
      level: 1,
    }),
  );
}
