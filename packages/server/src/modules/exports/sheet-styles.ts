import { Html } from '../../http/html';

export const SHEET_STYLES = new Html(`
  @page { size: A4; margin: 12mm; }
  body { margin: 0; font: 10pt/1.3 system-ui, Roboto, sans-serif; color: black; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 8mm; border-bottom: 2px solid; }
  h1 { margin: 0; font-size: 17pt; }
  h2 { margin: 6mm 0 1mm; font-size: 12pt; }
  h3 { height: 12mm; margin: 0; font-size: 9pt; }
  p { margin: 0 0 2mm; }
  small { display: block; font-size: 7.5pt; font-weight: normal; }
  section, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 1mm 1.5mm; border: 1px solid #555; overflow-wrap: anywhere; }
  td { height: 8mm; }
  .centre { text-align: center; }
  .name { width: 30%; text-align: left; }
  .number { width: 7mm; }
  .narrow { width: 11mm; }
  .time { width: 16mm; }
  .score { width: 28mm; }
  .unused { background: repeating-linear-gradient(45deg, #999 0 1px, white 1px 5px); print-color-adjust: exact; }
  .bracket { display: flex; }
  .round { flex: 1; min-width: 0; display: flex; flex-direction: column; }
  .round:first-child { flex: 1.4; }
  .lines { flex: 1; display: flex; flex-direction: column; }
  .line { position: relative; flex: 1; min-height: 7mm; font-size: 8.5pt; }
  .line span, .line small { position: absolute; left: 0; right: 0; padding: 0 1mm; }
  .line span { bottom: 50%; min-height: 1.3em; border-bottom: 1px solid; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .line small { top: 50%; }
  .round:not(:last-child) .line:nth-child(odd)::after { content: ''; position: absolute; top: 50%; right: 0; height: 100%; border-right: 1px solid; }
`);
