import { CategoryField } from '../../components/listing/category-field';
import { CoverField } from '../../components/listing/cover-field';
import { ListingEditor } from '../../components/listing/listing-editor';
import { NameFields } from '../../components/listing/name-fields';
import { PhonesField } from '../../components/listing/phones-field';
import { PhotosField } from '../../components/listing/photos-field';
import { PinField } from '../../components/listing/pin-field';
import { PlaceLoader } from '../../components/listing/place-loader';
import { FormField } from '../../components/ui/form-field';
import INPUT_LIMITS from '../../constants/input-limits.json';
import { useIsModerator } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';

export const EditListingScreen = ({ route }) => {
  const { t } = useTranslation();
  const isModerator = useIsModerator();

  const renderFields = ({ form, mutation }) => (
    <>
      <NameFields control={form.control} />
      <FormField
        multiline
        control={form.control}
        name="description"
        limits={INPUT_LIMITS.PlaceDescription}
        label={t('owner.field.description')}
        placeholder={t('owner.field.descriptionPlaceholder')}
      />
      <PhonesField control={form.control} />
      <PhotosField
        control={form.control}
        name="photos"
        mutation={mutation}
        maxCount={INPUT_LIMITS.PlacePhotoKeys.maxItems}
        label={t('owner.field.photos')}
        hint={t('owner.field.photosHint')}
      />
      <CoverField form={form} />
      {isModerator && <CategoryField control={form.control} />}
      {isModerator && <PinField control={form.control} />}
    </>
  );
  return (
    <PlaceLoader placeId={route.params.placeId} title={t('owner.editListing')}>
      {(place) => (
        <ListingEditor place={place} title={t('owner.editListing')}>
          {renderFields}
        </ListingEditor>
      )}
    </PlaceLoader>
  );
};
