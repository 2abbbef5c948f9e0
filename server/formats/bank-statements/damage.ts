import english from '../../../core/locales/en/desk/bank.json';
import { OperatorError } from '../../config/operator-error';

/** Where in a file something is wrong. Its other fields fill the placeholders of its `kind`'s text. */
export type Place = { kind: keyof typeof english.places } & Record<string, string | number>;

/** Why a file cannot be read. The desk translates it, and the command prints it in English. */
export interface Damage {
  /** Null for the file as a whole. */
  place: Place | null;
  cause: keyof typeof english.damage;
  value: string;
}

type Translate = (group: 'places' | 'damage', key: string, values: Record<string, string | number>) => string;

const inEnglish: Translate = (group, key, values) =>
  (english[group] as Record<string, string>)[key]!.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));

export function describeDamage({ place, cause, value }: Damage, translate: Translate): string {
  const problem = translate('damage', cause, { value });
  return place ? translate('places', place.kind, { ...place, problem }) : problem;
}

export class DamagedStatement extends OperatorError {
  constructor(readonly damage: Damage) {
    super(`${describeDamage(damage, inEnglish)} ${english.nothingImported}`);
  }
}

export function damaged(place: Place | null, cause: Damage['cause'], value = ''): DamagedStatement {
  return new DamagedStatement({ place, cause, value });
}
