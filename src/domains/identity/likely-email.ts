import { readEmail } from '@core/rules/fields';
import { POPULAR_DOMAINS, run } from '@zootools/email-spell-checker';

// The library's own list is mostly American. Without these, it would "correct" some of them.
const MORE_DOMAINS =
  `hotmail.com outlook.com yahoo.com live.com mail.com gmx.com gmx.de gmx.net gmx.at gmx.ch web.de t-online.de orange.fr free.fr sfr.fr libero.it alice.it
  sapo.pt uol.com.br ziggo.nl home.nl wp.pl o2.pl op.pl onet.pl ukr.net i.ua qq.com 163.com 126.com`.split(/\s+/);
const domains = [...POPULAR_DOMAINS, ...MORE_DOMAINS];
const SHORTEST_NAME = 5;

function provider(domain: string): string | undefined {
  return domain.split('.')[0];
}

/** The address that was probably meant, if the typed one is close to a well-known provider's. */
export function likelyEmail(typed: string): string | undefined {
  const reading = readEmail(typed);
  if (!reading.ok) return undefined;
  const [mailbox, domain = ''] = reading.value.split('@');
  const meant = run({ email: reading.value, domains, secondLevelDomains: [], topLevelDomains: [] })?.domain;
  // Any short name is a letter or two from another.
  if (!meant || (provider(meant) !== provider(domain) && meant.indexOf('.') < SHORTEST_NAME)) return undefined;
  // Providers have a domain in many countries, so hotmail.it is no typo for hotmail.com.
  const inAnotherCountry = provider(meant) === provider(domain) && /\.(?!c[om]$|om$)[a-z]{2}$/.test(domain);
  return inAnotherCountry ? undefined : `${mailbox}@${meant}`;
}
