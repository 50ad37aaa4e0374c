import { FormScreen } from './form-screen';
import { useListingForm } from '../../hooks/use-listing-form';
import { useUpdateListing } from '../../hooks/use-listings';
import { useTranslation } from '../../hooks/use-translation';
import { PlaceLabel } from '../place/place-label';

/** A screen that saves a place's changed fields. `children({ form, mutation })` renders the fields. */
export const ListingEditor = ({ place, title, children }) => {
  const { t } = useTranslation();
  const { form, getChanges } = useListingForm(place);
  const mutation = useUpdateListing(place.id);
  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={t('owner.save')}
      onSubmit={(values) => mutation.mutate(getChanges(values))}
    >
      <PlaceLabel place={place} />
      {children({ form, mutation })}
    </FormScreen>
  );
};
