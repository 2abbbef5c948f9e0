// Writes the same entries as banks do in each format.

interface Part {
  amount: string;
  text: string;
}

interface Entry extends Part {
  day: string;
  valued?: string;
  id?: string;
  reversal?: boolean;
  pending?: boolean;
  parts?: Part[];
}

export const SHOP_IBAN = 'NL93DEMO0123456789';
export const SENDER = { name: 'Zoë Sender', iban: 'DE89370400440532013000' };

const total = (entries: Entry[]) =>
  entries.reduce((sum, { amount, pending }) => sum + (pending ? 0 : Number(amount)), 0);
const unsigned = (amount: string) => amount.replace('-', '');
const withComma = (amount: string) => amount.replace('.', ',');
const OPENING = 9000;

export function camt(
  entries: Entry[],
  { iban = SHOP_IBAN, currency = 'EUR', closing = (OPENING + total(entries)).toFixed(2) } = {},
) {
  const money = (amount: string) =>
    `<Amt Ccy="${currency}">${unsigned(amount)}</Amt><CdtDbtInd>${amount.startsWith('-') ? 'DBIT' : 'CRDT'}</CdtDbtInd>`;
  const balance = (code: string, amount: string) =>
    `<Bal><Tp><CdOrPrtry><Cd>${code}</Cd></CdOrPrtry></Tp>${money(amount)}</Bal>`;
  const part = ({ amount, text }: Part) =>
    `<TxDtls>${money(amount)}<RltdPties><Dbtr><Pty><Nm>${SENDER.name}</Nm></Pty></Dbtr><DbtrAcct><Id><IBAN>${SENDER.iban}</IBAN></Id></DbtrAcct></RltdPties><RmtInf><Ustrd>${text}</Ustrd></RmtInf></TxDtls>`;
  const entry = (each: Entry) =>
    `<Ntry>${money(each.amount)}<RvslInd>${each.reversal ?? false}</RvslInd><Sts><Cd>${each.pending ? 'PDNG' : 'BOOK'}</Cd></Sts><BookgDt><Dt>${each.day}</Dt></BookgDt><ValDt><Dt>${each.valued ?? each.day}</Dt></ValDt><AcctSvcrRef>${each.id ?? ''}</AcctSvcrRef><NtryDtls>${(each.parts ?? [each]).map(part).join('')}</NtryDtls></Ntry>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"><BkToCstmrStmt><Stmt>
<Acct><Id><IBAN>${iban}</IBAN></Id><Ccy>${currency}</Ccy></Acct>${balance('OPBD', String(OPENING))}${balance('CLBD', closing)}
${entries.map(entry).join('\n')}
</Stmt></BkToCstmrStmt></Document>`;
}

export function mt940(entries: Entry[], { opening = OPENING } = {}) {
  const entry = ({ day, amount, text, id, reversal = false }: Entry) => {
    const date = day.slice(2).replaceAll('-', '');
    const mark = amount.startsWith('-') === reversal ? 'C' : 'D';
    const subfields = text.match(/.{1,27}/g)!.map((piece, at) => `?2${at}${piece}`);
    const details = `:86:166?00GUTSCHRIFT${subfields.join('')}?31${SENDER.iban}?32${SENDER.name}`;
    return [
      `:61:${date}${date.slice(2)}${reversal ? 'R' : ''}${mark}R${withComma(unsigned(amount))}NTRFNONREF${id ? `//${id}` : ''}`,
      ...details.match(/.{1,65}/g)!,
    ];
  };
  const closing = withComma((opening + total(entries)).toFixed(2));
  return [
    ':20:STARTUMSE',
    `:25:${SHOP_IBAN}`,
    `:60F:C270101EUR${opening},`,
    ...entries.flatMap(entry),
    `:62F:C270131EUR${closing}`,
    '-',
    '',
  ].join('\r\n');
}

export function csv(entries: Entry[]) {
  const row = ({ day, amount, text, pending }: Entry) =>
    [
      day.split('-').reverse().join('.'),
      pending ? 'Vorgemerkt' : 'Gebucht',
      SENDER.name,
      SENDER.iban,
      `"${text}"`,
      withComma(amount),
    ].join(';');
  return [
    `Konto;${SHOP_IBAN}`,
    '',
    'Buchungstag;Status;Auftraggeber;IBAN;Verwendungszweck;Betrag (€)',
    ...entries.map(row),
    '',
  ].join('\n');
}
