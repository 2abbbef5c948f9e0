// ISO 20022 statements (camt.053) and intraday reports (camt.052).
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import type { Statement, StatementFile } from '../../../core/contract/bank-statements';
import { quote } from '../tables/table';
import { damaged, type Place } from './damage';
import { type Booking, calendarDay, readPlainCents, toStatement } from './statement';

const NOT_BOOKED = ['PDNG', 'INFO', 'FUTR'];
const RETURN_CODES = ['RRTN', 'RPCR'];
const PART_AMOUNTS = ['Amt', 'AmtDtls/TxAmt/Amt', 'AmtDtls/CntrValAmt/Amt', 'AmtDtls/InstdAmt/Amt'];

/** Every element at a path such as "RmtInf/Ustrd". */
function all(element: unknown, path: string): unknown[] {
  let found = [element].flat();
  for (const name of path.split('/'))
    found = found.flatMap((parent) => (parent as Record<string, unknown> | undefined)?.[name] ?? []);
  return found;
}

function textsAt(element: unknown, ...paths: string[]): string[] {
  return paths
    .flatMap((path) => all(element, path))
    .map((found) => String(typeof found === 'string' ? found : (all(found, '#text')[0] ?? '')))
    .filter(Boolean);
}

/** The text at the first of the paths that has one. Versions differ in where they put a value. */
function textAt(element: unknown, ...paths: string[]): string {
  return textsAt(element, ...paths)[0] ?? '';
}

function parseXml(xml: string): unknown {
  // Entities can only be declared in a DOCTYPE, so without one there is none to fetch or expand.
  if (/<!DOCTYPE/i.test(xml)) throw damaged(null, 'doctype');
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) throw damaged({ kind: 'line', line: verdict.err.line }, 'brokenXml');
  try {
    const parser = new XMLParser({
      ignoreAttributes: false,
      removeNSPrefix: true,
      parseTagValue: false,
      htmlEntities: true,
      jPath: false,
    });
    return parser.parse(xml);
  } catch {
    throw damaged(null, 'brokenXml');
  }
}

function signedCents(amount: string, direction: string, place: Place): number {
  if (direction !== 'CRDT' && direction !== 'DBIT') throw damaged(place, 'notDirection', quote(direction));
  return readPlainCents(amount, place) * (direction === 'CRDT' ? 1 : -1);
}

function readDay(text: string, place: Place): string {
  const [, year, month, date] = /^(\d{4})-(\d\d)-(\d\d)/.exec(text) ?? [];
  const day = calendarDay(Number(year), Number(month), Number(date));
  if (!day) throw damaged(place, 'notDate', quote(text));
  return day;
}

/** The amounts of a batch's parts. Null unless they add up to the entry, as when the bank took a fee out of it. */
function splitBatch(entry: unknown, parts: unknown[], cents: number, place: Place): number[] | null {
  const isInOtherCurrency = (part: unknown, path: string): boolean =>
    textsAt(part, `${path}/@_Ccy`).some((currency) => currency !== textAt(entry, 'Amt/@_Ccy'));
  const amounts = parts.map((part) => {
    const amount = textAt(part, ...PART_AMOUNTS.filter((path) => !isInOtherCurrency(part, path)));
    return amount ? signedCents(amount, textAt(part, 'CdtDbtInd') || textAt(entry, 'CdtDbtInd'), place) : NaN;
  });
  return amounts.reduce((sum, amount) => sum + amount) === cents ? amounts : null;
}

function remittanceOf(part: unknown): string[] {
  return textsAt(
    part,
    'RmtInf/Strd/CdtrRefInf/Ref',
    'RmtInf/Ustrd',
    'RmtInf/Strd/AddtlRmtInf',
    'AddtlTxInf',
    'Refs/EndToEndId',
  ).filter((text) => text !== 'NOTPROVIDED');
}

