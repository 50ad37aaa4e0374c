import { CorrectionForm } from '../../components/listing/correction-form';
import { PlaceLoader } from '../../components/listing/place-loader';
import { useTranslation } from '../../hooks/use-translation';

export const ReportPlaceScreen = ({ route }) => (
  <PlaceLoader placeId={route.params.placeId} title={useTranslation().t('moderation.correction.title')}>
    {(place) => <CorrectionForm place={place} />}
  </PlaceLoader>
);
