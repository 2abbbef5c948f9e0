import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { statementFile } from '../../core/contract/bank-statements';
import { findWalletReferences, makeWalletReference } from '../../core/rules/wallet-reference';
import { OperatorError } from '../../server/config/operator-error';
import { namesAccount } from '../../server/formats/bank-statements/statement';
import { readStatement } from '../support/bank';
import { camt, csv, mt940, SENDER, SHOP_IBAN } from '../support/statement-files';

// The example that ISO 11649 itself gives.
const REFERENCE = 'RF18539007547034';
const RUNS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 300) };
const entriesOf = async (text, options = {}) =>
  (await readStatement(text, options)).statements.flatMap(({ entries }) => entries);
const transfer = { day: '2027-01-04', amount: '25.00', text: `Top-up for my wallet ${REFERENCE}` };

describe('references', () => {
  test.each([
    'rf18 5390 0754 7034',
    'SVWZ+RF1853900\n7547034 thanks',
    'RF18-5390-0754-7034 2027',
    `${REFERENCE} ${REFERENCE}`,
  ])('one is found in %j', (text) => expect(findWalletReferences(text)).toEqual([REFERENCE]));

  test('one wrong digit never gives another valid reference', () => {
    expect(makeWalletReference('539007547034')).toBe(REFERENCE);
    const slips = [...REFERENCE].flatMap((_, at) =>
      [...'0123456789'].map((digit) => REFERENCE.slice(0, at) + digit + REFERENCE.slice(at + 1)),
    );
    expect(slips.filter((slip) => slip !== REFERENCE).flatMap(findWalletReferences)).toEqual([]);
  });
});

test.each([
  ['DE89 3704 0044 0532 0130 00', true],
  ['DE89370400440532013000EUR', true],
  ['37040044/0532013000', true],
  ['37040044/0532013000888', true],
  ['37040044/0532013001', false],
  ['NL12BANK0532013000', false],
])('%s names our account: %s', (account, expected) => expect(namesAccount(account, SENDER.iban)).toBe(expected));

describe.each(Object.entries({ camt, mt940, csv }))('%s', (_, write) => {
  const entry = fc.record({
    day: fc.integer({ min: 0, max: 3000 }).map((days) => new Date(Date.UTC(2024, 0, days)).toISOString().slice(0, 10)),
    amount: fc.integer({ min: -90_000, max: 9_000_000 }).map((cents) => (cents / 100).toFixed(2)),
    text: fc.stringMatching(/^[a-z ]{0,60}$/).map((words) => words + REFERENCE),
  });

  test('gives back every incoming entry, and no outgoing one', () =>
    fc.assert(
      fc.asyncProperty(fc.array(entry, { minLength: 1, maxLength: 8 }), async (written) => {
        const read = await entriesOf(write(written));
        expect(
          read.map(({ bookedOn, amount, text, senderIban }) => [
            bookedOn,
            amount,
            findWalletReferences(text),
            senderIban,
          ]),
        ).toEqual(
          written
            .filter(({ amount }) => Number(amount) > 0)
            .map(({ day, amount }) => [day, amount, [REFERENCE], SENDER.iban]),
        );
      }),
      RUNS,
    ));

  test('a mangled file is read into a valid shape, or refused with a reason', () => {
    const whole = write([transfer, { ...transfer, amount: '-3.10' }]);
    const place = fc.nat(whole.length);
    const noise = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom('\n', ':61:', '<', '?', '"', ';', '9'.repeat(30)),
      place.map((at) => whole.slice(at, at + 60)),
    );
    return fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.noBias(place), fc.nat(30), noise), { minLength: 1, maxLength: 3 }),
        async (edits) => {
          const text = edits.reduce(
            (each, [at, cut, added]) => each.slice(0, at) + added + each.slice(at + cut),
            whole,
          );
          const result = await readStatement(text).catch((error) => error);
          if (result instanceof Error) expect(result).toBeInstanceOf(OperatorError);
          else expect(statementFile.parse(result)).toEqual(result);
        },
      ),
      RUNS,
    );
  });
});

