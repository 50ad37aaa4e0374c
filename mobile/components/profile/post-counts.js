import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatNumber } from '../../utils/format-number';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const COUNT_FIELDS = { reviews: 'reviewCount', questions: 'questionCount', answers: 'answerCount' };
const UNKNOWN_COUNT = '–';

/** Each count opens its tab of the Activity screen. */
export const PostCounts = ({ profile }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {Object.entries(COUNT_FIELDS).map(([postType, field]) => (
        <Touchable
          key={postType}
          style={styles.count}
          onPress={() => navigation.navigate('Activity', { postType })}
        >
          <Text variant="heading">{profile ? formatNumber(profile[field]) : UNKNOWN_COUNT}</Text>
          <Text variant="detail" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
            {t(`profile.activity.${postType}.tab`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center', paddingVertical: SPACING.md },
});
