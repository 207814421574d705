package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/session"
	"tourmile/server/internal/testutil"
)

// requestCodeDuringOutage returns the id of a code whose first send failed.
func requestCodeDuringOutage(server *testutil.Server) uuid.UUID {
	server.Inbox.SetRecipientReply(testutil.SMTPTemporaryFailure)
	requestCode(server, email).RequireStatus(http.StatusNoContent)
	server.Inbox.SetRecipientReply(testutil.SMTPAccept)
	require.Len(server.T, server.Jobs.List(), 1)
	return server.Jobs.List()[0].RowID
}

func TestRetrySendsOneWorkingCode(t *testing.T) {
	server := testutil.NewServer(t)
	codeID := requestCodeDuringOutage(server)

	require.NoError(t, server.Auth.RetryCode(t.Context(), codeID))
	require.NoError(t, server.Auth.RetryCode(t.Context(), codeID))

	assert.Len(t, server.Inbox.List(), 1)
	verifyCode(server, server.Inbox.GetLastCode()).RequireStatus(http.StatusOK)
}

func TestRetryFailsWhileSMTPFails(t *testing.T) {
	server := testutil.NewServer(t)
	codeID := requestCodeDuringOutage(server)
	server.Inbox.SetRecipientReply(testutil.SMTPTemporaryFailure)

	assert.Error(t, server.Auth.RetryCode(t.Context(), codeID))
}

func TestRetrySkipsReplacedCode(t *testing.T) {
	server := testutil.NewServer(t)
	codeID := requestCodeDuringOutage(server)
	receiveCode(server)

	require.NoError(t, server.Auth.RetryCode(t.Context(), codeID))

	assert.Len(t, server.Inbox.List(), 1)
}

func TestRetrySkipsExpiredCode(t *testing.T) {
	server := testutil.NewServer(t)
	codeID := requestCodeDuringOutage(server)
	server.Clock.Advance(10 * time.Minute)

	require.NoError(t, server.Auth.RetryCode(t.Context(), codeID))

	assert.Empty(t, server.Inbox.List())
}

func TestRefusedAddressIsReportedAndNotRetried(t *testing.T) {
	server := testutil.NewServer(t)
	server.Inbox.SetRecipientReply(testutil.SMTPUnknownMailbox)

	requestCode(server, email).RequireProblem(http.StatusUnprocessableEntity, "email_undeliverable")

	server.Clock.Advance(time.Minute)
	require.NoError(t, server.Auth.EnqueueUnsentCodes(t.Context()))
	assert.Empty(t, server.Jobs.List())
}

func TestSweepEnqueuesCodeWhoseJobWasLost(t *testing.T) {
	server := testutil.NewServer(t)
	codeID := requestCodeDuringOutage(server)
	server.Jobs.Clear()
	server.Clock.Advance(time.Minute)

	require.NoError(t, server.Auth.EnqueueUnsentCodes(t.Context()))

	assert.Equal(t, []testutil.Job{{Type: feature.JobSendCode, RowID: codeID}}, server.Jobs.List())
}

func TestPurgeDeletesOnlyExpiredRows(t *testing.T) {
	server := testutil.NewServer(t)
	server.SignIn("expired@example.com")
	server.Clock.Advance(session.Lifetime + time.Second)
	current := server.SignIn(email)

	require.NoError(t, server.Auth.PurgeExpired(t.Context()))

	var sessionUserIDs []uuid.UUID
	var codeAddresses []string
	require.NoError(t, server.DB.Model(&model.Session{}).Pluck("user_id", &sessionUserIDs).Error)
	require.NoError(t, server.DB.Model(&model.SignInCode{}).Pluck("email", &codeAddresses).Error)
	assert.Equal(t, []uuid.UUID{current.User.ID}, sessionUserIDs)
	assert.Equal(t, []string{email}, codeAddresses)
}
