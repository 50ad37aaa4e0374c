import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionRow } from './question-row';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useMorePlaceQuestions } from '../../hooks/use-questions';
import { useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { getErrorMessage } from '../../services/api-error';
import { memoByValue } from '../../utils/memo-by-value';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { StateView } from '../ui/state-view';

const MemoizedQuestionRow = memoByValue(QuestionRow);

/**
 * The Q&A tab of a place.
 * @param {{ place: import('../../types/api').components['schemas']['PlaceDetail'] }} props
 */
export const PlaceQuestions = ({ place }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const [isMoreRequested, setIsMoreRequested] = useState(false);
  const more = useMorePlaceQuestions(place, isMoreRequested);

  const questions = [...place.questions.items, ...(more.data ?? [])];
  const hasMore = more.data ? more.hasNextPage : place.questions.nextCursor !== undefined;
  const askAction = {
    label: t('question.ask.title'),
    icon: 'help-circle-outline',
    variant: 'tint',
    requiresConnection: true,
    onPress: () => requireAccount(() => navigation.push('AskQuestion', { placeId: place.id })),
  };

  if (questions.length === 0) {
    return (
      <StateView
        icon="chatbubbles-outline"
        title={t('question.empty.title')}
        message={t('question.empty.message')}
        action={askAction}
      />
    );
  }
  return (
    <View style={styles.tab}>
      <Button {...askAction} style={styles.inset} />
      {questions.map((question) => (
        <MemoizedQuestionRow key={question.id} question={question} />
      ))}
      {more.isError && <Notice tone="error" message={getErrorMessage(more.error, t)} style={styles.inset} />}
      {hasMore && (
        <Button
          variant="outline"
          label={t('question.showMore')}
          requiresConnection
          isLoading={more.isFetching}
          style={styles.inset}
          onPress={() => (isMoreRequested ? more.fetchNextPage() : setIsMoreRequested(true))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tab: { paddingVertical: SPACING.sm },
  inset: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.sm },
});
