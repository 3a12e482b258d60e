import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import Decoder from 'autodetect-decoder-stream';
import Papa from 'papaparse';
import { unguardCell } from '../../pages/csv';
import { findHighestScore, titleScore } from './columns';
import { collectRow, FileProblem, TOP_ROWS, type Sheet, type SheetRow } from './sheet';

const SEPARATORS = [';', '\t', ','];
const SAMPLE_BYTES = 64 * 1024;

function decode(bytes: Buffer) {
  // The decoder is slow to judge, so it sees a sample from the first accent on and not all the rest.
  const consumeSize = bytes.findIndex((byte) => byte > 0x7f) + SAMPLE_BYTES;
  const parts = [bytes.subarray(0, consumeSize), bytes.subarray(consumeSize)];
  return readText(
    Readable.from(parts).pipe(
      new Decoder({ defaultEncoding: '1252', minConfidence: 0.98, consumeSize }),
    ),
  );
}

/** The one that reveals column titles. A title above them would mislead the parser's own guess. */
function separatorOf(csv: string) {
  const sample = csv.slice(0, SAMPLE_BYTES);
  const best = findHighestScore(SEPARATORS, (delimiter) =>
    titleScore(
      Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy', preview: 4 * TOP_ROWS })
        .data,
    ),
  );
  return best?.score
    ? best.option
    : Papa.parse(sample, { skipEmptyLines: 'greedy', delimitersToGuess: SEPARATORS }).meta
        .delimiter;
}

export async function readCsv(bytes: Buffer): Promise<Sheet> {
  const csv = (await decode(bytes)).replace(/\r\n?/g, '\n');
  if (csv.includes('\0') || /^\s*(%PDF|<)/.test(csv))
    throw new FileProblem((text) => text.otherFormat);

  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(csv, {
    delimiter: separatorOf(csv),
    newline: '\n',
    // Fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step({ data, errors }) {
      number++;
      // An open quote would swallow the people after it.
      if (errors.length > 0) throw new FileProblem((text) => text.openQuote(number));
      collectRow(rows, number, data.map(unguardCell));
    },
  });
  return { name: '', rows };
}
