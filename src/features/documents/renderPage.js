import { LOGO_FACETS } from '../../components';
import { themes } from '../../constants/colors';
import { html } from './html';

const { accent, background, border, danger, info, muted, text, warning } = themes.light;

// The print engines cannot read the app's font files, so documents use the system font.
const STYLES = html`<style>
  @page {
    margin: 40pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: ${text};
    font:
      10pt/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    align-items: center;
    gap: 6pt;
    margin-bottom: 24pt;
    padding-bottom: 14pt;
    border-bottom: 2pt solid ${accent};
  }
  header b {
    flex: 1;
    font-size: 20pt;
    letter-spacing: -0.02em;
  }
  h1 {
    font-size: 14pt;
    text-align: right;
  }
  footer {
    margin-top: 18pt;
    color: ${muted};
    font-size: 8.5pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 7pt 0 7pt 12pt;
    border-bottom: 0.75pt solid ${border};
    text-align: left;
    vertical-align: baseline;
  }
  th {
    color: ${muted};
    font-weight: normal;
    white-space: nowrap;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  small {
    display: block;
    color: ${muted};
    font-size: 8.5pt;
    font-weight: normal;
  }
  .panel {
    margin-bottom: 18pt;
    padding: 16pt;
    border-radius: 12pt;
    background: ${background};
  }
  .headline {
    padding: 24pt;
    font-size: 12pt;
    text-align: center;
  }
  .headline b {
    display: block;
    font-size: 28pt;
  }
  .totals {
    display: flex;
    justify-content: space-between;
    gap: 12pt;
  }
  .totals b {
    font-size: 12pt;
  }
  .details {
    margin-bottom: 18pt;
  }
  .details td {
    font-weight: bold;
    text-align: right;
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .nowrap {
    white-space: nowrap;
  }
  .void {
    color: ${muted};
    text-decoration: line-through;
  }
  .accent {
    color: ${accent};
  }
  .danger {
    color: ${danger};
  }
  .info {
    color: ${info};
  }
  .warning {
    color: ${warning};
  }
</style>`;

const LOGO = html`<svg width="34" height="34" viewBox="0 0 100 100" fill="${accent}">
  ${LOGO_FACETS.map(([points, opacity]) => html`<polygon points="${points}" opacity="${opacity}" />`)}
</svg>`;

export function renderDetails(rows) {
  return html`<table class="details">
    ${rows.map(
      ({ label, value, tone }) =>
        html`<tr>
          <th>${label}</th>
          <td class="${tone}">${value}</td>
        </tr>`,
    )}
  </table>`;
}

/** Returns the HTML of a branded document. `content` is an `html` template. */
export function renderPage({ language, title, content, footer }) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          ${LOGO}<b>zumrud</b>
          <h1>${title}</h1>
        </header>
        ${content}
        <footer>${footer}</footer>
      </body>
    </html>`;
  return String(page);
}
