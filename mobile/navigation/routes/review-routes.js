import { PhotoViewerScreen } from '../../screens/review/photo-viewer-screen';
import { PlaceReviewsScreen } from '../../screens/review/place-reviews-screen';
import { ReviewComposerScreen } from '../../screens/review/review-composer-screen';

export const REVIEW_ROUTES = [
  {
    name: 'ReviewComposer',
    component: ReviewComposerScreen,
    path: 'place/:placeId/review',
    // A place has one draft, so it has at most one open composer.
    getId: ({ params }) => params.placeId,
  },
  { name: 'PlaceReviews', component: PlaceReviewsScreen, path: 'place/:placeId/reviews' },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
