import { html } from '../../text/html';

/** The colours, radii and type sizes of the app's theme. */
// prettier-ignore
export const STYLE = html`<style>
:root { color-scheme: light dark; --page: #f6d09f; --card: #fff8ef; --well: #f9e6d2; --text: #65372e; --muted: #84452b;
  --accent-fill: #ac513e; --on-accent: #ffffff; --accent: #943f2e; --outline: #946a3e; --separator: #ecd7bd;
  --danger: #a81616; --good: #256319; --caution: #993613; }
@media (prefers-color-scheme: dark) {
  :root { --page: #1f1512; --card: #2e201b; --well: #3b2a23; --text: #f8e9dc; --muted: #d3b5a0;
    --accent-fill: #f49e74; --on-accent: #1f1512; --accent: #f49e74; --outline: #a27649; --separator: #4a362d;
    --danger: #ff9c94; --good: #add666; --caution: #f7d46b; }
}
* { box-sizing: border-box; }
body { max-width: 40rem; margin: 0 auto; padding: 16px 16px 32px; background: var(--page); color: var(--text);
  font: 500 1rem/1.5 'Nunito Variable', system-ui, sans-serif; overflow-wrap: anywhere; }
body.wide { max-width: 70rem; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 16px; font-size: min(1.125rem, 7vw); font-weight: 800; }
h1, h2, h3 { margin: 0 0 8px; font-weight: 800; line-height: 1.3; }
h1 { font-size: min(1.75rem, 12vw); }
h2 { font-size: 1.125rem; }
h3 { font-size: 1rem; }
pre { white-space: pre-wrap; }
p, ul, ol { margin: 0 0 12px; }
ul, ol { padding-inline-start: 20px; }
li + li { margin-top: 4px; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
.muted { color: var(--muted); }
.lines { white-space: pre-line; }
.card { margin: 12px 0; padding: 20px; border-radius: 24px; background: var(--card);
  box-shadow: 0 4px 12px rgb(62 39 35 / 8%); }
.card > :last-child { margin-bottom: 0; }
.card section + section { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--separator); }
.card section:last-child > :last-child { margin-bottom: 0; }
dl, dd { margin: 0; }
dl div { display: flex; justify-content: space-between; gap: 16px; }
dd { flex: none; font-weight: 700; }
.card + form, form + .card { margin-top: 24px; }
.decision { margin: 16px 0 24px; }
.notice { padding: 12px 16px; border-inline-start: 4px solid; border-radius: 8px; background: var(--well); font-weight: 700; }
.error { color: var(--danger); font-weight: 700; }
label { display: block; margin-bottom: 4px; font-weight: 700; }
input, select { width: 100%; min-height: 48px; margin-bottom: 8px; padding: 0 16px; border: 1px solid var(--outline);
  border-radius: 16px; background: var(--card); color: inherit; font: inherit; }
input[aria-invalid] { border: 2px solid var(--danger); }
input.code { font-size: 1.5rem; font-weight: 800; letter-spacing: 0.3em; text-align: center; }
button { min-height: 48px; padding: 8px 24px; border: 0; border-radius: 24px; background: var(--accent-fill);
  color: var(--on-accent); font: inherit; font-weight: 800; cursor: pointer; }
button:active { opacity: 0.8; }
button.full { width: 100%; margin-top: 8px; }
button.quiet { background: var(--well); color: var(--text); }
button.danger { background: var(--danger); }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 8px; border-bottom: 1px solid var(--separator); text-align: start; }
footer { margin-top: 24px; font-size: 0.875rem; color: var(--muted); }
.links { display: flex; flex-wrap: wrap; gap: 0 16px; }
.links a { display: inline-flex; align-items: center; min-height: 44px; }
.links a[aria-current] { font-weight: 800; text-decoration: none; }
</style>`;
