import { useRef } from 'react';

import { AnswerCard } from '../../components/question/answer-card';
import { AnswerComposer } from '../../components/question/answer-composer';
import { ThreadHeader } from '../../components/question/thread-header';
import { PagedList } from '../../components/ui/paged-list';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { SkeletonPosts } from '../../components/ui/skeleton-posts';
import { StateView } from '../../components/ui/state-view';
import { useThread } from '../../hooks/use-questions';
import { useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { memoByValue } from '../../utils/memo-by-value';

const MemoizedAnswerCard = memoByValue(AnswerCard);

export const QuestionScreen = ({ route }) => {
  const { t } = useTranslation();
  const user = useUser();
  const thread = useThread(route.params.questionId);
  const listRef = useRef(null);
  // A question that was deleted, hidden or blocked since it loaded must not stay on screen.
  const data = thread.error?.status === 404 ? undefined : thread.data;

  return (
    <Screen
      title={t('question.title')}
      footer={
        data && <AnswerComposer question={data.question} onPosted={() => listRef.current?.scrollToEnd()} />
      }
    >
      <QueryView query={{ ...thread, data }} skeleton={<SkeletonPosts />}>
        {({ question, answers }) => (
          <PagedList
            ref={listRef}
            query={thread}
            data={answers}
            renderItem={({ item }) => <MemoizedAnswerCard question={question} answer={item} />}
            ListHeaderComponent={<ThreadHeader question={question} />}
            ListEmptyComponent={
              <StateView
                icon="chatbubbles-outline"
                title={t('question.noAnswers')}
                message={t(
                  user && question.author?.id === user.id
                    ? 'question.awaitingAnswers'
                    : 'question.noAnswersMessage',
                )}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};
