import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getListingChanges, getListingValues } from '../utils/listing-form';

/** Returns the listing form of `place`, and `getChanges(values)`, which keeps only the edited fields. */
export const useListingForm = (place, extraValues) => {
  const [initialValues] = useState(() => ({ ...getListingValues(place), ...extraValues }));
  const form = useForm({ defaultValues: initialValues });
  return { form, getChanges: (values) => getListingChanges(initialValues, values) };
};
