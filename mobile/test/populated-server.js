import { buildPlace, buildPlaceDetail, buildQuestion, buildReview, buildUser } from './factories';
import { createFakeServer } from './fake-server';
import { ZONE_LIST } from './zone-fixtures';

const CREATED_AT = '2027-01-10T09:00:00Z';
const PHONE = '+251911234567';
const AUTHOR = { id: 'author', displayName: 'የሙከራ አባል' };

export const MODERATOR = buildUser({ role: 'moderator', displayName: 'Test Moderator' });

const SUMMARY = buildPlace({
  avgRating: 4.5,
  reviewCount: 2,
  coverKey: 'cover',
  hours: [0, 1, 2, 3, 4].map((day) => ({ day, open: 480, close: 1320 })),
});
const NEIGHBOUR = buildPlace({ nameEn: 'Sample Buna', nameAm: 'ሳምፕል ቡና', category: 'cafe' });
const REVIEWS = [
  buildReview({
    placeId: SUMMARY.id,
    photoKeys: ['first', 'second', 'third', 'fourth'],
    ownerReply: 'Thank you.',
    ownerRepliedAt: CREATED_AT,
  }),
  buildReview({ placeId: SUMMARY.id, author: undefined, rating: 4, lang: 'am', text: 'ሽሮው በጣም ይጣፍጣል።' }),
];
const LISTED_REVIEWS = REVIEWS.map((review) => ({ ...review, place: SUMMARY }));

export const QUESTION = buildQuestion({ placeId: SUMMARY.id, place: SUMMARY, answerCount: 1 });
export const PLACE = buildPlaceDetail({
  ...SUMMARY,
  description: 'A family restaurant.',
  phones: [PHONE],
  photoKeys: ['cover'],
  ratingCounts: [0, 0, 0, 1, 1],
  reviews: { items: REVIEWS },
  questions: { items: [QUESTION] },
  nearby: [NEIGHBOUR],
});
export const CLIP = {
  id: 'add-photo',
  titleEn: 'How to add a photo',
  titleAm: 'ፎቶ እንዴት እንደሚጨመር',
  mediaKey: 'clip',
  posterKey: 'poster',
  durationSec: 20,
};

const ANSWER = {
  ...buildQuestion({ text: 'Yes, behind the building.' }),
  questionId: QUESTION.id,
  isFromOwner: true,
};
const CLAIM = {
  placeId: SUMMARY.id,
  place: SUMMARY,
  claimant: AUTHOR,
  role: 'owner',
  phoneE164: PHONE,
  listedPhones: [PHONE],
  docKey: 'document',
  status: 'submitted',
};
const SUGGESTION = { ...NEIGHBOUR, name: 'Sample New Cafe', author: AUTHOR, status: 'submitted' };
const REPORT_CASE = {
  targetType: 'review',
  targetId: REVIEWS[0].id,
  text: 'Buy cheap phones here.',
  photoKeys: ['first'],
  isHidden: true,
  author: AUTHOR,
  place: SUMMARY,
  reports: [{ id: 'report', reporter: AUTHOR, reason: 'advertising', createdAt: CREATED_AT }],
};
const CORRECTION = {
  place: SUMMARY,
  listedPhones: [PHONE],
  isClaimed: false,
  author: AUTHOR,
  kind: 'wrong',
  changes: { nameEn: 'Sample Renamed', position: { lat: 9, lng: 38.8 } },
};

const buildPage = (item) => ({ items: [{ id: 'item', createdAt: CREATED_AT, ...item }] });

/** Returns a fake server that has content for every screen. */
export const createPopulatedServer = () =>
  createFakeServer({
    'GET /feed': { items: [...LISTED_REVIEWS.map((review) => ({ review })), { question: QUESTION }] },
    'GET /places': {
      results: [SUMMARY],
      needsFirstReview: [NEIGHBOUR],
      nearby: [],
      totalCount: 1,
      reading: {},
    },
    'GET /places/:id': PLACE,
    'GET /places/:id/reviews': { items: REVIEWS },
    'GET /zones': ZONE_LIST,
    'GET /questions/:id': { question: QUESTION, items: [ANSWER] },
    'GET /guide': {
      messages: [{ id: 'message', question: 'Coffee?', answer: 'Try these places.', places: [NEIGHBOUR] }],
      remainingCount: 9,
    },
    'GET /clips': { clips: [CLIP] },
    'GET /suggestions/duplicates': { places: [NEIGHBOUR] },
    'GET /me': {
      user: MODERATOR,
      unreadCount: 1,
      reviewCount: 2,
      questionCount: 1,
      answerCount: 1,
      claimCount: 1,
      ownedPlaceCount: 1,
    },
    'GET /me/blocks': { users: [AUTHOR] },
    'GET /me/claims': buildPage(CLAIM),
    'GET /me/notifications': buildPage({ kind: 'answer', questionText: QUESTION.text, isRead: true }),
    'GET /me/places': { places: [{ place: SUMMARY, unansweredCount: 1 }] },
    'GET /me/places/:id/reviews': buildPage({ ...REVIEWS[1], isReplyHidden: false }),
    'GET /me/reviews': { items: LISTED_REVIEWS },
    'GET /me/saved': { savedPlaces: [{ place: SUMMARY, savedAt: CREATED_AT }] },
    'GET /me/suggestions': buildPage(SUGGESTION),
    'GET /moderation/counts': { claims: 1, reviews: 1, reports: 1, suggestions: 1, corrections: 1 },
    'GET /moderation/claims': buildPage(CLAIM),
    'GET /moderation/reviews': buildPage({ ...LISTED_REVIEWS[0], status: 'pending', statusReason: 'link' }),
    'GET /moderation/reports': buildPage(REPORT_CASE),
    'GET /moderation/hidden': buildPage(REPORT_CASE),
    'GET /moderation/suggestions': buildPage(SUGGESTION),
    'GET /moderation/corrections': buildPage(CORRECTION),
    'GET /moderation/removals': buildPage({ ...CORRECTION, kind: 'duplicate', changes: {} }),
    'GET /moderation/suspensions': buildPage({ ...AUTHOR, suspendedAt: CREATED_AT }),
    'GET /moderation/actions': buildPage({ kind: 'claim_approved', moderator: AUTHOR, place: SUMMARY }),
  });
