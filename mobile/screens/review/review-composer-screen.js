import { CommonActions } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { FormSkeleton } from '../../components/listing/form-skeleton';
import { ReviewForm } from '../../components/review/review-form';
import { QueryView } from '../../components/ui/query-view';
import { Screen } from '../../components/ui/screen';
import { StateView } from '../../components/ui/state-view';
import { useOutboxItems, useQueuedItemRemoval } from '../../hooks/use-outbox';
import { usePlace } from '../../hooks/use-places';
import { useAccountId, useRequireAccount } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';

/** Writes the user's review of a place, or edits it. */
export const ReviewComposerScreen = ({ navigation, route }) => {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const accountId = useAccountId();
  const requireAccount = useRequireAccount();
  const placeQuery = usePlace(placeId);
  const [unsentItem] = useOutboxItems(placeId);
  // A draft opens without a connection, from its own copy of the place.
  const [draftPlace] = useState(unsentItem?.place);
  const place = placeQuery.data ?? unsentItem?.place ?? draftPlace;

  // The review can be delivered while another screen lies above this one, so goBack would not do.
  const closeComposer = useCallback(
    () =>
      navigation.dispatch((state) => {
        const routes = state.routes.filter(({ key }) => key !== route.key);
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      }),
    [navigation, route.key],
  );
  useQueuedItemRemoval(placeId, closeComposer);

  if (!accountId) {
    return (
      <Screen title={t('review.write')}>
        <StateView
          icon="create-outline"
          title={t('review.signIn.title')}
          message={t('review.signIn.message')}
          action={{ label: t('review.signIn.action'), onPress: () => requireAccount(() => {}) }}
        />
      </Screen>
    );
  }
  if (!place) {
    return (
      <Screen title={t('review.write')}>
        <QueryView query={placeQuery} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  // The form starts again when the user's posted review arrives after it, as it does after signing in.
  const formKey = `${accountId}/${place.viewer?.review?.id}`;
  return <ReviewForm key={formKey} place={place} onClose={closeComposer} />;
};
