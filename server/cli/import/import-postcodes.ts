import type { z } from 'zod';
import { staffCatalogueRoutes } from '../../../core/contract/staff-catalogue';
import { OperatorError } from '../../config/operator-error';
import type { PostcodeOptions } from '../postcodes';
import { readNamedFile } from '../read-file';
import { createStaffClient, print } from '../staff-client';
import { sendInBatches } from './batches';
import { decodeText, wrongEncoding } from '../../formats/tables/decode-text';
import { describeRefusals } from './report';
import type { RowProblem } from '../../formats/tables/table';

const BATCH_SIZE = 2000;
// Country, postcode, place, three pairs of region name and code, latitude, longitude, accuracy.
const COLUMN = { country: 0, postcode: 1, name: 2, lat: 9, lng: 10 };

const postcodeInput = staffCatalogueRoutes['POST /staff/postcodes'].body.shape.items.element;
type Postcode = z.output<typeof postcodeInput>;

export async function importPostcodes(file: string, options: PostcodeOptions): Promise<void> {
  const client = createStaffClient(options);
  const { postcodes, refused } = await readPostcodes(file, options.encoding);
  if (postcodes.length === 0) {
    throw new OperatorError(`${file} is not a GeoNames postal code file, which has 12 columns separated by tabs.`);
  }

  const written = refused.length === 0 || options.skipBadRows === true;
  const toSave = written ? postcodes : [];
  await sendInBatches(toSave, { size: BATCH_SIZE }, (items) =>
    client.call('POST /staff/postcodes', { body: { items } }),
  );

  const summary = `Rows loaded: ${toSave.length}. Refused rows: ${refused.length}.`;
  print(options, { written, loaded: toSave.length, refused }, [...describeRefusals(refused), summary].join('\n'));
  if (!written) throw new OperatorError('Nothing was written. Mend the refused rows, or pass --skip-bad-rows.');
}

async function readPostcodes(
  file: string,
  encoding: string,
): Promise<{ postcodes: Postcode[]; refused: RowProblem[] }> {
  const { text, misencoded } = decodeText(await readNamedFile(file), encoding);
  const lines = text.split('\n');
  if (misencoded) {
    const row = lines.findIndex((line) => line.includes('\ufffd')) + 1;
    throw wrongEncoding(encoding, row, 'name');
  }

  const postcodes: Postcode[] = [];
  const refused: RowProblem[] = [];
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') continue;
    const cells = line.split('\t').map((cell) => cell.trim());
    const reading = postcodeInput.safeParse({
      country: cells[COLUMN.country],
      postcode: cells[COLUMN.postcode],
      name: cells[COLUMN.name],
      lat: degrees(cells[COLUMN.lat]),
      lng: degrees(cells[COLUMN.lng]),
    });
    if (reading.success) postcodes.push(reading.data);
    else {
      const column = String(reading.error.issues[0]?.path[0]);
      refused.push({ row: index + 1, column, cause: 'it is missing or not valid.' });
    }
  }
  return { postcodes, refused };
}

/** A blank is not zero, which would put the place in the Atlantic. */
function degrees(cell: string | undefined): number | undefined {
  return cell ? Number(cell.replace(',', '.')) : undefined;
}
