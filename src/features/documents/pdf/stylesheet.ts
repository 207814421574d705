import { html } from './html';
import { palettes } from '../../../../theme.config';

const colors = palettes.light;

export const STYLESHEET = html`<style>
  @page {
    size: A4;
    margin: 14mm 15mm 16mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${colors.muted};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  body {
    font:
      9pt/1.4 -apple-system,
      Roboto,
      Inter,
      sans-serif;
    color: ${colors.foreground};
    overflow-wrap: anywhere;
  }
  body > * + * {
    margin-top: 13pt;
  }
  header,
  section,
  footer,
  tr {
    break-inside: avoid;
  }
  header,
  .columns,
  footer {
    display: flex;
    gap: 28pt;
    justify-content: space-between;
  }
  header {
    padding: 14pt 16pt;
    border-radius: 8pt 8pt 0 0;
    border-bottom: 3pt solid ${colors.accent};
    background: ${colors.header};
    color: ${colors['on-header-muted']};
  }
  header h1,
  header h2 {
    margin-bottom: 4pt;
    font-size: 17pt;
    font-weight: 800;
    line-height: 1.3;
    color: ${colors['on-header']};
  }
  header .title {
    flex: none;
    text-align: right;
  }
  header .number {
    font-size: 11pt;
    font-weight: 700;
    color: ${palettes.dark.accent};
  }
  h3,
  th {
    font-size: 8pt;
    font-weight: 700;
    text-transform: uppercase;
    color: ${colors['accent-text']};
  }
  h3 {
    margin-bottom: 3pt;
  }
  .columns > * {
    flex: 1;
  }
  .columns > .narrow {
    flex: 0 0 215pt;
  }
  .name {
    font-size: 11pt;
    font-weight: 700;
  }
  .muted {
    color: ${colors.muted};
  }
  .panel {
    padding: 9pt 14pt;
    border: 0.75pt solid ${colors.border};
    border-radius: 8pt;
    background: ${colors.background};
  }
  .panel > * + * {
    margin-top: 9pt;
    padding-top: 9pt;
    border-top: 0.75pt solid ${colors.border};
  }
  .panel .columns > * {
    flex: 1 1 0;
  }
  .value-row {
    display: flex;
    gap: 12pt;
    justify-content: space-between;
    padding: 1pt 0;
  }
  .value-row span {
    flex: none;
    color: ${colors.muted};
  }
  .value-row b {
    font-weight: 600;
    text-align: right;
  }
  .totals .value-row {
    padding: 2pt 10pt;
  }
  .totals .total {
    margin: 4pt 0;
    padding: 5pt 10pt;
    border-radius: 5pt;
    background: ${colors.header};
    font-size: 12pt;
  }
  .total span,
  .total b {
    font-weight: 800;
    color: ${colors['on-header']};
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 4.5pt 10pt;
    text-align: left;
    vertical-align: top;
    border-bottom: 0.75pt solid ${colors.border};
  }
  th {
    border-bottom: 1.25pt solid ${colors.header};
    color: ${colors.header};
  }
  .compact,
  .numeric {
    width: 1%;
    white-space: nowrap;
  }
  td.compact {
    color: ${colors.muted};
  }
  .numeric {
    padding-left: 20pt;
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .upi {
    display: flex;
    gap: 8pt;
    align-items: center;
  }
  .upi svg {
    flex: none;
    width: 100pt;
    height: 100pt;
  }
  footer {
    align-items: flex-end;
  }
  footer .terms {
    flex: 1;
    font-size: 8.5pt;
  }
  .signature {
    flex: 0 0 170pt;
    text-align: center;
  }
  .signature .area {
    height: 42pt;
    margin-bottom: 3pt;
    border-bottom: 0.75pt solid ${colors['input-border']};
  }
  .signature svg {
    height: 100%;
    fill: none;
    stroke: ${colors.header};
    stroke-width: 5;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
</style>`;
