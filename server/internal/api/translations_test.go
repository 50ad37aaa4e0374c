package api_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app"
	"sefer/internal/app/apptest"
	"sefer/internal/llm/llmtest"
	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/translation"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// prefixTranslator "translates" by prefixing the target language.
type prefixTranslator struct {
	callCount atomic.Int64
	onCall    func()
}

func (p *prefixTranslator) Translate(_ context.Context, text string, target locale.Language) (string, error) {
	p.callCount.Add(1)
	p.onCall()
	return string(target) + ": " + text, nil
}

func startTranslationServer(t *testing.T) (*apptest.Server, *prefixTranslator) {
	t.Parallel()
	translator := &prefixTranslator{onCall: func() {}}
	return apptest.NewServer(t, func(_ map[string]string, dependencies *app.Dependencies) {
		dependencies.Translator = translator
	}), translator
}

func translateToAmharic(client *apptest.Client, sourceType api.TranslationSourceType, id uuid.UUID) apptest.Response {
	return client.Post("/translate", api.TranslationRequest{SourceType: sourceType, SourceID: id, TargetLang: "am"})
}

func countTranslations(t *testing.T, server *apptest.Server) int64 {
	t.Helper()
	var count int64
	require.NoError(t, server.DB.Table("translations").Count(&count).Error)
	return count
}

// translateEachPostType posts a review, a question and an answer, translates them, and returns their ids.
func translateEachPostType(server *apptest.Server, member *apptest.Client) map[api.TranslationSourceType]uuid.UUID {
	question := server.CreateQuestion(member.User)
	ids := map[api.TranslationSourceType]uuid.UUID{
		"review": member.CreateReview(server.CreatePlace()).ID, "question": question.ID, "answer": server.CreateAnswer(member.User, question).ID,
	}
	for sourceType, id := range ids {
		translateToAmharic(member, sourceType, id).RequireSuccess()
	}
	return ids
}

func TestTranslateRequiresSignIn(t *testing.T) {
	server, _ := startTranslationServer(t)
	question := server.CreateQuestion(server.CreateUser(model.RoleMember))

	actual := translateToAmharic(server.NewVisitor(), "question", question.ID)

	assert.Equal(t, http.StatusUnauthorized, actual.Status)
}

func TestTranslateServesAnotherUserFromCache(t *testing.T) {
	server, translator := startTranslationServer(t)
	ids := translateEachPostType(server, server.NewMember())

	for sourceType, id := range ids {
		assert.Contains(t, apptest.Decode[api.Translation](translateToAmharic(server.NewMember(), sourceType, id)).Text, "am: ")
	}

	assert.EqualValues(t, len(ids), translator.callCount.Load())
}

func TestTranslateReturnsOriginalInItsOwnLanguage(t *testing.T) {
	server, _ := startTranslationServer(t)
	member, expected := server.NewMember(), "መኪና ማቆሚያ አለ?"
	question := server.CreateQuestion(member.User, func(question *model.Question) { question.Text = expected })

	actual := apptest.Decode[api.Translation](translateToAmharic(member, "question", question.ID)).Text

	assert.Equal(t, expected, actual)
}

func TestTranslateAfterEditTranslatesNewText(t *testing.T) {
	server, _ := startTranslationServer(t)
	member, newText := server.NewMember(), "The food has improved a great deal."
	id := translateEachPostType(server, member)["review"]
	member.Put("/reviews/"+id.String(), api.ReviewContent{Rating: 5, Text: newText}).RequireSuccess()

	actual := apptest.Decode[api.Translation](translateToAmharic(member, "review", id)).Text

	assert.Equal(t, "am: "+newText, actual)
}

func TestTranslateDoesNotCacheTextEditedDuringCall(t *testing.T) {
	server, translator := startTranslationServer(t)
	member := server.NewMember()
	id := member.CreateReview(server.CreatePlace()).ID
	translator.onCall = func() { assert.NoError(t, server.DB.Model(&model.Review{ID: id}).Update("text", "Edited").Error) }

	translateToAmharic(member, "review", id).RequireSuccess()

	assert.Zero(t, countTranslations(t, server))
}

func TestDeletingPostsDeletesTheirTranslations(t *testing.T) {
	server, _ := startTranslationServer(t)
	member := server.NewMember()
	ids := translateEachPostType(server, member)
	require.EqualValues(t, len(ids), countTranslations(t, server))

	member.Delete("/reviews/" + ids["review"].String()).RequireSuccess()
	member.Delete("/questions/" + ids["question"].String()).RequireSuccess()

	assert.Zero(t, countTranslations(t, server))
}

func TestTranslateRefusesHiddenPostDespiteCache(t *testing.T) {
	server, _ := startTranslationServer(t)
	member := server.NewMember()
	ids := translateEachPostType(server, member)
	require.NoError(t, server.DB.Exec("UPDATE reviews SET status = 'hidden'; UPDATE questions SET status = 'hidden'").Error)

	for sourceType, id := range ids {
		assert.Equal(t, http.StatusNotFound, translateToAmharic(member, sourceType, id).Status, sourceType)
	}
}

func TestTranslateLimitsTranslatorCallsPerAccount(t *testing.T) {
	server, _ := startTranslationServer(t)
	member := server.NewMember()
	for range translation.TranslatorCallsPerHour {
		translateToAmharic(member, "question", server.CreateQuestion(member.User).ID).RequireSuccess()
	}

	actual := translateToAmharic(member, "question", server.CreateQuestion(member.User).ID)

	assert.Equal(t, http.StatusTooManyRequests, actual.Status)
}

func TestTranslateIsUnavailableWithoutTranslator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()

	actual := translateToAmharic(member, "question", server.CreateQuestion(member.User).ID).GetError()

	assert.Equal(t, "Translation unavailable", actual.Message)
}

func translateThroughEndpoint(t *testing.T, respond http.HandlerFunc) apptest.Response {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment(llmtest.StartEndpoint(t, respond).GetEnvironment()))
	member := server.NewMember()
	return translateToAmharic(member, "question", server.CreateQuestion(member.User).ID)
}

func TestTranslateUsesConfiguredEndpoint(t *testing.T) {
	response := translateThroughEndpoint(t, llmtest.RespondWithContent(`{"translation": " መኪና ማቆሚያ አለ? "}`))

	assert.Equal(t, "መኪና ማቆሚያ አለ?", apptest.Decode[api.Translation](response).Text)
}

func TestTranslateIsUnavailableWhenEndpointFails(t *testing.T) {
	t.Parallel()
	for name, respond := range map[string]http.HandlerFunc{
		"status 429":     llmtest.RespondWithStatus(http.StatusTooManyRequests),
		"empty text":     llmtest.RespondWithContent(`{"translation": ""}`),
		"wrong language": llmtest.RespondWithContent(`{"translation": "I cannot help with that."}`),
	} {
		t.Run(name, func(t *testing.T) {
			actual := translateThroughEndpoint(t, respond).GetError()

			assert.Equal(t, "translation_unavailable", actual.Code)
		})
	}
}
