import { parse } from 'papaparse';
import readWorkbook from 'read-excel-file/node';

/** Returns the rows of each sheet as objects keyed by heading. */
export async function readSheets(bytes) {
  const entries = (await readWorkbook(bytes)).map(({ sheet, data: [headings, ...rows] }) => [
    sheet,
    rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [heading, cells[index]]))),
  ]);
  return Object.fromEntries(entries);
}

export function readCsvRows(bytes) {
  return parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}
