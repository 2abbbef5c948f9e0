// The headings that banks give the columns of their CSV exports. Of several that a file has, the first listed is used.
import { foldText } from '../../text/fold-text';

const HEADINGS = {
  bookedOn: `booking date, posting date, posted date, date processed, completed date, date completed, booked at,
    settlement date, Datum des Abschlusses, Buchungstag, Buchungsdatum,
    Buchung, boekingsdatum, boekdatum, date de comptabilisation, date comptable, fecha contable, data contabile, data księgowania,
    datum zaúčtování, bokföringsdag, bokföringsdatum, bokført dato, kirjauspäivä, date, transaction date, created, Datum,
    transactiedatum, uitvoeringsdatum, datum verrichting, date opération, date d'opération, date de l'opération, dateOp, fecha,
    fecha operación, fecha de operación, f. operativa, data, data operazione, data operacji, data transakcji, data mov.,
    data movimento, data lançamento, dato, tranzakció dátuma`,
  valuedOn: `value date, Wertstellung, Wertstellungsdatum, Valutadatum, rentedatum, date de valeur, date valeur, dateVal,
    fecha valor, f. valor, data valuta, data waluty, data valor, arvopäivä, értéknap`,
  amount: `amount, transaction amount, credit/debit amount, montant de l'opération, määrä euroa, Betrag, Umsatz, bedrag, transactiebedrag, montant, importe, importo, kwota, kwota operacji,
    kwota transakcji, montante, valor, value, částka, zaúčtovaná částka, objem, belopp, beløp, beløb, määrä, tranzakció összege`,
  moneyIn: `credit, credit amount, paid in, money in, inflow, deposit, deposits, Haben, Gutschrift, Eingang, bij, crédit, crédito, abono,
    haber, entrate, accrediti, avere, uznania`,
  moneyOut: `debit, debit amount, paid out, money out, outflow, withdrawal, withdrawals, Soll, Belastung, Lastschrift, Ausgang, af, debet,
    débit, débito, cargo, debe, uscite, addebiti, dare, obciążenia`,
  direction: `debit/credit, credit/debit, credit debit indicator, D/C, C/D, CR/DR, DR/CR, direction, Soll/Haben,
    Soll/Haben-Kennzeichen, S/H, af bij, debet/credit, credit/debet, sens`,
  type: `type, transaction type, Umsatztyp, Umsatzart, Transaktionstyp, Vorgang, Buchungsart, Buchungstext, mutatiesoort,
    type opération, tipo`,
  status: 'status, state, Info, statut, estado, stato',
  returnReason: 'return reason, Rückgabegrund, reden retour',
  currency:
    'currency, Währung, Waehrung, munt, muntsoort, devise, divisa, moneda, moeda, waluta, měna, měna účtu, devizanem, Valuta',
  balance: `balance, running balance, running bal., resulting balance, bal after trn, Saldo, Saldo nach Buchung, Kontostand, saldo na trn, saldo na mutatie,
    solde, saldo po operacji`,
  ownAccount: `IBAN Auftragskonto, IBAN Kontoinhaber, IBAN Auftraggeberkonto, Auftragskonto, IBAN/BBAN, rekening, rekeningnummer,
    eigene IBAN, account IBAN`,
  senderAccount: `counterparty IBAN, counterparty account, partner IBAN, sender IBAN, payer IBAN, IBAN Zahlungsbeteiligter,
    Kontonummer/IBAN, tegenrekening, tegenrekening IBAN/BBAN, rekeningnummer tegenpartij, rekening tegenpartij,
    tegenrekeningnummer, counterpty IBAN/BBAN, compte contrepartie, contrepartie, IBAN/Kontonummer, IBAN, Kontonummer,
    account number, counterparty`,
  senderName: `counterparty name, name counterpty, partner name, payer name, tegenrekeninghouder, nom de la contrepartie,
    payer, sender, Zahlungspflichtige*r, Name Zahlungsbeteiligter,
    Beguenstigter/Zahlungspflichtiger, Begünstigter/Zahlungspflichtiger, Auftraggeber/Empfänger, Auftraggeber/Begünstigter,
    Begünstigter/Auftraggeber, Empfänger/Zahlungspflichtiger, Auftraggeber, naam tegenpartij, naam/omschrijving,
    name/description, nadawca/odbiorca, dane kontrahenta, název protiúčtu, saaja/maksaja, partner neve, name, naam, payee,
    Empfänger, counterparty`,
  bankId: 'transaction id, bank reference, volgnr, seq no, id transakce, arkistointitunnus',
  text: `reference, payment reference, description, transaction description, details, memo, narrative, message, notifications,
    remittance information, purpose, Verwendungszweck, VWZ, Buchungstext, Zahlungsreferenz, Avisierungstext, Beschreibung, text,
    betalingskenmerk, omschrijving, mededeling, mededelingen, gestructureerde mededeling, vrije mededeling, libellé,
    libellé opération, label, communication, référence, concepto, descripción, descrizione, causale, descrição, tytuł,
    opis operacji, zpráva, zpráva pro příjemce, meddelande, tekst, viesti, viite, közlemény`,
};

export type Column = keyof typeof HEADINGS;

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCY_WORDS: Record<string, string> = { '€': 'EUR', EURO: 'EUR', EUROS: 'EUR', '£': 'GBP' };
const CURRENCY_AT_END = /\s(?:in |en )?(\S{1,5})$/i;

/** The code of the currency that a text names, as "Betrag (€)" and "25.00 CHF" do. */
export function currencyNamedIn(text: string): string | undefined {
  const words =
    text
      .slice(0, 200)
      .normalize('NFKC')
      .toUpperCase()
      .match(/[€£]|\p{L}+/gu) ?? [];
  return words.map((word) => CURRENCY_WORDS[word] ?? word).find((code) => CURRENCIES.has(code));
}

/** Only a to z count, so a heading is known in whichever encoding the bank wrote its accented letters. */
function lettersOf(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

function keyOf(heading: string): string {
  const bare = heading
    .slice(0, 100)
    .replace(/\(.*\)/, '')
    .trim();
  return lettersOf(bare.replace(CURRENCY_AT_END, (all, word: string) => (currencyNamedIn(word) ? '' : all)));
}

const KEYS = Object.entries(HEADINGS).map(([column, list]) => {
  const keys = list.split(',').flatMap((heading) => [lettersOf(heading), lettersOf(foldText(heading))]);
  return { column, keys: [...new Set(keys)] };
});
const KNOWN_KEYS = new Set(KEYS.flatMap(({ keys }) => keys));

export function isBankHeading(heading: string): boolean {
  return KNOWN_KEYS.has(keyOf(heading));
}

/** For each kind of column, where the file has it, the best first. */
export function findColumns(headings: string[]): Record<Column, number[]> {
  const found = headings.map(keyOf);
  const placesOf = (key: string): number[] => found.flatMap((heading, at) => (heading === key ? [at] : []));
  return Object.fromEntries(KEYS.map(({ column, keys }) => [column, keys.flatMap(placesOf)])) as Record<
    Column,
    number[]
  >;
}
