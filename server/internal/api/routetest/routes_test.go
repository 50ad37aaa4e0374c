package routetest

import (
	"net/url"

	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
)

// statuses are the expected statuses of: visitor, member, another member, owner, another owner, moderator.
type statuses [roleCount]int

func allowAnyone(status int) statuses {
	return statuses{status, status, status, status, status, status}
}

func allowAccounts(status int) statuses   { return statuses{401, status, status, status, status, status} }
func allowAuthor(status int) statuses     { return statuses{401, status, 403, 403, 403, 403} }
func allowOwner(status int) statuses      { return statuses{401, 403, 403, status, 403, 403} }
func allowModerators(status int) statuses { return statuses{401, 403, 403, 403, 403, status} }

// row is a valid request of a route, and its expected status for each role.
type row struct {
	route        string
	expected     statuses
	buildRequest func(*fixture) request
}

func buildEmptyRequest(*fixture) request { return request{} }

func buildQuery(query url.Values) func(*fixture) request {
	return func(*fixture) request { return request{query: query} }
}

func buildBody(body any) func(*fixture) request {
	return func(*fixture) request { return request{body: body} }
}

// buildOn returns a builder of a request with body, on the row that createTarget creates.
func buildOn(createTarget func(*fixture) uuid.UUID, body any) func(*fixture) request {
	return func(f *fixture) request { return request{pathValue: createTarget(f).String(), body: body} }
}

func createPlace(f *fixture) uuid.UUID         { return f.createPlace().ID }
func createReview(f *fixture) uuid.UUID        { return f.createReview() }
func createPendingReview(f *fixture) uuid.UUID { return f.createPendingReview() }
func createQuestion(f *fixture) uuid.UUID      { return f.createQuestion().ID }
func createClaim(f *fixture) uuid.UUID         { return f.createClaim().ID }

var justification = object{"reasonCode": "unverified"}

