package api_test

import (
	"fmt"
	"net/http"
	"regexp"
	"sync"
	"testing"
	"time"

	"sefer/internal/account"
	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const signInAddress = "visitor@sefer.test"

func newSignInServer(t *testing.T) *apptest.Server {
	t.Helper()
	server := apptest.NewServer(t)
	server.StartWorker()
	return server
}

// getWrongCode returns code with another first digit.
func getWrongCode(code string) string {
	return fmt.Sprint((code[0]-'0'+1)%10, code[1:])
}

// verifyConcurrently sends code requestCount times at once and counts each error code, and "ok".
func verifyConcurrently(server *apptest.Server, code string, requestCount int) map[string]int {
	responses := make([]apptest.Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = server.VerifyCode(signInAddress, code) })
	}
	group.Wait()
	counts := map[string]int{}
	for _, response := range responses {
		if response.Status == http.StatusOK {
			counts["ok"]++
		} else {
			counts[response.GetError().Code]++
		}
	}
	return counts
}

func TestFirstSignInCreatesMemberWithIncompleteProfile(t *testing.T) {
	t.Parallel()
	client := newSignInServer(t).SignInByEmail(signInAddress)

	actual := apptest.Decode[api.Profile](client.Get("/me")).User

	expected := api.User{ID: actual.ID, Email: signInAddress, Locale: "en", Role: "member", CreatedAt: actual.CreatedAt}
	assert.Equal(t, expected, actual)
}

func TestSignInIgnoresLetterCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	expected := server.SignInByEmail(signInAddress).User.ID

	code := server.RequestCode("  Visitor@Sefer.Test ")
	actual := apptest.Decode[api.Session](server.VerifyCode("VISITOR@sefer.test", code)).User.ID

	assert.Equal(t, expected, actual)
}

func TestVerifyCodeAcceptsSpacesInCode(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	code := server.RequestCode(signInAddress)

	actual := server.VerifyCode(signInAddress, code[:3]+" "+code[3:])

	assert.Equal(t, http.StatusOK, actual.Status)
}

func TestSignInEmailIsInRequestLanguage(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	client := server.NewVisitor()
	client.Header.Set("Accept-Language", "am")

	actual := server.RequestEmail(client, signInAddress)

	assert.Regexp(t, `^[0-9]{6} የሰፈር`, actual.Subject)
	assert.Contains(t, actual.Text, regexp.MustCompile(`[0-9]{6}`).FindString(actual.Subject))
	assert.NotRegexp(t, `[A-Za-z]`, actual.Subject+actual.Text)
}

func TestStoredCodeHoldsNeitherCodeNorAddress(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	code := server.RequestCode(signInAddress)

	var actual string
	require.NoError(t, server.DB.Raw("SELECT to_json(sign_in_codes)::text FROM sign_in_codes").Scan(&actual).Error)

	assert.Regexp(t, `"code_hash":"[0-9a-f]{64}"`, actual)
	assert.NotContains(t, actual, `"`+code+`"`)
	assert.NotContains(t, actual, signInAddress)
}

func TestVerifyCodeReportsWrongCodeOnCodeField(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)

	actual := server.VerifyCode(signInAddress, getWrongCode(server.RequestCode(signInAddress))).GetError()

	assert.Equal(t, map[string]string{"code": account.ErrWrongCode.Message.En}, actual.Fields)
}

func TestVerifyCodeRejectsCodeOfAnotherAddress(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)

	actual := server.VerifyCode("other@sefer.test", server.RequestCode(signInAddress))

	assert.Equal(t, http.StatusUnprocessableEntity, actual.Status)
}

func TestCodeIsValidForTenMinutes(t *testing.T) {
	t.Parallel()
	for age, expected := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusUnprocessableEntity,
	} {
		t.Run(age.String(), func(t *testing.T) {
			t.Parallel()
			server := newSignInServer(t)
			code := server.RequestCode(signInAddress)
			server.AdvanceClock(age)

			assert.Equal(t, expected, server.VerifyCode(signInAddress, code).Status)
		})
	}
}

func TestCodeIsValidOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)

	actual := verifyConcurrently(server, server.RequestCode(signInAddress), 5)

	assert.Equal(t, map[string]int{"ok": 1, "code_expired": 4}, actual)
}

func TestAttemptsAreCountedExactlyUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)

	actual := verifyConcurrently(server, getWrongCode(server.RequestCode(signInAddress)), 20)

	assert.Equal(t, map[string]int{"wrong_code": 5, "too_many_attempts": 15}, actual)
}

func TestVerifyCodeRejectsRightCodeAfterFiveWrongOnes(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	code := server.RequestCode(signInAddress)
	verifyConcurrently(server, getWrongCode(code), 5)

	actual := server.VerifyCode(signInAddress, code).GetError()

	assert.Equal(t, "too_many_attempts", actual.Code)
}

func TestNewCodeResetsAttempts(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	verifyConcurrently(server, getWrongCode(server.RequestCode(signInAddress)), 5)

	actual := server.VerifyCode(signInAddress, server.RequestCode(signInAddress))

	assert.Equal(t, http.StatusOK, actual.Status)
}

func TestSignInResponsesDoNotRevealAccounts(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	collectErrors := func(address string) []api.Error {
		withoutCode := server.VerifyCode(address, "123456").GetError()
		return []api.Error{withoutCode, server.VerifyCode(address, getWrongCode(server.RequestCode(address))).GetError()}
	}

	expected := collectErrors(*server.CreateUser(model.RoleMember).Email)
	actual := collectErrors(signInAddress)

	assert.Equal(t, expected, actual)
}

func TestRequestCodeIsRateLimited(t *testing.T) {
	t.Parallel()
	for setting, addresses := range map[string][]string{
		"RATE_LIMIT_SIGN_IN_CODES_PER_EMAIL_PER_HOUR": {"a@sefer.test", "A@sefer.test", "a@SEFER.test"},
		"RATE_LIMIT_SIGN_IN_CODES_PER_HOUR":           {"a@sefer.test", "b@sefer.test", "c@sefer.test"},
	} {
		t.Run(setting, func(t *testing.T) {
			t.Parallel()
			client := apptest.NewServer(t, apptest.WithEnvironment(map[string]string{setting: "2"})).NewVisitor()

			var actual []int
			for _, address := range addresses {
				actual = append(actual, client.Post("/auth/code", api.CodeRequest{Email: address}).Status)
			}

			assert.Equal(t, []int{http.StatusNoContent, http.StatusNoContent, http.StatusTooManyRequests}, actual)
		})
	}
}

func TestRequestCodeIsUnavailableWithoutRedis(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Fakes.Redis.Close()

	actual := server.NewVisitor().Post("/auth/code", api.CodeRequest{Email: signInAddress})

	assert.Equal(t, http.StatusServiceUnavailable, actual.Status)
	assert.Equal(t, "sign_in_unavailable", actual.GetError().Code)
}

func TestSendCodeDropsRequestOlderThanTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	request := account.CodeRequest{Address: signInAddress, RequestedAt: server.Now()}
	server.AdvanceClock(11 * time.Minute)

	require.NoError(t, server.Services.SignIn.SendCode(t.Context(), request))

	assert.Empty(t, server.Fakes.Mailbox.ListEmails(signInAddress))
}

func TestDeleteExpiredCodesKeepsValidCodes(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	server.RequestCode("expired@sefer.test")
	server.AdvanceClock(11 * time.Minute)
	server.RequestCode(signInAddress)

	require.NoError(t, server.Services.SignIn.DeleteExpiredCodes(t.Context()))

	var actual []string
	require.NoError(t, server.DB.Model(&model.SignInCode{}).Pluck("email_fingerprint", &actual).Error)
	assert.Equal(t, []string{server.Services.SignIn.ComputeFingerprint(signInAddress)}, actual)
}

func TestFingerprintIsIndependentOfJWTSecret(t *testing.T) {
	t.Parallel()
	expected := apptest.NewServer(t).Services.SignIn.ComputeFingerprint(signInAddress)
	rotated := apptest.NewServer(t, apptest.WithEnvironment(map[string]string{"JWT_SECRET": "a-rotated-secret-of-sufficient-length"}))

	actual := rotated.Services.SignIn.ComputeFingerprint(signInAddress)

	assert.Equal(t, expected, actual)
}
