import { palettes } from '../constants/theme';
import { formatDateTime } from '../utils/format';
import { getMembership } from '../store/session';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === undefined || value === null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value, except the results of other `markup` templates. */
export function markup(strings, ...values) {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

const { text, textSecondary, border, accent, danger } = palettes.light;

const STYLES = new Markup(`
  @page { size: A4; margin: 16mm; }
  html { color-scheme: only light; background: #fff; }
  body { margin: 0; color: ${text}; font: 11pt/1.45 -apple-system, Roboto, Helvetica, sans-serif; }
  header { display: flex; gap: 10pt; align-items: center; padding-bottom: 10pt; border-bottom: 1.5pt solid ${accent}; }
  header strong { font: 15pt Georgia, serif; }
  h1 { margin: 18pt 0 4pt; font: 22pt Georgia, serif; }
  h2 { margin: 16pt 0 4pt; color: ${textSecondary}; font-size: 9pt; letter-spacing: 1pt; text-transform: uppercase; }
  p { margin: 0 0 4pt; white-space: pre-wrap; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid ${border}; text-align: left; vertical-align: top; }
  tr { break-inside: avoid; }
  footer { margin-top: 24pt; }
  footer, .secondary, th { color: ${textSecondary}; font-size: 9.5pt; }
  .number { padding-right: 0; text-align: right; }
  .danger { color: ${danger}; }
`);

/**
 * Returns an HTML page on the facility's letterhead, for the `sharePdf` and `printPdf` adapters.
 * `body` is a `markup` template, which may use h2, p, table and the classes secondary, number and danger.
 */
export function buildDocument({
  title,
  body,
  facility = getMembership().facility,
  displayName = getMembership().displayName,
}) {
  return markup`<!doctype html>
    <html><head><meta charset="utf-8"><title>${title}</title><style>${STYLES}</style></head><body>
      <header>
        <svg width="34" height="34" viewBox="0 0 32 32" fill="none" stroke="${accent}" stroke-width="1.75">
          <path d="M1 30h30M4 30V14a12 12 0 0 1 24 0v16M11 30V16a5 5 0 0 1 10 0v14"/>
        </svg>
        <div><strong>${facility.name}</strong><div class="secondary">${facility.address}</div></div>
      </header>
      <h1>${title}</h1>
      ${body}
      <footer>Selasar · ${displayName} · ${formatDateTime(Date.now(), facility.timeZone)} ${facility.timeZone}</footer>
    </body></html>`.text;
}
