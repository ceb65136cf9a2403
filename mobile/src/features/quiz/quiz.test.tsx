import { screen } from '@testing-library/react-native';

import { findNewestQuizResult } from '@/db/quizResultRepository';
import { restartApp } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/subscriber';
import { pressControl } from '@dev/testing/userActions';

const MEDICATION_NAMES = /^(Ozempic|Wegovy|Mounjaro|Zepbound|Trulicity|Saxenda|Rybelsus)$/;

async function startQuiz() {
  const app = await renderSubscriberApp('/quiz');
  await pressControl('Start the quiz');
  return app;
}

async function answerPreferenceQuestions(): Promise<void> {
  for (const answer of ['Losing weight', 'I’d prefer a shot', 'Once a week', 'It’s usually fine']) {
    await pressControl(answer, 'radio');
    await pressControl('Next');
  }
}

/** Answers as someone with sleep apnea who wants a weekly shot for weight. */
async function answerQuestions(thyroidAnswer = 'No'): Promise<void> {
  await answerPreferenceQuestions();
  await pressControl('Obstructive sleep apnea', 'checkbox');
  for (const answer of [thyroidAnswer, 'No', 'No']) {
    await pressControl('Next');
    await pressControl(answer, 'radio');
  }
}

async function completeQuiz(thyroidAnswer?: string) {
  const app = await startQuiz();
  await answerQuestions(thyroidAnswer);
  await pressControl('See my matches');
  return app;
}

it('needs an answer before the next question', async () => {
  await startQuiz();

  expect(screen.getByText('Question 1 of 8')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('does not preselect “None of these”', async () => {
  await startQuiz();

  await answerPreferenceQuestions();

  expect(screen.getByRole('checkbox', { name: 'None of these' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('keeps the answer when going back', async () => {
  await startQuiz();
  await pressControl('Both', 'radio');
  await pressControl('Next');

  await pressControl('Back');

  expect(screen.getByRole('radio', { name: 'Both' })).toBeChecked();
});

it('asks before discarding answers', async () => {
  await startQuiz();
  await pressControl('Both', 'radio');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('ranks all seven medications', async () => {
  await completeQuiz();

  const names = screen.getAllByText(MEDICATION_NAMES).map(({ props }) => String(props.children));
  expect(names.join()).toBe('Zepbound,Wegovy,Saxenda,Mounjaro,Ozempic,Trulicity,Rybelsus');
});

it('gives the reasons for each match', async () => {
  await completeQuiz();

  expect(screen.getByRole('button', { name: /Zepbound/ })).toHaveTextContent(
    /approved for sleep apnea/,
  );
  expect(screen.getAllByText('Not approved for weight management')).toHaveLength(4);
});

it('shows only the provider note without a contraindication', async () => {
  await completeQuiz();

  expect(screen.getByText(/Discuss your result with your provider/)).toBeOnTheScreen();
  expect(screen.queryByText('Talk to your provider first')).toBeNull();
});

it('puts the contraindication notice above the ranking', async () => {
  await completeQuiz('Yes');

  const [firstText] = screen.getAllByText(/^(Talk to your provider first|Your matches)$/);
  expect(firstText).toHaveTextContent('Talk to your provider first');
});

it('links a saved result to the library after a restart', async () => {
  const app = await restartApp(await completeQuiz(), '/quiz');

  await pressControl(/Zepbound/);

  expect(app.getPathname()).toBe('/library/zepbound');
});

it('keeps the answers when the save fails', async () => {
  const app = await startQuiz();
  await answerQuestions();
  app.connection.failingSqlPattern = /insert into "quiz_results"/;
  await pressControl('See my matches');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();

  app.connection.failingSqlPattern = null;
  await pressControl('See my matches');

  expect((await app.database.read(findNewestQuizResult))?.ranking[0]).toBe('zepbound');
});