var rows = []row{
	// System, directory and map
	{"GET /healthz", allowAnyone(200), buildEmptyRequest},
	{"GET /readyz", allowAnyone(200), buildEmptyRequest},
	{"GET /places", allowAnyone(200), buildQuery(url.Values{"q": {"mesob"}, "lat": {"8.99"}, "lng": {"38.79"}})},
	{"GET /places/{id}", allowAnyone(200), buildOn(createPlace, nil)},
	{"GET /areas", allowAnyone(200), buildQuery(url.Values{"level": {"city"}})},
	{"GET /zones", allowAnyone(200), buildEmptyRequest},
	{"GET /zones/{zoneId}/markers", allowAnyone(200), func(*fixture) request {
		query := url.Values{"west": {"38"}, "south": {"8"}, "east": {"39"}, "north": {"10"}, "spacing": {"0.01"}}
		return request{pathValue: model.AddisAbabaZoneID, query: query}
	}},
	{"GET /diaspora", allowAnyone(200), buildEmptyRequest},

	// Accounts
	{"POST /auth/code", allowAnyone(204), buildBody(object{"email": "member@sefer.test"})},
	{"POST /auth/verify", allowAnyone(200), func(f *fixture) request { return request{body: f.newVerificationBody()} }},
	{"DELETE /auth/session", allowAccounts(204), buildEmptyRequest},
	{"GET /me", allowAccounts(200), buildEmptyRequest},
	{"PATCH /me", allowAccounts(200), buildBody(object{"displayName": "New name"})},
	{"DELETE /me", allowAccounts(204), buildEmptyRequest},
	{"GET /me/reviews", allowAccounts(200), buildEmptyRequest},
	{"GET /me/questions", allowAccounts(200), buildEmptyRequest},
	{"GET /me/answers", allowAccounts(200), buildEmptyRequest},
	{"GET /me/notifications", allowAccounts(200), buildEmptyRequest},
	{"POST /me/notifications/read", allowAccounts(204), func(f *fixture) request {
		return request{body: object{"newestId": f.createNotification()}}
	}},
	{"GET /me/blocks", allowAccounts(200), buildEmptyRequest},
	{"PUT /me/blocks/{id}", allowAccounts(204), buildOn((*fixture).createUser, nil)},
	{"DELETE /me/blocks/{id}", allowAccounts(204), buildOn((*fixture).createUser, nil)},
	{"GET /me/saved", allowAccounts(200), buildEmptyRequest},
	{"PUT /me/saved/{id}", allowAccounts(204), buildOn(createPlace, nil)},
	{"DELETE /me/saved/{id}", allowAccounts(204), buildOn(createPlace, nil)},

	// Media: a photo of a visible review, of a pending review, of a claim, and an unattached one
	{"POST /media", allowAccounts(201), func(f *fixture) request { return request{file: f.encodePhoto()} }},
	{"GET /media/{key}", allowAnyone(200), func(f *fixture) request {
		key := f.clients[member].UploadPhoto()
		f.createReview(apptest.WithPhotos(key))
		return request{pathValue: key}
	}},
	{"GET /media/{key}", statuses{404, 200, 404, 404, 404, 200}, func(f *fixture) request {
		key := f.clients[member].UploadPhoto()
		f.createPendingReview(apptest.WithPhotos(key))
		return request{pathValue: key}
	}},
	{"GET /media/{key}", statuses{404, 200, 404, 404, 404, 200}, func(f *fixture) request {
		return request{pathValue: *f.createClaim().DocKey}
	}},
	{"GET /media/{key}", statuses{404, 200, 404, 404, 404, 404}, func(f *fixture) request {
		return request{pathValue: f.clients[member].UploadPhoto()}
	}},

	// Reviews, feed and questions
	{"POST /reviews", statuses{401, 201, 201, 403, 201, 201}, func(f *fixture) request {
		return request{body: apptest.NewReviewBody(f.createPlace())}
	}},
	{"PUT /reviews/{id}", allowAuthor(200), buildOn(createReview, object{"rating": 3, "text": "The second visit was not as good."})},
	{"DELETE /reviews/{id}", allowAuthor(204), buildOn(createReview, nil)},
	{"GET /places/{id}/reviews", allowAnyone(200), buildOn(createPlace, nil)},
	{"GET /feed", allowAnyone(200), buildEmptyRequest},
	// Every role reaches the handler, which refuses a request that is not a WebSocket handshake.
	{"GET /feed/live", allowAnyone(422), buildEmptyRequest},
	{"POST /questions", allowAccounts(201), func(f *fixture) request {
		return request{body: object{"id": uuid.New(), "placeId": createPlace(f), "text": "Is there parking?"}}
	}},
	{"GET /questions/{id}", allowAnyone(200), buildOn(createQuestion, nil)},
	{"DELETE /questions/{id}", statuses{401, 204, 404, 404, 404, 404}, buildOn(createQuestion, nil)},
	{"GET /places/{id}/questions", allowAnyone(200), buildOn(createPlace, nil)},
	{"POST /answers", allowAccounts(201), func(f *fixture) request {
		return request{body: object{"id": uuid.New(), "questionId": createQuestion(f), "text": "Yes, there is."}}
	}},
	{"DELETE /answers/{id}", statuses{401, 204, 404, 404, 404, 404}, buildOn((*fixture).createAnswer, nil)},

	// Guide, translation and clips
	{"GET /guide", allowAnyone(200), buildQuery(url.Values{"deviceId": {"device"}})},
	{"POST /guide", allowAnyone(200), func(*fixture) request { return request{body: newGuideBody()} }},
	{"POST /translate", allowAccounts(200), func(f *fixture) request {
		return request{body: object{"sourceType": "review", "sourceId": f.createReview(), "targetLang": "am"}}
	}},
	{"POST /translate", statuses{401, 404, 404, 404, 404, 404}, func(f *fixture) request {
		return request{body: object{"sourceType": "review", "sourceId": f.createPendingReview(), "targetLang": "en"}}
	}},
	{"GET /clips", allowAnyone(200), buildEmptyRequest},
	{"POST /clips", allowModerators(201), func(*fixture) request { return newClipRequest() }},
	{"PUT /clips/{clipId}", allowModerators(200), func(f *fixture) request {
		return request{pathValue: f.createClip(), body: object{"titleEn": "New title", "titleAm": "አዲስ ርዕስ"}}
	}},
	{"DELETE /clips/{clipId}", allowModerators(204), func(f *fixture) request { return request{pathValue: f.createClip()} }},

	// Claims and owners. Only the member has uploaded the document.
	{"POST /claims", statuses{401, 201, 422, 422, 422, 422}, func(f *fixture) request {
		return request{body: f.clients[member].NewClaimBody(f.CreatePlace())}
	}},
	{"GET /me/claims", allowAccounts(200), buildEmptyRequest},
	{"GET /me/places", allowAccounts(200), buildEmptyRequest},
	{"GET /me/places/{id}/reviews", allowOwner(200), func(f *fixture) request {
		return request{pathValue: createPlace(f).String(), query: url.Values{"answered": {"false"}}}
	}},
	{"PATCH /places/{id}/listing", statuses{401, 403, 403, 204, 403, 204}, buildOn(createPlace, object{"description": "Open again."})},
	{"PATCH /places/{id}/listing", allowModerators(204), buildOn(createPlace, object{"status": "closed"})},
	{"PUT /reviews/{id}/reply", allowOwner(204), buildOn(createReview, object{"text": "Thank you."})},
	{"DELETE /reviews/{id}/reply", allowOwner(204), buildOn(createReview, nil)},

	// Reports and suggestions
	{"POST /reports", statuses{401, 403, 204, 204, 204, 204}, func(f *fixture) request {
		return request{body: object{"targetType": "review", "targetId": f.createReview(), "reason": "other"}}
	}},
	{"POST /corrections", allowAccounts(204), func(f *fixture) request { return request{body: f.newCorrectionBody(uuid.New())} }},
	{"POST /suggestions", allowAccounts(201), func(*fixture) request { return request{body: newSuggestionBody()} }},
	{"GET /suggestions/duplicates", allowAccounts(200), buildQuery(url.Values{
		"name": {"Sample Mesob"}, "category": {"restaurant"}, "lat": {"8.99"}, "lng": {"38.79"},
	})},
	{"GET /me/suggestions", allowAccounts(200), buildEmptyRequest},

	// Moderation
	{"GET /moderation/counts", allowModerators(200), buildEmptyRequest},
	{"GET /moderation/claims", allowModerators(200), buildEmptyRequest},
	{"POST /moderation/claims/{id}/decision", allowModerators(204), buildOn(createClaim, apptest.Approval)},
	{"POST /moderation/places/{id}/revocation", allowModerators(204), buildOn(createPlace, justification)},
	{"GET /moderation/reviews", allowModerators(200), buildEmptyRequest},
	{"POST /moderation/reviews/{id}/decision", allowModerators(204), buildOn(createPendingReview, apptest.Rejection)},
	{"GET /moderation/reports", allowModerators(200), buildEmptyRequest},
	{"GET /moderation/hidden", allowModerators(200), buildEmptyRequest},
	{"PUT /moderation/visibility", allowModerators(204), func(f *fixture) request {
		return request{body: object{"targetType": "review", "targetId": f.createReview(), "isHidden": true, "reasonCode": "advertising"}}
	}},
	{"GET /moderation/suggestions", allowModerators(200), buildEmptyRequest},
	{"POST /moderation/suggestions/{id}/decision", allowModerators(204), buildOn((*fixture).createSuggestion, apptest.Approval)},
	{"GET /moderation/corrections", allowModerators(200), buildEmptyRequest},
	{"POST /moderation/corrections/{id}/decision", allowModerators(204), buildOn((*fixture).createCorrection, apptest.Approval)},
	{"GET /moderation/removals", allowModerators(200), buildEmptyRequest},
	{"DELETE /moderation/removals/{id}", allowModerators(204), buildOn((*fixture).createRemoval, nil)},
	{"GET /moderation/suspensions", allowModerators(200), buildEmptyRequest},
	{"PUT /moderation/suspensions/{id}", allowModerators(204), buildOn((*fixture).createUser, justification)},
	{"DELETE /moderation/suspensions/{id}", allowModerators(204), buildOn((*fixture).createUser, nil)},
	{"GET /moderation/actions", allowModerators(200), buildEmptyRequest},
}
