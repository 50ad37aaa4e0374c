import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MenuCard } from './menu-card';
import { ReasonForm } from './reason-form';
import { REASON_CODES } from '../../constants/moderation';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useUpdateListing } from '../../hooks/use-listings';
import { useRevokeOwnership } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';
import { PlaceLabel } from '../place/place-label';
import { Badge } from '../ui/badge';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { Sheet } from '../ui/sheet';

/** A moderator's actions on one place. */
export const PlaceTools = ({ place }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  // 'status', 'owner', or null while no sheet is open.
  const [sheet, setSheet] = useState(null);
  const update = useUpdateListing(place.id);
  const revocation = useRevokeOwnership(place.id);
  const isClosed = place.status === 'closed';
  const statusAction = isClosed ? 'reopen' : 'close';
  const closeSheet = () => setSheet(null);
  const openRoute = (name) => () => navigation.push(name, { placeId: place.id });

  const editRows = [
    { icon: 'eye-outline', title: t('owner.viewPlace'), onPress: openRoute('Place') },
    { icon: 'create-outline', title: t('owner.editListing'), onPress: openRoute('EditListing') },
    { icon: 'time-outline', title: t('owner.editHours'), onPress: openRoute('EditHours') },
  ];
  const stateRows = [
    {
      icon: isClosed ? 'lock-open-outline' : 'lock-closed-outline',
      tone: isClosed ? 'success' : 'error',
      title: t(`moderation.manage.${statusAction}`),
      onPress: () => setSheet('status'),
    },
    place.isClaimed && {
      icon: 'person-remove-outline',
      tone: 'error',
      title: t('moderation.manage.revoke'),
      onPress: () => setSheet('owner'),
    },
  ];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PlaceLabel place={place} />
      <View style={styles.badges}>
        <Badge
          tone={isClosed ? 'error' : 'success'}
          label={t(isClosed ? 'moderation.manage.closedBadge' : 'moderation.manage.listedBadge')}
        />
        <Badge label={t(place.isClaimed ? 'moderation.manage.hasOwner' : 'moderation.manage.noOwner')} />
      </View>
      <MenuCard rows={editRows} />
      <MenuCard rows={stateRows.filter(Boolean)} />
      <ConfirmSheet
        isVisible={sheet === 'status'}
        title={t(`moderation.manage.${statusAction}`)}
        message={t(`moderation.manage.${statusAction}Message`)}
        error={update.error}
        confirm={{
          variant: isClosed ? 'primary' : 'danger',
          label: t(`moderation.manage.${statusAction}`),
          requiresConnection: true,
          isLoading: update.isPending,
          onPress: () => update.mutate({ status: isClosed ? 'active' : 'closed' }, { onSuccess: closeSheet }),
        }}
        onClose={closeSheet}
      />
      <Sheet isVisible={sheet === 'owner'} title={t('moderation.manage.revoke')} onClose={closeSheet}>
        <ReasonForm
          message={t('moderation.manage.revokeMessage')}
          reasonCodes={REASON_CODES.ownership}
          submitLabel={t('moderation.manage.revoke')}
          mutation={revocation}
          onDone={closeSheet}
        />
      </Sheet>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SCREEN_MARGIN },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
