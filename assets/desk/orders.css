/* The board, an order and its pick list, receipts and reports. */
.toasts {
  position: fixed;
  z-index: 2;
  inset: 8px 16px auto;
  max-width: 36rem;
  margin-inline: auto;
}
.toasts .notice {
  border: 2px solid;
  background: var(--card);
}

.counts {
  margin-top: 8px;
}
.counts a {
  flex: 1 1 0;
  flex-direction: column;
  padding-inline: 8px;
  border-radius: 16px;
  background: var(--card);
  font-size: 0.875rem;
  line-height: 1.2;
  text-align: center;
  min-width: min-content;
  overflow-wrap: normal;
}
.counts strong {
  font-size: 1.5rem;
  font-weight: 800;
}

:is(.board, .figures) thead th {
  color: var(--muted);
  font-size: 0.875rem;
  overflow-wrap: normal;
}
:is(.board, .figures) tbody th {
  padding-block: 4px;
  border: 0;
  border-radius: 8px;
  background: var(--well);
  font-size: 0.875rem;
}
:is(.board, .figures) tbody tr:last-child,
:is(.board, .figures) tr:last-child td {
  border: 0;
}
.board {
  table-layout: fixed;
}
.board thead th {
  border: 0;
}
.board thead th:first-child {
  width: 40%;
}
.board tr {
  position: relative;
}
.board td {
  height: 52px;
}
.board :is(td, thead th):last-child {
  text-align: end;
}
.board a {
  font-weight: 800;
  text-decoration: none;
}
/* The whole row opens the order. */
.board a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.board a:hover {
  text-decoration: underline;
}
.figures :is(td, th) + :is(td, th) {
  text-align: end;
  overflow-wrap: normal;
}
.figures :is(td, thead th):first-child {
  padding-inline-start: 0;
}
.figures :is(td, thead th):last-child {
  padding-inline-end: 0;
}

.figures .hint {
  display: table;
}
.one-line [type='date'] {
  padding-inline: 8px;
}
.part {
  margin-inline-start: 16px;
}
dt:has(.part) + dd {
  font-weight: 500;
}

.order {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 0 16px;
}
.order .card {
  margin: 0 0 12px;
}
.note {
  margin-bottom: 8px;
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--well);
}
.note p {
  margin: 0;
  font-weight: 700;
}
.others {
  align-items: start;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--separator);
}
.pinned .hint {
  margin-bottom: 4px;
}
/* The bar grows upwards, so its question opens above the button and a double tap cannot land on the answer. */
.pinned .ask-first > div {
  position: absolute;
  inset: auto 0 100%;
  padding: 4px 16px;
  border-top: 1px solid var(--outline);
  background: var(--page);
}

.pick-lines {
  margin: 0 0 16px;
  padding: 0;
  list-style: none;
}
.pick-lines li {
  display: flex;
  gap: 8px;
  margin: 0;
  border-top: 1px solid var(--separator);
  break-inside: avoid;
}
.pick-lines .link {
  flex: none;
  justify-content: center;
}
.pick-lines .scanned {
  border-radius: 8px;
  outline: 3px solid var(--good);
  outline-offset: 2px;
}
.pick {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  min-height: 56px;
  padding: 6px 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font-weight: 700;
  line-height: 1.3;
  text-align: start;
  text-decoration: none;
  touch-action: manipulation;
}
.pick::before {
  content: '';
  flex: none;
  width: 28px;
  height: 28px;
  border: 2px solid var(--outline);
  border-radius: 8px;
  color: var(--card);
  line-height: 28px;
  text-align: center;
}
.ticked .pick::before {
  content: '✓';
  border-color: var(--good);
  background: var(--good);
}
.short .pick::before {
  content: '!';
  border-color: var(--caution);
  background: var(--caution);
}
.pick[aria-busy]::before {
  content: '…';
  border-style: dashed;
  background: none;
  color: var(--text);
}
.pick strong {
  flex: none;
  padding: 2px 6px;
  border-radius: 8px;
  font-weight: 800;
}
.pick .several {
  background: var(--text);
  color: var(--card);
}
.pick .hint {
  display: table;
  font-weight: 500;
}

.quantities .field {
  display: grid;
  grid-template-columns: 1fr 5rem;
  column-gap: 12px;
}
.quantities input {
  grid-area: 1 / 2 / 3;
  align-self: start;
  text-align: center;
}
.quantities .field :is(label, p) {
  margin: 0;
}
.request {
  text-align: center;
}
.request img {
  max-width: 100%;
  height: auto;
  border-radius: 16px;
}
.code-to-type {
  font-size: 1.5rem;
  font-weight: 800;
}
.receipt,
.quantities,
.request {
  max-width: 36rem;
}
.columns.report {
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  margin-bottom: 12px;
}

@media screen and (min-width: 56rem) {
  .order {
    grid-template: auto 1fr / minmax(0, 3fr) minmax(0, 2fr);
  }
  .work {
    grid-area: 1 / 1 / 3;
  }
}

@media screen and (max-width: 45rem) {
  .board thead {
    display: none;
  }
  .board tr {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 2px 8px;
  }
  .board tr[id] {
    padding-block: 8px;
    border-bottom: 1px solid var(--separator);
  }
  .board th {
    grid-column: 1 / -1;
  }
  .board td {
    height: auto;
    padding: 0;
    border: 0;
  }
  .board td:nth-child(even) {
    text-align: end;
  }
  .pinned summary {
    width: 100%;
  }
}

@media print {
  .order {
    display: block;
  }
  .note {
    border: 1px solid;
  }
  .pick-lines .pick {
    display: flex;
    min-height: 0;
    padding-block: 3px;
  }
  .pick-lines .pick::before {
    width: 16px;
    height: 16px;
    border: 1px solid #000;
    border-radius: 2px;
    background: none;
    color: #000;
    line-height: 16px;
  }
  .pick .several {
    outline: 1px solid;
    background: none;
    color: inherit;
  }
  :is(.pick, .figures) .hint {
    display: inline;
  }
  .figures td {
    padding-block: 3px;
  }
}
