import { html } from './markup';

/**
 * Each page pads itself, because iOS and Android differ in how they apply `@page` margins. The
 * sections' row limits keep a page under 990 px, the height of a Letter page in WebKit.
 */
export const STYLESHEET = html`<style>
  @page {
    size: letter;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: #0f172a;
    font:
      12px/16px -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  .page {
    display: flex;
    flex-direction: column;
    min-height: 970px;
    padding: 38px 38px 16px;
  }
  .page + .page {
    page-break-before: always;
  }
  header,
  footer,
  h2 {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
  }
  header {
    align-items: flex-end;
    padding-bottom: 10px;
    border-bottom: 2px solid #2563eb;
  }
  h1 {
    font-size: 22px;
    line-height: 28px;
  }
  h2 {
    margin-bottom: 6px;
    font-size: 14px;
    line-height: 20px;
  }
  section {
    margin-top: 18px;
  }
  section:first-child {
    margin-top: 0;
  }
  footer {
    margin-top: auto;
    padding-top: 14px;
  }
  small,
  footer,
  th,
  time,
  .note,
  .empty,
  .legend {
    color: #4b5a70;
    font-size: 11px;
    font-weight: 400;
  }
  b {
    color: #0f172a;
    font-weight: 600;
    white-space: nowrap;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 3px 0;
    border-bottom: 1px solid #e1e6ef;
    text-align: right;
  }
  td {
    white-space: nowrap;
  }
  th {
    padding-left: 6px;
    border-color: #b4becd;
    vertical-align: bottom;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
    text-align: left;
  }
  svg {
    display: block;
  }
  svg text {
    fill: #4b5a70;
    font-size: 11px;
  }
  .grid {
    stroke: #dbe1eb;
  }
  .line {
    fill: none;
    stroke-width: 2;
    stroke-linecap: round;
  }
  .name {
    width: 240px;
    border-bottom: 1px solid #b4becd;
  }
  .tiles {
    display: flex;
    gap: 8px;
    margin-top: 14px;
  }
  .tile {
    flex: none;
    padding: 10px 14px;
    border-radius: 10px;
    background: #f1f5fc;
  }
  .tile:first-child {
    flex: 1;
    min-width: 0;
  }
  .tile > * {
    display: block;
  }
  .tile strong,
  .tile b {
    font-size: 18px;
    font-weight: 700;
    line-height: 26px;
  }
  .note {
    margin-top: 6px;
    font-size: 10px;
    line-height: 14px;
  }
  .empty {
    padding: 12px;
    border: 1px dashed #b4becd;
    border-radius: 10px;
  }
  .dose {
    display: flex;
    align-items: center;
    gap: 5px;
    min-width: 0;
  }
  .swatch {
    display: inline-block;
    flex: none;
    width: 8px;
    height: 8px;
    border-radius: 4px;
  }
  .truncated {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 2px 14px;
    margin-top: 6px;
  }
  .legend .dose {
    max-width: 160px;
  }
  .severe {
    color: #be123c;
    font-weight: 700;
  }
  .questions {
    padding: 10px 14px 6px 32px;
    border-radius: 10px;
    background: #f1f5fc;
  }
  .questions li {
    margin-bottom: 4px;
    overflow-wrap: anywhere;
  }
  .log {
    columns: 3;
    column-gap: 18px;
    font-size: 11px;
  }
  .log li {
    display: flex;
    padding: 1px 0;
    border-bottom: 1px solid #e1e6ef;
    break-inside: avoid;
  }
  .log time {
    flex: none;
    min-width: 74px;
    padding-right: 4px;
  }
</style>`;
