package routetest

import (
	"image"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"sefer/internal/account"
	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/llm/llmtest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/require"
)

type role int

const (
	visitor role = iota
	// member is the author of the posts that a fixture creates.
	member
	otherMember
	// owner owns the places that a fixture creates with createPlace.
	owner
	otherOwner
	moderator
	roleCount
)

var roleNames = [roleCount]string{"visitor", "member", "another member", "owner", "another owner", "moderator"}

type object = map[string]any

// request is one call of a route.
type request struct {
	// pathValue replaces the route's path parameter.
	pathValue string
	query     url.Values
	body      any
	// file is sent as a multipart form.
	file []byte
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// getTarget returns the method and the URL of r on route, such as "GET /places/{id}".
func (r request) getTarget(route string) (method, target string) {
	method, pattern, _ := strings.Cut(route, " ")
	return method, pathParameterPattern.ReplaceAllLiteralString(pattern, url.PathEscape(r.pathValue)) + "?" + r.query.Encode()
}

func (r request) send(client *apptest.Client, route string) apptest.Response {
	method, target := r.getTarget(route)
	if r.file != nil {
		return client.PostFile(target, r.file)
	}
	return client.SendJSON(method, target, r.body)
}

// fixture is one client of each role. Its methods create new rows on every call.
type fixture struct {
	*apptest.Server
	t       *testing.T
	clients [roleCount]*apptest.Client
}

func startServer(t *testing.T, options ...apptest.Option) *apptest.Server {
	endpoint := llmtest.StartEndpoint(t, llmtest.RespondWithContent(`{"translation":"እንጀራው ትኩስ ነው።"}`))
	server := apptest.NewServer(t, append(options, apptest.WithEnvironment(endpoint.GetEnvironment()))...)
	boundary := geojson.NewGeometry(orb.MultiPolygon{orb.Bound{Min: orb.Point{38.6, 8.8}, Max: orb.Point{38.9, 9.1}}.ToPolygon()})
	server.Insert(&model.AreaShape{AreaID: model.AddisAbabaZoneID, Boundary: boundary, Outline: boundary})
	return server
}

func newFixture(t *testing.T, server *apptest.Server) *fixture {
	return &fixture{Server: server, t: t, clients: [roleCount]*apptest.Client{
		visitor: server.NewVisitor(), member: server.NewMember(), otherMember: server.NewMember(),
		owner: server.NewOwner(server.CreatePlace()), otherOwner: server.NewOwner(server.CreatePlace()),
		moderator: server.NewModerator(),
	}}
}

func (f *fixture) createPlace() *model.Place {
	created := f.CreatePlace()
	f.CreateApprovedClaim(f.clients[owner].User, created)
	return created
}

func (f *fixture) createReview(changes ...func(*api.NewReview)) uuid.UUID {
	return f.clients[member].CreateReview(f.createPlace(), changes...).ID
}

func (f *fixture) createPendingReview(changes ...func(*api.NewReview)) uuid.UUID {
	return f.createReview(append(changes, apptest.WithReviewText("To order, call 09 11 22 33 44 today"))...)
}

func (f *fixture) createQuestion() *model.Question {
	return f.CreateQuestion(f.clients[member].User, apptest.AskAbout(f.createPlace()))
}

func (f *fixture) createAnswer() uuid.UUID {
	return f.CreateAnswer(f.clients[member].User, f.createQuestion()).ID
}

func (f *fixture) createClaim() api.Claim {
	return f.clients[member].CreateClaim(f.CreatePlace())
}

func (f *fixture) createUser() uuid.UUID {
	return f.CreateUser(model.RoleMember).ID
}

func (f *fixture) createNotification() uuid.UUID {
	created := &model.Notification{
		ID: uuid.New(), UserID: f.clients[member].User.ID, Kind: model.NotificationPlaceRejected, CreatedAt: f.Now(),
	}
	f.Insert(created)
	return created.ID
}

func (f *fixture) createGuideAnswer() uuid.UUID {
	return apptest.Decode[api.GuideAnswer](f.clients[member].Post("/guide", newGuideBody())).ID
}

func newGuideBody() object {
	return object{"question": "Where can I eat?", "deviceId": uuid.New(), "lat": 8.99, "lng": 38.79}
}

func newSuggestionBody() object {
	return object{"id": uuid.New(), "name": "Sample Gojo", "category": "cafe", "lat": 8.99, "lng": 38.79}
}

func (f *fixture) createSuggestion() uuid.UUID {
	return apptest.Decode[api.Suggestion](f.clients[member].Post("/suggestions", newSuggestionBody())).ID
}

func (f *fixture) newCorrectionBody(id uuid.UUID) object {
	return object{"id": id, "placeId": f.createPlace().ID, "kind": "wrong", "changes": object{"nameEn": "Sample Gojo"}}
}

func (f *fixture) createCorrection() uuid.UUID {
	id := uuid.New()
	f.clients[member].Post("/corrections", f.newCorrectionBody(id)).RequireSuccess()
	return id
}

func (f *fixture) createRemoval() uuid.UUID {
	return f.clients[moderator].RemovePlace(f.createPlace())
}

func newClipRequest() request {
	return request{query: url.Values{"titleEn": {"How to search"}, "titleAm": {"እንዴት ይፈለጋል"}, "durationSec": {"30"}}, file: apptest.MP4Header}
}

func (f *fixture) createClip() string {
	return apptest.Decode[api.Clip](newClipRequest().send(f.clients[moderator], http.MethodPost+" /clips")).ID
}

func (f *fixture) encodePhoto() []byte {
	return apptest.EncodeJPEG(f.t, image.NewGray(image.Rect(0, 0, 8, 8)))
}

// newVerificationBody sends a sign-in code to a new address, without the worker.
func (f *fixture) newVerificationBody() object {
	address := uuid.NewString() + "@sefer.test"
	require.NoError(f.t, f.Services.SignIn.SendCode(f.t.Context(), account.CodeRequest{Address: address, RequestedAt: f.Now()}))
	return object{"email": address, "code": apptest.FindSignInCode(f.Fakes.Mailbox.ListEmails(address)[0])}
}
