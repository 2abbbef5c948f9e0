/* Adds to the colours and type in server/http/pages/style.ts. Whatever can be tapped is 48 px or more. */
html {
  scroll-padding-block: 48px 140px;
}
body {
  padding-top: 12px;
}
[hidden] {
  display: none !important;
}
h1,
h2 {
  unicode-bidi: plaintext;
}
[dir='rtl'] :is(h1, h2) {
  text-align: right;
}

header {
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}
.brand,
.link,
.button,
.chips a,
.store-switch {
  display: inline-flex;
  align-items: center;
  min-width: 48px;
  min-height: 48px;
}
.brand {
  gap: 12px;
  color: inherit;
  text-decoration: none;
}
.link {
  font-weight: 700;
}
.button,
.chips a,
.store-switch {
  justify-content: center;
  padding: 8px 16px;
  border-radius: 24px;
  background: var(--well);
  color: var(--text);
  font-size: 1rem;
  font-weight: 800;
  text-decoration: none;
  cursor: pointer;
}
.store-switch {
  gap: 10px;
  max-width: 60%;
  margin-inline-start: auto;
  background: var(--card);
  line-height: 1.2;
}
.store-switch::after {
  content: '';
  border: 5px solid transparent;
  border-top: 6px solid;
  border-bottom: 0;
}
.chips,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.actions {
  column-gap: 12px;
}
.chips {
  width: 100%;
}
nav.chips a {
  padding-inline: 12px;
}
.chips a[aria-current] {
  background: var(--text);
  color: var(--card);
}
.button {
  padding-inline: 24px;
}
.button:not(.quiet) {
  background: var(--accent-fill);
  color: var(--on-accent);
}
a:active,
summary:active,
button[aria-busy] {
  opacity: 0.8;
}
footer {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  gap: 8px 24px;
  margin-top: 32px;
  padding-top: 16px;
  border-top: 1px solid var(--outline);
}
footer summary,
.options summary {
  padding-block: 14px;
  cursor: pointer;
}

section.card > :is(dl, form) + form {
  margin-top: 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  gap: 0 16px;
}
.columns > .card {
  margin-bottom: 0;
}
.pinned {
  position: sticky;
  bottom: 0;
  margin-inline: -16px;
  padding: 12px 16px;
  background: var(--page);
}
.hint {
  color: var(--muted);
  font-size: 0.875rem;
}
.good {
  color: var(--good);
}
.caution {
  color: var(--caution);
}
.tag {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--well);
  font-size: 0.875rem;
  font-weight: 700;
}
dl div {
  align-items: center;
  padding-block: 4px;
}
dt {
  overflow-wrap: break-word;
  min-width: 25%;
}
dd {
  flex: 0 0 auto;
  max-width: 65%;
  text-align: end;
}

.field {
  min-width: 0;
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}
.field :is(input, select, p) {
  margin-bottom: 0;
}
.field p {
  margin-top: 4px;
}
legend {
  padding: 0;
  font-weight: 700;
}
input[type='file'] {
  padding: 6px;
}
::file-selector-button {
  margin-inline-end: 12px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--well);
  color: inherit;
  font: inherit;
  font-weight: 800;
}
textarea {
  display: block;
  width: 100%;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
  resize: vertical;
}
:is(textarea, select)[aria-invalid] {
  border: 2px solid var(--danger);
}
.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin: 0;
  font-weight: 500;
  cursor: pointer;
}
.tick input {
  flex: none;
  width: 24px;
  min-height: 24px;
  margin: 0;
  accent-color: var(--accent-fill);
}
button.camera {
  flex: none;
  width: 48px;
  padding: 0;
  line-height: 0;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linejoin: round;
}
body:not(.can-scan) button.camera {
  display: none;
}
dialog.card {
  width: 28rem;
  margin: auto;
  color: inherit;
}
dialog::backdrop {
  background: #0009;
}
dialog video {
  width: 100%;
  max-height: 60vh;
  margin-bottom: 8px;
}
.search {
  display: grid;
  grid-template-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}
.search input {
  margin: 0;
}
.one-line {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.one-line .field {
  flex: 1 1 9rem;
  margin: 0;
}
.change {
  display: block;
  color: var(--caution);
  font-size: 0.875rem;
  font-weight: 700;
}
.ask-first[open] > .button {
  background: var(--well);
  color: var(--text);
}
.ask-first p {
  margin-top: 12px;
  font-weight: 700;
}

.rows th {
  color: var(--muted);
  font-size: 0.875rem;
  overflow-wrap: normal;
}
.rows td:first-child {
  font-weight: 700;
}
.rows tbody tr:last-child,
.rows tr:last-child td {
  border: 0;
}

@media screen and (min-width: 45.01rem) {
  .rows td {
    min-width: 8rem;
    height: 56px;
    padding-block: 4px;
  }
}

@media screen and (max-width: 45rem) {
  .card {
    padding: 16px;
  }
  nav.chips {
    flex: 1 0 100%;
    flex-wrap: nowrap;
    box-sizing: content-box;
    margin: -6px -16px;
    padding: 6px 16px;
    overflow-x: auto;
  }
  nav.chips a {
    flex: none;
  }
  .pinned button {
    width: 100%;
  }
  .rows thead {
    display: none;
  }
  .rows tr {
    display: block;
    padding-block: 8px;
    border-bottom: 1px solid var(--separator);
  }
  .rows tr:first-child {
    padding-top: 0;
  }
  .rows td {
    display: flex;
    align-items: baseline;
    gap: 12px;
    padding: 2px 0;
    border: 0;
  }
  .rows td:has(> div:empty) {
    display: none;
  }
  .rows td + td::before {
    content: attr(data-label);
    flex: 0 0 32%;
    color: var(--muted);
    font-size: 0.875rem;
  }
}

@media print {
  :root {
    color-scheme: light;
    --page: #fff;
    --card: #fff;
    --well: #fff;
    --text: #000;
    --muted: #000;
    --accent: #000;
    --good: #000;
    --caution: #000;
    --danger: #000;
    --separator: #999;
  }
  body,
  body.wide {
    max-width: none;
    padding: 0;
    font-size: 11pt;
  }
  header,
  footer,
  button:not(.pick),
  .button,
  .chips,
  .notice,
  .pinned,
  .no-print {
    display: none !important;
  }
  .card {
    padding: 0;
    border-radius: 0;
    box-shadow: none;
  }
  .link {
    min-height: 0;
    text-decoration: none;
  }
  .tag {
    border: 1px solid;
  }
  tr,
  .field {
    break-inside: avoid;
  }
  h2 {
    break-after: avoid;
  }
}
