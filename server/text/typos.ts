const CORRECTABLE = /^[\p{L}\p{M}]{4,}$/u;
const SOUND_ALIKES = ['bv', 'fv', 'ckq', 'csz', 'gj', 'iy'];
/** Ways to write one sound. */
const SAME_SOUNDS = ['b v', 'c k qu', 'c s z', 'f ph', 'g j', 'i y', 'll y'].map((ways) => ways.split(' '));
const VOWEL = /[aeiouyаеиоуі]/;

/** The shortest typed word in which each slip is forgiven. In a shorter one it too often makes another real word. */
const MIN_LENGTH = { swapped: 4, missing: 5, weakVowel: 5, wrong: 6, extra: 6, firstLetter: 8 };
const BY_EAR_LENGTH = { least: 6, most: 14 };

/** "brocolli" and "broccoli" are both "brocoli". */
export function withoutDoubles(word: string): string {
  return word.replace(/(.)\1+/gu, '$1');
}

export function isCorrectable(typed: string): boolean {
  return CORRECTABLE.test(typed);
}

function slipBetween(typed: string, word: string): keyof typeof MIN_LENGTH | undefined {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const restsAgree = (inTyped: number, inWord: number): boolean =>
    typed.slice(at + inTyped) === word.slice(at + inWord);
  if (typed[at] === word[at + 1] && typed[at + 1] === word[at] && restsAgree(2, 2)) return 'swapped';
  // A first "h" is often silent.
  if (restsAgree(0, 1)) return at === 0 && word[0] !== 'h' ? 'firstLetter' : 'missing';
  if (restsAgree(1, 0)) return at === 0 ? 'firstLetter' : 'extra';
  if (!restsAgree(1, 1)) return undefined;
  const soundsAlike = SOUND_ALIKES.some((letters) => letters.includes(typed[at]!) && letters.includes(word[at]!));
  if (at === 0 && !soundsAlike) return 'firstLetter';
  // A vowel of a later syllable is hard to hear: "suger", "lemen".
  const isWeak = at > 2 && at < typed.length - 1 && !VOWEL.test(typed[at - 1]!);
  return isWeak && VOWEL.test(typed[at]!) && VOWEL.test(word[at]!) ? 'weakVowel' : 'wrong';
}

/** How many slips turn `word` into `typed`, if they are forgiven: "mlik" is milk, but "wine" is not vine. */
export function countSlips(typed: string, word: string): 1 | 2 | undefined {
  const isForgiven = (slip: keyof typeof MIN_LENGTH | undefined, length: number): boolean =>
    slip !== undefined && length >= MIN_LENGTH[slip];
  if (isForgiven(slipBetween(typed, word), typed.length)) return 1;
  const [plainTyped, plainWord] = [withoutDoubles(typed), withoutDoubles(word)];
  if (plainTyped === plainWord) return 1;
  // Wrong doubling and another slip together need a longer word than either does.
  return isForgiven(slipBetween(plainTyped, plainWord), plainTyped.length - 1) ? 2 : undefined;
}

export function isMisspellingOf(typed: string, word: string): boolean {
  return countSlips(typed, word) !== undefined;
}

function withOneSoundRespelled(word: string): string[] {
  const spellings: string[] = [];
  for (const ways of SAME_SOUNDS) {
    for (const way of ways) {
      for (let at = word.indexOf(way); at !== -1; at = word.indexOf(way, at + 1)) {
        spellings.push(...ways.map((other) => word.slice(0, at) + other + word.slice(at + way.length)));
      }
    }
  }
  return [...new Set(spellings)];
}

/** What a word that was written by ear may be, with up to two sounds spelled otherwise: "sevolla" is cebolla. */
export function spellingsByEar(typed: string): string[] {
  if (typed.length < BY_EAR_LENGTH.least || typed.length > BY_EAR_LENGTH.most) return [];
  return [...new Set(withOneSoundRespelled(typed).flatMap(withOneSoundRespelled))].filter((word) => word !== typed);
}
