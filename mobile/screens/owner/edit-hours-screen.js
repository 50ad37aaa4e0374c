import { HoursField } from '../../components/hours/hours-field';
import { ListingEditor } from '../../components/listing/listing-editor';
import { PlaceLoader } from '../../components/listing/place-loader';
import { useTranslation } from '../../hooks/use-translation';

export const EditHoursScreen = ({ route }) => {
  const title = useTranslation().t('owner.editHours');
  return (
    <PlaceLoader placeId={route.params.placeId} title={title}>
      {(place) => (
        <ListingEditor place={place} title={title}>
          {({ form }) => <HoursField control={form.control} />}
        </ListingEditor>
      )}
    </PlaceLoader>
  );
};
