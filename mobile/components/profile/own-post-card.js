import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatRelativeTime } from '../../utils/format-date';
import { joinDetails } from '../../utils/names';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** One of the user's questions or answers, with its state. It opens the thread `questionId`, if given. */
export const OwnPostCard = ({ post, questionId, detail, children }) => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  return (
    <Card onPress={questionId ? () => navigation.navigate('Question', { questionId }) : undefined}>
      {children}
      <Text isVerbatim>{post.text}</Text>
      <View style={styles.footer}>
        {post.status === 'hidden' ? (
          <Badge tone="error" icon="eye-off" label={t('profile.activity.hidden')} />
        ) : (
          <Badge tone="success" icon="checkmark" label={t('profile.activity.visible')} />
        )}
        <Text variant="detail" color="textSecondary">
          {joinDetails(detail, formatRelativeTime(post.createdAt, language))}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
