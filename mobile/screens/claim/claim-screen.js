import { ClaimForm } from '../../components/claim/claim-form';
import { PlaceLoader } from '../../components/listing/place-loader';
import { PlaceLabel } from '../../components/place/place-label';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { StateView } from '../../components/ui/state-view';
import { useSubmitClaim } from '../../hooks/use-claims';
import { useTranslation } from '../../hooks/use-translation';

const OUTCOMES = {
  submitted: { tone: 'success', icon: 'paper-plane-outline' },
  owned: { tone: 'success', icon: 'shield-checkmark-outline' },
  taken: { tone: 'warning', icon: 'lock-closed-outline' },
};

/** Returns the key of OUTCOMES that replaces the form, or undefined if the user can claim `place`. */
const getOutcome = (place, sentClaim) => {
  if (place.viewer.isOwner) return 'owned';
  if (place.isClaimed || sentClaim?.status === 'rejected') return 'taken';
  return place.viewer.hasSubmittedClaim || sentClaim ? 'submitted' : undefined;
};

export const ClaimScreen = ({ navigation, route }) => {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const mutation = useSubmitClaim(placeId);

  const renderPlace = (place) => {
    const outcome = getOutcome(place, mutation.data);
    // A sent claim replaces the form with its outcome, so the form never navigates back.
    if (!outcome) return <ClaimForm place={place} mutation={mutation} />;
    const openDashboard = {
      label: t('owner.title'),
      onPress: () => navigation.replace('OwnerDashboard', { placeId }),
    };
    const reportPlace = {
      variant: 'outline',
      label: t('claim.report'),
      onPress: () => navigation.replace('ReportPlace', { placeId }),
    };
    const close = { label: t('claim.done'), onPress: () => navigation.goBack() };
    return (
      <Screen
        isScrollable
        title={t('claim.title')}
        footer={<Button {...(outcome === 'owned' ? openDashboard : close)} />}
      >
        <PlaceLabel place={place} />
        <StateView
          {...OUTCOMES[outcome]}
          title={t(`claim.outcome.${outcome}.title`)}
          message={t(`claim.outcome.${outcome}.message`)}
          action={outcome === 'taken' && reportPlace}
        />
      </Screen>
    );
  };
  return (
    <PlaceLoader placeId={placeId} title={t('claim.title')}>
      {renderPlace}
    </PlaceLoader>
  );
};
