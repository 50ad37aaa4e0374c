import { QuestionSubject } from './question-subject';
import { usePlace } from '../../hooks/use-places';

/** The subject of the Ask screen. The Place screen behind it has already loaded the place. */
export const AskedPlace = ({ placeId }) => {
  const { data: place } = usePlace(placeId);
  return place ? <QuestionSubject place={place} /> : null;
};
