import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { formatMonthAndDay, formatWeekday } from '../../utils/format-date';
import { joinDetails } from '../../utils/names';
import { Avatar } from '../ui/avatar';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const getMondayBasedDayIndex = (date) => (date.getDay() + 6) % 7;

/** Today's date in both calendars, the greeting, and the user's avatar. */
export const HomeGreeting = () => {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const today = new Date(useCurrentTime());
  const displayName = useUser()?.displayName;

  const primaryDate = t('feed.today', {
    weekday: formatWeekday(getMondayBasedDayIndex(today), language),
    date: formatMonthAndDay(today, language),
  });
  // English adds the Ethiopian date. Amharic adds none, because it shows no Latin text.
  const secondaryDate = language === 'en' ? formatMonthAndDay(today, 'am') : undefined;

  return (
    <View style={styles.greeting}>
      <View style={styles.texts}>
        <Text variant="detail" color="textSecondary" isVerbatim>
          {joinDetails(primaryDate, secondaryDate)}
        </Text>
        <Text variant="display" role="heading" numberOfLines={1} isVerbatim>
          {displayName ? t('feed.greetingWithName', { name: displayName.split(' ')[0] }) : t('feed.greeting')}
        </Text>
      </View>
      <Touchable aria-label={t('feed.openProfile')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={displayName} size={MIN_TOUCH_SIZE} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  texts: { flex: 1 },
});
