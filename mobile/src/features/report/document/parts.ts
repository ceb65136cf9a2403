import { getMedicationName } from '@/core/records/medication';

import type { DocumentContext, Dose } from './documentContext';
import { html, type Markup } from './markup';

export function renderSection(title: string, note: string, body: Markup): Markup {
  return html`<section>
    <h2>${title}<small>${note}</small></h2>
    ${body}
  </section>`;
}

export function renderEmptySection(title: string, message: string): Markup {
  return renderSection(title, '', html`<p class="empty">${message}</p>`);
}

export function renderSwatch(color: string): Markup {
  return html`<i class="swatch" style="background: ${color}"></i>`;
}

/** A long custom name is truncated; the amount never is. */
export function renderDose({ formatter, getDoseColor }: DocumentContext, dose: Dose): Markup {
  return html`<span class="dose">
    ${renderSwatch(getDoseColor(dose))}
    <span class="truncated">${getMedicationName(dose.medication)}</span>
    <b>${formatter.formatDose(dose.doseMg)}</b>
  </span>`;
}
