import { StyleSheet, View } from 'react-native';

import { PostCounts } from './post-counts';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { TibebBand } from '../onboarding/tibeb-band';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Pattern } from '../ui/pattern';
import { Text } from '../ui/text';

/** The user's identity, which the device holds, above the counts of `profile`, which can be loading. */
export const ProfileCard = ({ user, profile }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <View>
        <Pattern tileSize={40} />
        <View style={styles.identity}>
          <View style={[styles.avatar, { backgroundColor: colors.surface }]}>
            <Avatar name={user.displayName} size={60} />
          </View>
          <View style={styles.texts}>
            <Text variant="heading" color="onCover" isVerbatim={Boolean(user.displayName)}>
              {user.displayName || t('profile.newMember')}
            </Text>
            <Text variant="detail" color="onCover" numberOfLines={1} isVerbatim>
              {user.email}
            </Text>
            <View style={[styles.role, { backgroundColor: colors.coverControl }]}>
              <Text variant="captionStrong" color="onCover">
                {t(`profile.role.${user.role}`)}
              </Text>
            </View>
          </View>
        </View>
      </View>
      <TibebBand />
      <PostCounts profile={profile} />
    </Card>
  );
};

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  avatar: { padding: 3, borderRadius: RADIUS.pill },
  texts: { flex: 1 },
  role: {
    alignSelf: 'flex-start',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
  },
});
