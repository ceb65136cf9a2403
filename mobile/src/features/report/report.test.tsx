import { screen } from '@testing-library/react-native';

import { MAX_QUESTION_COUNT, MAX_QUESTION_LENGTH } from '@/core/records/visitQuestion';
import { upsertVisitQuestion } from '@/db/visitQuestionRepository';
import { buildMetric, buildProfile, buildShot, buildSideEffect } from '@dev/testing/records';
import { renderApp, restartApp } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

const url = '/report';
const QUESTION = 'Is this much nausea normal?';

async function addQuestion(text: string): Promise<void> {
  await pressControl('Add question');
  await enterText('Question', text);
  await pressControl('Save');
}

describe('provider report', () => {
  it('opens from the journey card and shares a PDF of the chosen period', async () => {
    const shots = ['2026-11-05', '2026-12-31', '2027-01-07'].map((date) => buildShot(date));
    const app = await renderApp({ url: '/journey-card', shots });
    await pressControl(/^Full report/);
    await pressControl('Last month', 'radio');
    await pressControl('Share PDF');

    expect(screen.getByText('2 doses · 100% on time')).toBeOnTheScreen();
    expect(app.printer.jobs[0]?.html).toContain('Dec 12, 2026 – Jan 11, 2027');
    expect(app.fileSharer.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  it('escapes the user’s text everywhere in the document', async () => {
    const text = '<img src=x>';
    const medication = { medicationId: 'other', customName: text, form: 'injection' } as const;
    const app = await renderApp({
      url,
      profile: buildProfile({ medication }),
      shots: [buildShot('2026-12-31', medication), buildShot('2027-01-07', medication)],
      metrics: [buildMetric('weight', 90, '2027-01-08')],
      sideEffects: [buildSideEffect('2027-01-08', { kind: text })],
    });
    await addQuestion(text);
    await pressControl('Preview and print');

    expect(app.printer.jobs[0]?.html).toContain('<li>&#60;img src=x&#62;</li>');
    expect(app.printer.jobs[0]?.html).not.toContain('<img');
  });

  it('reports a PDF that cannot be created', async () => {
    const app = await renderApp({ url });
    app.printer.error = new Error('Rendering failed');
    await pressControl('Share PDF');
    expect(screen.getByText(/^Couldn’t share the report/)).toBeOnTheScreen();
  });
});

describe('visit questions', () => {
  it('are kept after a restart', async () => {
    const app = await renderApp({ url });
    await addQuestion(QUESTION);
    await restartApp(app, url);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('can be deleted and restored with Undo', async () => {
    await renderApp({ url });
    await addQuestion(QUESTION);
    await pressControl(QUESTION);
    await pressControl('Delete');
    expect(screen.queryByText(QUESTION)).toBeNull();
    await pressControl('Undo');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('say by how much a question is too long', async () => {
    await renderApp({ url });
    await addQuestion('a'.repeat(MAX_QUESTION_LENGTH + 3));
    expect(screen.getByText('Shorten it by 3 characters.')).toBeOnTheScreen();
  });

  it('cannot be added beyond the limit', async () => {
    await renderApp({
      url,
      async seed(db) {
        for (let index = 0; index < MAX_QUESTION_COUNT; index += 1) {
          await upsertVisitQuestion(db, { id: String(index), text: QUESTION, createdAt: index });
        }
      },
    });
    expect(screen.getByText('The report has room for 6 questions.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add question' })).toBeNull();
  });
});
