import { reportDocumentText as text } from '@/i18n/report';

import type { DocumentContext } from './documentContext';
import { renderDoseHistory, renderDoseLog } from './doseSections';
import { html, type Markup } from './markup';
import { renderSection } from './parts';
import { renderSideEffectSection } from './sideEffectSection';
import { STYLESHEET } from './stylesheet';
import { renderSummary } from './summarySection';
import { renderWeightSection } from './weightSection';

function renderHeader({ report, formatter }: DocumentContext): Markup {
  const from = formatter.formatDate(report.range.from, 'monthDayYear');
  const to = formatter.formatDate(report.range.to, 'monthDayYear');
  return html`<header>
    <div>
      <h1>${text.title}</h1>
      <p>${text.range(from, to)}</p>
    </div>
    <small class="name">${text.patientName}</small>
  </header>`;
}

function renderQuestions({ report }: DocumentContext): Markup | null {
  if (report.questions.length === 0) return null;
  const items = report.questions.map((question) => html`<li>${question.text}</li>`);
  return renderSection(
    text.questions,
    '',
    html`<ol class="questions">
      ${items}
    </ol>`,
  );
}

/** A report without doses, side effects and questions fits on one page. */
function listPages(context: DocumentContext): (Markup | null)[][] {
  const overview = [
    renderHeader(context),
    renderSummary(context),
    renderWeightSection(context),
    renderDoseHistory(context),
  ];
  const details = [
    renderQuestions(context),
    renderSideEffectSection(context),
    renderDoseLog(context),
  ];
  const { shots, sideEffectCount, questions } = context.report;
  const isShort = shots.length + sideEffectCount + questions.length === 0;
  return isShort ? [[...overview, ...details]] : [overview, details];
}

export function buildReportHtml(context: DocumentContext): string {
  const pages = listPages(context);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${text.title}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${pages.map(
          (sections, index) =>
            html`<div class="page">
              ${sections}
              <footer>
                <span>${text.footer}</span><span>${text.pageNumber(index + 1, pages.length)}</span>
              </footer>
            </div>`,
        )}
      </body>
    </html>`.source;
}
