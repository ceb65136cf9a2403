import { router } from 'expo-router';

import { Button } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { Footnote } from '@/features/library/Footnote';
import { GATED_FEATURES } from '@/features/plus/gatedFeatures';
import { quizText } from '@/i18n/quiz';

import { QuizResultView } from './QuizResultView';
import { useQuizResult } from './useQuizResult';

function openQuestions(): void {
  router.navigate('/quiz/questions');
}

/** Shows the last result, or an introduction before the first. */
export function QuizScreen() {
  const query = useQuizResult();
  const { icon, accent } = GATED_FEATURES.quiz;
  const { title, message, start } = quizText.intro;
  return (
    // The key returns the scroll position to the top, where a new result's safety notice is.
    <Screen
      key={query.data?.id}
      title={quizText.title}
      footer={
        query.data && <Button variant="secondary" label={quizText.retake} onPress={openQuestions} />
      }
    >
      <QueryView query={query} loadingHeight={280}>
        {(result) =>
          result ? (
            <QuizResultView result={result} />
          ) : (
            <>
              <EmptyState
                icon={icon}
                accent={accent}
                title={title}
                message={message}
                action={{ label: start, onPress: openQuestions }}
              />
              <Footnote text={quizText.providerNote} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
