import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useByline } from '../../hooks/use-byline';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/**
 * A question in a list. It names its place if `question.place` is set, and its author otherwise.
 * @param {{ question: import('../../types/api').components['schemas']['Question'] }} props
 */
export const QuestionRow = ({ question }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t, language } = useTranslation();
  const { authorName, age } = useByline(question);
  const { place, answerCount } = question;
  return (
    <Touchable
      testID="question-row"
      style={styles.row}
      onPress={() => navigation.push('Question', { questionId: question.id })}
    >
      <View style={[styles.emblem, { backgroundColor: colors.primaryTint }]}>
        <Icon name="help" color="primaryText" />
      </View>
      <View style={styles.texts}>
        <Text variant="detailStrong" numberOfLines={2} isVerbatim>
          {question.text}
        </Text>
        <View style={styles.details}>
          <Text variant="detail" color="textSecondary" numberOfLines={1} isVerbatim style={styles.subject}>
            <Text variant="detail" color={answerCount > 0 ? 'primaryText' : 'warningText'}>
              {answerCount > 0 ? t('question.answerCount', { count: answerCount }) : t('question.noAnswers')}
            </Text>
            {` · ${place ? getName(place, language) : authorName}`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {age}
          </Text>
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  emblem: {
    width: 36,
    height: 36,
    marginTop: 2,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subject: { flex: 1 },
});
