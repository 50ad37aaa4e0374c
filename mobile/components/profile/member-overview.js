import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { LinkRow } from './link-row';
import { ProfileCard } from './profile-card';
import { RecentClaims } from './recent-claims';
import { Section } from './section';
import { SPACING } from '../../constants/theme';
import { useQueueCounts } from '../../hooks/use-moderation';
import { useProfile, useProfileRefreshOnFocus } from '../../hooks/use-profile';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** The top of a member's Profile tab. It shows the stored user while the rest loads or cannot load. */
export const MemberOverview = ({ user }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { data: profile, error, refetch, isFetching } = useProfile();
  const queueCounts = useQueueCounts();
  useProfileRefreshOnFocus();

  return (
    <>
      <ProfileCard user={user} profile={profile} />
      {error && !error.isOffline && (
        <Notice tone="error" message={t('profile.loadFailed')}>
          <Button
            variant="outline"
            size="small"
            label={t('common.retry')}
            isLoading={isFetching}
            style={styles.retry}
            onPress={() => refetch()}
          />
        </Notice>
      )}
      {user.isSuspended && (
        <Notice tone="error" title={t('profile.suspended.title')} message={t('profile.suspended.message')} />
      )}
      {!user.hasAcceptedRules && (
        <Button label={t('profile.finishJoining')} onPress={() => navigation.navigate('SignIn')} />
      )}
      <Section>
        <LinkRow
          icon="notifications-outline"
          title={t('profile.notifications.title')}
          routeName="Notifications"
          count={profile?.unreadCount}
        />
        <LinkRow icon="chatbubbles-outline" title={t('profile.activity.title')} routeName="Activity" />
        {(user.role === 'owner' || profile?.ownedPlaceCount > 0) && (
          <LinkRow icon="storefront-outline" title={t('profile.ownerDashboard')} routeName="OwnerDashboard" />
        )}
        {user.role === 'moderator' && (
          <LinkRow
            icon="shield-checkmark-outline"
            title={t('profile.moderation')}
            routeName="Moderation"
            count={queueCounts.data?.total}
          />
        )}
      </Section>
      {profile?.claimCount > 0 && <RecentClaims claimCount={profile.claimCount} />}
    </>
  );
};

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
