import english from '../../../core/locales/en/desk/priceLists.json';
import { OperatorError } from '../../config/operator-error';

export type ReasonKey = keyof typeof english.reasons;
type Values = Record<string, string | number>;

/** Something to say about a file, a row or a cell. The desk translates it, and commands print it in English. */
export interface Reason {
  key: ReasonKey;
  values?: Values;
}

/** What commands add to a reason. The desk has a field for each of these flags. */
const FLAG_ADVICE: Partial<Record<ReasonKey, string>> = {
  unknownEncoding: 'Examples for --encoding: utf-8, windows-1252, shift_jis.',
  notText: 'For UTF-16, add --encoding utf-16le or utf-16be.',
  wrongEncoding: 'For example: --encoding windows-1252.',
  severalSheets: 'Use --sheet.',
  noKeyColumn: "Name the columns, as in --map sku=Heading --map name=Heading --map 'costPrice=#3'.",
  noNameColumn: 'Name one with --map name=Heading.',
  noPriceColumn: 'Name one with --map costPrice=Heading.',
  sameHeading: "For example: --map '{{field}}=#{{first}}'.",
  spanningHeading: "For example: --map 'sku=#{{second}}'.",
  severalLocations: 'For example: --map stock={{column}}.',
  taxUnclear: 'Pass --tax included, or --tax excluded to have it added.',
  noTaxRate: 'Pass --vat-rate N or --map vatRate=Heading, or --tax included to take the prices as they are.',
  notTaxRates: 'Pass --map vatRate={{column}} if they are rates, or --tax included to take the prices as they are.',
  ambiguousNumber: 'Use --decimal.',
  costBlank: 'A second --map costPrice={{column}} fills the gaps of the first.',
  depositIncluded: 'Pass --deposit excluded to have it added.',
};

export function explain({ key, values = {} }: Reason): string {
  const sentences = [english.reasons[key], FLAG_ADVICE[key]].filter(Boolean).join(' ');
  return sentences.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
}

/** What a cell's reader returns in place of a value. It is not thrown, since a file may hold very many. */
export class Unreadable implements Reason {
  constructor(
    readonly key: ReasonKey,
    readonly values?: Values,
  ) {}

  get cause(): string {
    return explain(this);
  }
}

/** What the operator can choose from, to have a file read another way. */
export interface FileChoices {
  /** Each column's heading, or its first value where it has none. */
  columns?: string[];
  sheets?: string[];
}

/** A problem that stops a whole file from being read. */
export class FileError extends OperatorError {
  constructor(
    readonly key: ReasonKey,
    readonly values?: Values,
    readonly choices: FileChoices = {},
  ) {
    const columns = choices.columns?.map((name, at) => `#${at + 1} ${JSON.stringify(name)}`).join(', ');
    super(explain({ key, values }) + (columns ? `\nThe file has: ${columns}` : ''));
  }
}
