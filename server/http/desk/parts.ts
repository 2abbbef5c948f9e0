import { type Html, type HtmlPart, html } from '../../text/html';
import type { Guest } from './page';

/** A link to this page with some of its query changed. Undefined removes a value. */
export function withQuery({ query }: Guest, changes: Guest['query']): string {
  const values = Object.entries<string | undefined>({ ...query, lang: undefined, ...changes }).filter(
    ([, value]) => value !== undefined,
  );
  return `?${new URLSearchParams(values as [string, string][])}`;
}

export function card(heading: string, content: HtmlPart): Html {
  return html`<section class="card">
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

export function link(href: string, text: string): Html {
  return html`<a class="link" href="${href}"><bdi>${text}</bdi></a>`;
}

export const phoneLink = (phone: string): Html =>
  html`<a class="link" dir="ltr" href="tel:${phone.replace(/[^+\d]/g, '')}">${phone}</a>`;
export const emailLink = (email: string): Html =>
  link(`mailto:${encodeURIComponent(email).replace('%40', '@')}`, email);

export function mapLink({ lat, lng }: { lat: number; lng: number }, text: string): Html {
  const href = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;
  return html`<a class="link" href="${href}" target="_blank" rel="noreferrer">${text}</a>`;
}

export function tag(text: string, tone?: 'good' | 'caution'): Html {
  return html`<span class="tag ${tone}">${text}</span>`;
}

export function printButton(label: string, look?: 'quiet'): Html {
  return html`<button type="button" class="${look}" data-prints>${label}</button>`;
}

/** Labels with their values. A row with no value is left out. */
export function facts(rows: [label: HtmlPart, value: HtmlPart][]): Html {
  const given = rows.filter(([, value]) => value || value === 0);
  return html`<dl>
    ${given.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

/** A table on a wide screen and on paper. On a phone each row is a block, headed by its first column. */
export function table<Row>(
  rows: Row[],
  columns: [heading: string, cell: (row: Row) => HtmlPart][],
  whenEmpty: string,
): Html {
  if (rows.length === 0) return html`<p class="card muted">${whenEmpty}</p>`;
  const cells = (row: Row): Html[] =>
    columns.map(([heading, cell]) => html`<td data-label="${heading}"><div>${cell(row)}</div></td>`);
  return html`<div class="card">
    <table class="rows">
      <thead>
        <tr>
          ${columns.map(([heading]) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (row) =>
            html`<tr>
              ${cells(row)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
}

/** Links that each set one value of the query, and go back to the list's first page. */
export function filters(
  visitor: Guest,
  name: string,
  current: string,
  choices: [value: string, label: string][],
): Html {
  const links = choices.map(
    ([value, label]) =>
      html`<a
        href="${withQuery(visitor, { [name]: value, cursor: undefined })}"
        ${value === current && html`aria-current="true"`}
        >${label}</a
      >`,
  );
  return html`<div class="chips">${links}</div>`;
}

export function nextPage(visitor: Guest, { nextCursor }: { nextCursor: string | null }): HtmlPart {
  return (
    nextCursor &&
    html`<p>
      <a class="button quiet" href="${withQuery(visitor, { cursor: nextCursor })}"
        >${visitor.t('desk:frame.nextPage')}</a
      >
    </p>`
  );
}
