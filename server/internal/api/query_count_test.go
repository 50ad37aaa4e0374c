package api_test

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"sefer"
	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const listItemCount = 4

// listPagedPaths returns the paths of openapi.yaml whose GET operation takes a cursor.
func listPagedPaths(t *testing.T) []string {
	document, err := openapi3.NewLoader().LoadFromData(sefer.OpenAPI)
	require.NoError(t, err)
	var paths []string
	for path, item := range document.Paths.Map() {
		if item.Get != nil && item.Get.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") != nil {
			paths = append(paths, path)
		}
	}
	return paths
}

// fillLists gives reader, a moderator who owns owned and asked thread, one more item in each paged list.
func fillLists(s *apptest.Server, reader *apptest.Client, owned *model.Place, thread *model.Question) {
	other, author := s.CreatePlace(), s.NewMember()
	reader.CreateReview(other, apptest.WithPhotos(reader.UploadPhoto()))
	reader.CreateClaim(other)
	createSuggestion(reader)
	s.CreateAnswer(reader.User, s.CreateQuestion(reader.User, apptest.AskAbout(other)))

	reported := author.CreateReview(owned, apptest.WithPhotos(author.UploadPhoto()))
	reader.Report(api.ReportTargetTypeReview, reported.ID).RequireSuccess()
	author.CreateReview(other, apptest.WithReviewText("See www.example.com for their menu."))
	author.Post("/corrections", map[string]any{"id": uuid.New(), "placeId": other.ID, "kind": "closed"}).RequireSuccess()
	s.CreateQuestion(author.User, apptest.AskAbout(owned))
	s.CreateAnswer(author.User, thread)

	hidden := s.CreateQuestion(author.User, apptest.AskAbout(other))
	reader.SetHidden(api.ReportTargetTypeQuestion, hidden.ID, true).RequireSuccess()
	reader.RemovePlace(s.CreatePlace())
	reader.Put("/moderation/suspensions/"+author.User.ID.String(), apptest.Rejection.Justification).RequireSuccess()
}

// countItems returns the length of the list in the body of response.
func countItems(response apptest.Response) int {
	type itemPage struct{ Items []json.RawMessage }
	body := apptest.Decode[struct {
		itemPage
		Results []json.RawMessage
		Answers itemPage
	}](response)
	return len(slices.Concat(body.Items, body.Results, body.Answers.Items))
}

func TestQueryCountOfEveryPagedListIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	s := newSuggestionServer(t)
	var queryCount atomic.Int64
	countQuery := func(*gorm.DB) { queryCount.Add(1) }
	require.NoError(t, s.DB.Callback().Query().Register("count", countQuery))
	require.NoError(t, s.DB.Callback().Row().Register("count", countQuery))
	reader, owned := s.NewModerator(), s.CreatePlace()
	s.CreateApprovedClaim(reader.User, owned)
	thread := s.CreateQuestion(reader.User, apptest.AskAbout(owned))
	for range listItemCount {
		fillLists(s, reader, owned, thread)
	}
	insertIDs := strings.NewReplacer("/places/{id}", "/places/"+owned.ID.String(), "/questions/{id}", "/questions/"+thread.ID.String())
	countQueries := func(path string, limit int) int64 {
		queryCount.Store(0)
		// Only an owner's list of reviews reads the parameter answered.
		response := reader.Get(fmt.Sprintf("%s?answered=false&limit=%d", insertIDs.Replace(path), limit))
		require.Equal(t, limit, countItems(response), "items of %s", path)
		return queryCount.Load()
	}
	reader.Get("/places").RequireSuccess() // Loads the caches of the directory.

	for _, path := range listPagedPaths(t) {
		expected, actual := countQueries(path, 1), countQueries(path, listItemCount)

		assert.Equal(t, expected, actual, path)
	}
}