function readEntry(entry: unknown, place: Place): Booking[] {
  const status = textAt(entry, 'Sts', 'Sts/Cd', 'Sts/Prtry');
  if (NOT_BOOKED.includes(status)) return [];
  if (status !== 'BOOK') throw damaged(place, 'notStatus', quote(status));

  const cents = signedCents(textAt(entry, 'Amt'), textAt(entry, 'CdtDbtInd'), place);
  const booked = textAt(entry, 'BookgDt/Dt', 'BookgDt/DtTm');
  const valued = textAt(entry, 'ValDt/Dt', 'ValDt/DtTm');
  const isReversal =
    ['true', '1'].includes(textAt(entry, 'RvslInd')) ||
    RETURN_CODES.includes(textAt(entry, 'BkTxCd/Domn/Fmly/SubFmlyCd'));
  const toBooking = (part: unknown, text: string[]): Booking => ({
    bookedOn: readDay(booked || valued, place),
    valuedOn: readDay(valued || booked, place),
    cents,
    currency: textAt(entry, 'Amt/@_Ccy'),
    reversal: isReversal || all(part, 'RtrInf').length > 0,
    text: text.join(' '),
    senderName: textAt(part, 'RltdPties/Dbtr/Nm', 'RltdPties/Dbtr/Pty/Nm'),
    senderAccount: textAt(part, 'RltdPties/DbtrAcct/Id/IBAN'),
    bankId: textAt(part, 'Refs/AcctSvcrRef') || textAt(entry, 'AcctSvcrRef'),
  });

  const parts = all(entry, 'NtryDtls/TxDtls');
  // A bank may give the details of only a batch's first part, whose sender must not get the whole.
  const isBatch = parts.length > 1 || (parts.length === 1 && Number(textAt(entry, 'NtryDtls/Btch/NbOfTxs')) > 1);
  const amounts = isBatch && splitBatch(entry, parts, cents, place);
  if (amounts)
    return parts.map((part, at) => ({
      ...toBooking(part, remittanceOf(part)),
      cents: amounts[at]!,
      batchCents: cents,
    }));
  const text = [...parts.flatMap(remittanceOf), textAt(entry, 'AddtlNtryInf')];
  return [isBatch ? { ...toBooking(undefined, text), batchCents: cents } : toBooking(parts[0], text)];
}

function readStatement(statement: unknown, index: number): Statement {
  const place: Place = { kind: 'balance', statement: index + 1 };
  const balanceOf = (...codes: string[]): number | undefined => {
    const balance = all(statement, 'Bal').find((found) => codes.includes(textAt(found, 'Tp/CdOrPrtry/Cd')));
    return balance ? signedCents(textAt(balance, 'Amt'), textAt(balance, 'CdtDbtInd'), place) : undefined;
  };
  const head = {
    account: textAt(statement, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id'),
    currency: textAt(statement, 'Acct/Ccy', 'Bal/Amt/@_Ccy', 'Ntry/Amt/@_Ccy'),
    openingCents: balanceOf('OPBD', 'PRCD'),
    closingCents: balanceOf('CLBD'),
  };
  return toStatement(
    head,
    all(statement, 'Ntry').flatMap((entry, at) => readEntry(entry, { ...place, kind: 'entry', entry: at + 1 })),
  );
}

export function readCamt(xml: string): StatementFile {
  const root = parseXml(xml) as Record<string, unknown>;
  // Some banks wrap the document in an envelope, beside a header.
  const documents = all([root, ...Object.values(root)], 'Document');
  const statements = all(documents, 'BkToCstmrStmt/Stmt');
  const found = [...statements, ...all(documents, 'BkToCstmrAcctRpt/Rpt')];
  if (found.length === 0) throw damaged(null, 'otherXml');
  return {
    format: statements.length > 0 ? 'camt.053' : 'camt.052',
    statements: found.map(readStatement),
    ambiguousDate: null,
  };
}
