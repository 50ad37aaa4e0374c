import { FormSkeleton } from './form-skeleton';
import { usePlace } from '../../hooks/use-places';
import { QueryView } from '../ui/query-view';
import { Screen } from '../ui/screen';

/** Renders `children(place)`, a whole screen, once the place has loaded, and a titled screen of its state until then. */
export const PlaceLoader = ({ placeId, title, children }) => {
  const query = usePlace(placeId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
};