test.each([
  [csv([transfer]).replace('25,00', '2?,00'), 'Row 4, column "Betrag (€)": "2?,00" is not an amount'],
  [mt940([transfer]).replace('25,00', '2?,00'), 'Line 4: '],
  [mt940([transfer]).replace('25,00', '2S5,00'), 'Line 4: '],
  [camt([transfer]).replace('>25.00', '>2?.00'), 'Statement 1, entry 1: "2?.00" is not an amount'],
  [mt940([transfer]).split(':62F:')[0], 'may be cut off'],
  [camt([transfer]).slice(0, -40), 'damaged or cut off'],
  [camt([transfer]).replace('<Document', '<!DOCTYPE Document [<!ENTITY a "aaaa">]><Document'), 'DOCTYPE'],
  ['Date,Text,Amount\n2027-01-04,Gift,25,50', 'Row 2: It has more cells'],
  ['2027-01-04,Gift,,25.50\n2027-01-05,Rent,9.00,', 'which columns hold the date and the amount'],
  ['2027-01-04,Refund,25.50,', 'which columns hold the date and the amount'],
  ['2027-01-04,Gift,2?.50,125.50', 'which columns hold the date and the amount'],
  ['2027-01-04,Gift,25.50\n2027-01-05,Gift,2?.50', 'Row 2, column "#3"'],
  ['Date,Text,Amount\n31.02.2027,Gift,25.50', '"31.02.2027" is not a date'],
  ['Date,Amount,Text\n2027-01-04,25.50,Gift\n2027-01-04,2', 'may be cut off'],
  ['Date,Amount,Memo\n2027-01-04,25,50,Gift', 'Row 2: It has more cells'],
  ['Date,Text,Amount\n2027-01-04,Gift,1.25E+03', '"1.25E+03" is not an amount'],
  ['Date,Text,Unheard of\n2027-01-04,Rent,25.50', 'which columns hold the date and the amount'],
  ['Begun,Done,Text,Amount\n2027-01-04,2027-01-04,Gift,5.00\n2027-01-05,,Gift,5.00', 'Row 3, column "Done"'],
  [Buffer.from('Date,Paid in\n2027-01-04,£5.00', 'latin1'), 'Row 2, column "Paid in": the bytes are not UTF-8'],
  [`:20:X\n:34F:EUR0,\n:61:270104C5,NTRF\n-\n${mt940([transfer])}`, 'Line 3: The statement has no closing balance'],
])('damaged file %# is refused, with its place', (text, message) =>
  expect(readStatement(text)).rejects.toThrow(message),
);

test.each([
  ['Datum;Af Bij;Bedrag (EUR);Mededelingen', '20270114;Bij;1250,50;', '20270114;Af;9,00;'],
  ['Date;Débit euros;Crédit euros;Libellé', '14/01/2027;;1 250,50;', '14/01/2027;9,00;;'],
  ['Transaction Date,Paid out,Paid in,Unheard of', '14 Jan 2027,,"€1,250.50",', '14 Jan 2027,€9.00,,'],
  ['Buchungstag;Umsatz;;Verwendungszweck', '14.01.27;1.250,50;H;', '14.01.27;9,00;S;'],
  ['Posting Date\tAmount\tMemo', '1/14/2027\t+1250.5\t', '1/14/2027\t(9.00)\t'],
  ['Fecha;Importe;Concepto', '14-01-2027;1.250,50 EUR;', '14-01-2027;9,00-;'],
  ['Date,Unheard of,Amount,Memo', '2027-01-14,CRDT,1250.50,', '2027-01-14,DBIT,9.00,'],
  ['Date,Type,Amount,Reference', '2027-01-14 09:30,Credit,1250.50,', '2027-01-14 09:31,Debit,9.00,'],
  ['Date,Type,Amount,Reference', '2027-01-14,Deposit,1250.50,', '2027-01-14,Withdrawal,9.00,'],
  ['Datum;Art;Betrag;Text', '14.01.2027;Gutschrift;1250,50;', '14.01.2027;Belastung;9,00;'],
  ['Datum;Umsatzart;Betrag;Text', '14.01.2027;Lastschrift;1250,50;', '14.01.2027;Lastschrift;-9,00;'],
  ['Buchungstag;Betrag;Soll;Haben;Text', '14.01.2027;;;1.250,50;', '14.01.2027;;-9,00;;'],
  ['Data;Entrate;Uscite;Stato;Causale', '14/01/2027;1250,5;;Contabilizzato;', '15/01/2027;5;;Autorizzato;'],
  ['Unheard of,Nor this,Reference', '2027-01-14,1250.50,', '2027-01-14,-9.00,'],
])('a table headed %j is read', async (headings, incoming, outgoing) => {
  const entries = await entriesOf([headings, incoming + REFERENCE, outgoing + REFERENCE].join('\n'));
  expect(entries).toMatchObject([{ bookedOn: '2027-01-14', amount: '1250.50', text: REFERENCE }]);
});

test('a balance among the entries is no payment, but a transfer may have any message', async () => {
  const rows = [
    'Buchungstag;Name;IBAN;Verwendungszweck;Betrag',
    '13.01.2027;;;Tagessaldo;100,00',
    `14.01.2027;${SENDER.name};${SENDER.iban};Total;25,00`,
  ];
  expect(await entriesOf(rows.join('\n'))).toMatchObject([{ amount: '25.00' }]);
});

test('a message in the last column may hold commas without quotes', async () => {
  const entries = await entriesOf(`Date,Amount,Memo\n14/01/2027,25.00,SENDER, Z ${REFERENCE}`);
  expect(entries).toMatchObject([{ amount: '25.00', text: `SENDER Z ${REFERENCE}` }]);
});

