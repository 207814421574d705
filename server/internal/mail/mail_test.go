package mail_test

import (
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/config"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func newQueue(server *testutil.Server) mail.Queue {
	return mail.Queue{Dependencies: server.Deps, Sender: mail.Sender{Settings: server.Config.SMTP}, Log: slog.New(slog.DiscardHandler)}
}

// queueInvitation returns the id of the queued message.
func queueInvitation(owner *testutil.Client) uuid.UUID {
	owner.Post("/members", testutil.Object{"email": "ravi@example.com", "role": "driver"}).RequireStatus(http.StatusCreated)
	return owner.Server.Jobs.List()[0].RowID
}

func listPendingJobs(t *testing.T, server *testutil.Server) []testutil.Job {
	server.Jobs.Clear()
	require.NoError(t, newQueue(server).EnqueuePending(t.Context()))
	return server.Jobs.List()
}

func TestInvitationKeepsUserTextOutOfHeaders(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner(func(organization *model.Organization) {
		organization.Name = "<b>अरावली</b>\r\nTo: other@example.com"
	})

	require.NoError(t, newQueue(server).Deliver(t.Context(), queueInvitation(owner)))

	actual := server.Inbox.List()[0]
	assert.Equal(t, "ravi@example.com", actual.Recipient)
	assert.Equal(t, "Join <b>अरावली</b> To: other@example.com on Tourmile", actual.Subject)
	assert.Contains(t, actual.Body, "Test owner has invited you to <b>अरावली</b>")
}

func TestConcurrentDeliveriesSendOneCopy(t *testing.T) {
	server := testutil.NewServer(t)
	messageID := queueInvitation(server.CreateOwner())

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { assert.NoError(t, newQueue(server).Deliver(t.Context(), messageID)) })
	}
	group.Wait()

	assert.Len(t, server.Inbox.List(), 1)
	assert.Empty(t, listPendingJobs(t, server))
}

func TestTemporaryFailureKeepsMessagePending(t *testing.T) {
	server := testutil.NewServer(t)
	server.Inbox.SetRecipientReply(testutil.SMTPTemporaryFailure)

	require.Error(t, newQueue(server).Deliver(t.Context(), queueInvitation(server.CreateOwner())))

	assert.Len(t, listPendingJobs(t, server), 1)
}

func TestRefusedRecipientEndsRetries(t *testing.T) {
	server := testutil.NewServer(t)
	server.Inbox.SetRecipientReply(testutil.SMTPUnknownMailbox)

	require.NoError(t, newQueue(server).Deliver(t.Context(), queueInvitation(server.CreateOwner())))

	assert.Empty(t, listPendingJobs(t, server))
}

func TestPurgeDeletesMessagesAfterRetention(t *testing.T) {
	server := testutil.NewServer(t)
	queueInvitation(server.CreateOwner())
	server.Clock.Advance(mail.Retention)
	require.NoError(t, newQueue(server).Purge(t.Context()))
	require.Len(t, listPendingJobs(t, server), 1)

	server.Clock.Advance(time.Second)
	require.NoError(t, newQueue(server).Purge(t.Context()))

	assert.Empty(t, listPendingJobs(t, server))
}

func TestStartTLSNeverFallsBackToClearText(t *testing.T) {
	server := testutil.NewServer(t)
	settings := server.Config.SMTP
	settings.TLS = config.TLSStartTLS

	err := mail.Sender{Settings: settings}.Send(t.Context(), mail.Message{Recipient: "ravi@example.com"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.Inbox.List())
}

func TestTripNoticeUsesOrganizationTimeZone(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	driver := owner.AddMember(model.RoleDriver)
	owner.CreateScheduledTrip(driver)

	require.NoError(t, newQueue(server).Deliver(t.Context(), server.Jobs.List()[0].RowID))

	actual := server.Inbox.List()[0]
	assert.Equal(t, driver.User.Email, actual.Recipient)
	assert.Equal(t, "Trip T-0001 is assigned to you", actual.Subject)
	assert.Contains(t, actual.Body, "Start: Wed 10 Mar 2027, 09:30")
}

func TestTripNoticeSkipsDriverWithoutAccount(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()

	owner.CreateScheduledTrip(owner.AddMember(model.RoleDriver, func(member *model.Member) { member.UserID = nil }))

	assert.Empty(t, server.Jobs.List())
}
