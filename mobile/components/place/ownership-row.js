import { useNavigation } from '@react-navigation/native';

import { FactRow } from './fact-row';
import { INSTITUTION_CATEGORY_IDS } from '../../constants/categories';
import { useIsOffline } from '../../hooks/use-connection';
import { useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { Text } from '../ui/text';

/** Leads an owner to the dashboard, and anyone to claim a place that has no owner. */
export const OwnershipRow = ({ place }) => {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const params = { placeId: place.id };

  if (place.viewer.isOwner) {
    return (
      <FactRow icon="storefront-outline" onPress={() => navigation.navigate('OwnerDashboard', params)}>
        <Text variant="detailStrong" color="primaryText">
          {t('place.manage')}
        </Text>
      </FactRow>
    );
  }
  if (place.isClaimed || place.status === 'closed') return null;
  if (place.viewer.hasSubmittedClaim) {
    return (
      <FactRow icon="hourglass-outline" disabled>
        {t('place.claimSubmitted')}
      </FactRow>
    );
  }
  if (isOffline) return null;
  const isInstitution = INSTITUTION_CATEGORY_IDS.includes(place.category);
  return (
    <FactRow
      icon={isInstitution ? 'business-outline' : 'storefront-outline'}
      onPress={() => requireAccount(() => navigation.navigate('Claim', params))}
    >
      {`${isInstitution ? t('place.claimInstitutionQuestion') : t('place.claimQuestion')} `}
      <Text variant="detailStrong" color="primaryText">
        {isInstitution ? t('place.claimInstitution') : t('place.claim')}
      </Text>
    </FactRow>
  );
};
