package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/auth"
	"tourmile/server/internal/config"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

const email = "meera@example.com"

func requestCode(server *testutil.Server, address string) *testutil.Response {
	return server.NewAnonymousClient().Post("/auth/request-code", testutil.Object{"email": address})
}

func verifyCode(server *testutil.Server, code string) *testutil.Response {
	return server.NewAnonymousClient().Post("/auth/verify", testutil.Object{"email": email, "code": code})
}

func receiveCode(server *testutil.Server) string {
	requestCode(server, email).RequireStatus(http.StatusNoContent)
	return server.Inbox.GetLastCode()
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestFirstSignInHasNoOrganization(t *testing.T) {
	session := testutil.NewServer(t).SignIn(email)

	assert.Equal(t, email, session.User.Email)
	assert.Nil(t, session.Member)
	assert.Nil(t, session.Organization)
	assert.Empty(t, session.Memberships)
}

func TestAddressIsTrimmedAndLowerCased(t *testing.T) {
	server := testutil.NewServer(t)

	assert.Equal(t, server.SignIn(email).User, server.SignIn(" Meera@Example.COM ").User)
}

func TestRequestCodeRejectsInvalidAddress(t *testing.T) {
	server := testutil.NewServer(t)

	for _, address := range []string{"", "meera", "meera@example", "Meera <meera@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		requestCode(server, address).RequireFieldError("email")
	}
	assert.Empty(t, server.Inbox.List())
}

func TestRequestCodeDoesNotRevealAccounts(t *testing.T) {
	server := testutil.NewServer(t)

	known, unknown := requestCode(server, server.CreateOwner().User.Email), requestCode(server, email)

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestCodeMayContainSpaces(t *testing.T) {
	server := testutil.NewServer(t)
	code := receiveCode(server)

	verifyCode(server, code[:3]+" "+code[3:]).RequireStatus(http.StatusOK)
}

func TestCodeSurvivesFourWrongAttempts(t *testing.T) {
	server := testutil.NewServer(t)
	code := receiveCode(server)

	for range 4 {
		verifyCode(server, buildWrongCode(code)).RequireProblem(http.StatusUnauthorized, "code_wrong")
	}

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	server := testutil.NewServer(t)
	code := receiveCode(server)

	responses := testutil.SendConcurrently(20, func(int) *testutil.Response { return verifyCode(server, buildWrongCode(code)) })

	counts := map[any]int{}
	for _, response := range responses {
		counts[testutil.Decode[testutil.Object](response, http.StatusUnauthorized)["code"]]++
	}
	assert.Equal(t, map[any]int{"code_wrong": 5, "code_expired": 15}, counts)
	verifyCode(server, code).RequireProblem(http.StatusUnauthorized, "code_expired")
}

func TestCodeIsSingleUse(t *testing.T) {
	server := testutil.NewServer(t)
	code := receiveCode(server)

	responses := testutil.SendConcurrently(20, func(int) *testutil.Response { return verifyCode(server, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 19}, testutil.CountStatuses(responses))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := testutil.NewServer(t)
	code := receiveCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireProblem(http.StatusUnauthorized, "code_expired")
}

func TestNewerCodeReplacesOlder(t *testing.T) {
	server := testutil.NewServer(t)
	olderCode, newerCode := receiveCode(server), receiveCode(server)

	verifyCode(server, olderCode).RequireStatus(http.StatusUnauthorized)
	verifyCode(server, newerCode).RequireStatus(http.StatusOK)
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	server := testutil.NewServer(t)
	requestCode(server, "other@example.com")

	verifyCode(server, server.Inbox.GetLastCode()).RequireStatus(http.StatusUnauthorized)
}

func TestCodeIsStoredOnlyAsHash(t *testing.T) {
	server := testutil.NewServer(t)
	code := receiveCode(server)

	var row model.SignInCode
	require.NoError(t, server.DB.Take(&row).Error)
	assert.Len(t, row.CodeHash, 32)
	assert.NotContains(t, string(row.CodeHash), code)
}

func TestAddressGetsFiveCodesInFifteenMinutes(t *testing.T) {
	server := testutil.NewServer(t)

	responses := testutil.SendConcurrently(20, func(int) *testutil.Response { return requestCode(server, email) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 15}, testutil.CountStatuses(responses))
	server.Clock.Advance(14 * time.Minute)
	problem := requestCode(server, email).RequireProblem(http.StatusTooManyRequests, "code_limit_reached")
	assert.Equal(t, testutil.Object{"retry_after_seconds": 60.0}, problem.Params)
	server.Clock.Advance(time.Minute)
	requestCode(server, email).RequireStatus(http.StatusNoContent)
}

func TestAddressGetsTwentyCodesADay(t *testing.T) {
	server := testutil.NewServer(t)
	for range 20 {
		receiveCode(server)
		server.Clock.Advance(time.Hour)
	}
	require.NoError(t, server.Auth.PurgeExpired(t.Context()))

	requestCode(server, email).RequireProblem(http.StatusTooManyRequests, "code_limit_reached")
}

func sendFromForwardedAddresses(server *testutil.Server, requestCount int) map[int]int {
	return testutil.CountStatuses(testutil.SendConcurrently(requestCount, func(index int) *testutil.Response {
		header := http.Header{"X-Forwarded-For": {fmt.Sprintf("192.0.2.%d", index+1)}}
		body := fmt.Appendf(nil, `{"email":"user%d@example.com"}`, index)
		return server.NewAnonymousClient().SendBytes(http.MethodPost, "/auth/request-code", header, body)
	}))
}

func TestIPLimitIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	server := testutil.NewServer(t, func(settings *config.Config) { settings.AuthRateLimitPerMinute = 2 })

	assert.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusTooManyRequests: 3}, sendFromForwardedAddresses(server, 5))
}

func TestIPLimitUsesForwardedAddressFromTrustedProxy(t *testing.T) {
	server := testutil.NewServer(t, func(settings *config.Config) {
		settings.AuthRateLimitPerMinute = 2
		// An in-process request has the peer address 0.0.0.0.
		settings.TrustedProxies = []string{"0.0.0.0"}
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5}, sendFromForwardedAddresses(server, 5))
}

func TestLogHoldsNoCodeOrToken(t *testing.T) {
	server := testutil.NewServer(t)
	code := receiveCode(server)
	session := testutil.Decode[auth.Session](verifyCode(server, code), http.StatusOK)
	server.NewClient(session.Token).Post("/auth/refresh", testutil.Object{}).RequireStatus(http.StatusOK)

	assert.NotRegexp(t, `[^0-9a-f.]`+code+`[^0-9a-f]`, server.Log.GetText())
	assert.NotContains(t, server.Log.GetText(), session.Token)
}
