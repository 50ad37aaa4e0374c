const getPlaceRoute = ({ place }) => ['Place', { placeId: place.id }];
const getDashboardRoute = ({ place }) => ['OwnerDashboard', { placeId: place.id }];

/** The icon, the tone and the arguments of `navigate` for each kind of notification. */
export const NOTIFICATION_KINDS = {
  answer: {
    icon: 'chatbubbles',
    tone: 'success',
    getRoute: ({ questionId }) => ['Question', { questionId }],
  },
  owner_reply: { icon: 'arrow-undo', tone: 'success', getRoute: getPlaceRoute },
  new_review: { icon: 'star', tone: 'warning', getRoute: getDashboardRoute },
  claim_approved: {
    icon: 'shield-checkmark',
    tone: 'success',
    getRoute: getDashboardRoute,
  },
  claim_rejected: { icon: 'close-circle', tone: 'error', getRoute: () => ['MyClaims'] },
  place_approved: { icon: 'location', tone: 'success', getRoute: getPlaceRoute },
  place_rejected: { icon: 'close-circle', tone: 'error', getRoute: () => ['MySuggestions'] },
};
