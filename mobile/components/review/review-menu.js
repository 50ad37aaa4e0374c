import { useNavigation } from '@react-navigation/native';

import { useDeleteReview } from '../../hooks/use-reviews';
import { ContentMenu } from '../moderation/content-menu';

/** The menu of a review, in which its author can edit and delete it. */
export const ReviewMenu = ({ review, style }) => {
  const navigation = useNavigation();
  const deletion = useDeleteReview(review);
  return (
    <ContentMenu
      targetType="review"
      targetId={review.id}
      author={review.author}
      style={style}
      onEdit={() => navigation.navigate('ReviewComposer', { placeId: review.placeId })}
      onDelete={deletion.mutateAsync}
    />
  );
};