test.each([
  ['14.01.2027;Dauerauftrag;1250,50;#', '15.01.2027;Lastschrift;-9,00;Fee', '15.01.2027;Lastschrift;-1,00;Fee'],
  ['15/01/2027,Fee,-9.00', '14/01/2027,#,"1,250.50"'],
  ['14-01-2027;1.250,50;Credit;#;1.350,50', '15-01-2027;9,00;Debet;Fee;1.341,50'],
  ['14-01-2027,100.00,1250.50,8810,#', '15-01-2027,1350.50,-9.00,7903,Fee'],
  ['"01/14/2027","1250.50","*","","#"', '"01/15/2027","-9.00","*","","Fee"'],
  ['14/01/2027,#,"1,250.50","1,350.50"', '15/01/2027,Fee,-9.00,"1,341.50"'],
  ['15.01.2027;9,00;S;Gebucht;#', '14.01.2027;1.250,50;H;Gebucht;#', '16.01.2027;5,00;H;Vorgemerkt;#'],
  [
    '417164300\tEUR\t20270114\t100,00\t1350,50\t20270114\t1250,50\t#',
    '417164300\tEUR\t20270115\t1350,50\t1341,50\t20270115\t-9,00\tFee',
  ],
])('a table without headings is read: %j', async (...rows) => {
  const text = `${SENDER.iban} ${REFERENCE}`;
  expect((await readStatement(rows.join('\n').replaceAll('#', text))).statements).toMatchObject([
    { account: null, entries: [{ bookedOn: '2027-01-14', amount: '1250.50', text: expect.stringContaining(text) }] },
  ]);
});

test('"1.000" is a thousand, and a date that could be either way is reported unless its order is given', async () => {
  const text = 'Date;Amount\n01/02/2027;1.000\n01/02/2027;0.0';
  expect(await readStatement(text)).toMatchObject({
    ambiguousDate: '01/02/2027',
    statements: [{ entries: [{ bookedOn: '2027-02-01', amount: '1000.00' }] }],
  });
  expect(await readStatement(text, { dates: 'mdy' })).toMatchObject({
    ambiguousDate: null,
    statements: [{ entries: [{ bookedOn: '2027-01-02' }] }],
  });
});

test('a Windows file gives its money without its encoding, and its names with it', async () => {
  const bytes = Buffer.from('Buchungstag;Name;Betrag;Währung\n04.01.2027;Zoë;5,00;CHF', 'latin1');
  expect(await entriesOf(bytes)).toMatchObject([{ amount: '5.00', currency: 'CHF', senderName: 'Zo_' }]);
  expect(await entriesOf(bytes, { encoding: 'windows-1252' })).toMatchObject([{ senderName: 'Zoë' }]);
});

test('MT940 from a Dutch bank, booked across New Year', async () => {
  const text = `{1:F01}{4:\n:20:X\n:25:417164300\n:60F:D261231EUR5,\n:61:2612310102C25,NTRFEREF//77\n:86:/CNTP/${SENDER.iban}/COBADEFF/Z SEN\nDER///REMI/STRD/ISO/${REFERENCE}/\n:62F:C270102EUR20,\n-}`;
  expect((await readStatement(text)).statements).toMatchObject([
    {
      balances: { opening: '-5.00', moved: '25.00', closing: '20.00' },
      entries: [
        {
          bookedOn: '2027-01-02',
          valuedOn: '2026-12-31',
          senderName: 'Z SENDER',
          senderIban: SENDER.iban,
          bankId: '77',
        },
      ],
    },
  ]);
});

test("XML's own escapes are read, however many there are", async () => {
  const entries = await entriesOf(camt(Array(300).fill({ ...transfer, text: '&amp;&#235;'.repeat(400) })));
  expect(entries.at(-1).text).toBe('&ë'.repeat(400));
});

test.each([
  [
    'a time that a line end cuts so that it looks like a tag',
    mt940([transfer]).replace(':86:166?00GUTSCHRIFT', ':86:166?00AT 10\r\n:25:00'),
  ],
  ['decimal points', mt940([transfer]).replaceAll(',', '.')],
  ['an envelope', `${camt([transfer]).replace('<Document', '<Envelope><AppHdr/><Document')}</Envelope>`],
])('a statement with %s is read', async (_, text) => {
  expect((await readStatement(text)).statements).toMatchObject([
    { account: SHOP_IBAN, entries: [{ amount: '25.00', text: expect.stringContaining(REFERENCE) }] },
  ]);
});

test("a batch's part that was sent in another currency counts with what it came to", async () => {
  const parts = ['20.00', '5.00'].map((amount) => ({ amount, text: REFERENCE }));
  const converted = '<Amt Ccy="USD">22</Amt><AmtDtls><CntrValAmt><Amt Ccy="EUR">20</Amt></CntrValAmt></AmtDtls>';
  const text = camt([{ ...transfer, parts }]).replace('<Amt Ccy="EUR">20.00</Amt>', converted);
  expect(await entriesOf(text)).toMatchObject([{ amount: '20.00' }, { amount: '5.00' }]);
});
