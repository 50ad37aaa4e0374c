import { TransitionPresets } from '@react-navigation/stack';

import { GuideScreen } from '../../screens/guide/guide-screen';
import { ClipPlayerScreen } from '../../screens/help/clip-player-screen';
import { HelpScreen } from '../../screens/help/help-screen';

export const GUIDE_ROUTES = [
  { name: 'Guide', component: GuideScreen, path: 'guide' },
  { name: 'Help', component: HelpScreen, path: 'help' },
  {
    name: 'ClipPlayer',
    component: ClipPlayerScreen,
    path: 'help/:clipId',
    options: { presentation: 'modal', ...TransitionPresets.ModalSlideFromBottomIOS },
  },
];
