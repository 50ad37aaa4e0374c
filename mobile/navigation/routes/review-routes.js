import { PhotoViewerScreen } from '../../screens/review/photo-viewer-screen';

export const REVIEW_ROUTES = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
