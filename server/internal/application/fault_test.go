package application_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/config"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

const email = "meera@example.com"

func waitForSubscribers(t *testing.T, server *testutil.Server, expectedCount int64) {
	client, channel := server.OpenRedis()
	testutil.WaitUntil(t, "the processes have subscribed", func() bool {
		return client.PubSubNumSub(t.Context(), channel).Val()[channel] == expectedCount
	})
}

func waitForMail(t *testing.T, server *testutil.Server) {
	testutil.WaitUntil(t, "the mail has arrived", func() bool { return len(server.Inbox.List()) > 0 })
}

func startProcessWithoutRedis(t *testing.T, server *testutil.Server) (*testutil.Process, *testutil.Proxy) {
	proxy := testutil.StartProxy(t, server.Config.RedisURL, "6379")
	proxy.Interrupt()
	return server.StartProcess(func(settings *config.Config) { settings.RedisURL = proxy.URL }), proxy
}

func TestTwoProcessesDeliverEachOthersEventsOnce(t *testing.T) {
	server := testutil.NewServer(t)
	processes, journey := []*testutil.Process{server.StartProcess(), server.StartProcess()}, server.StartJourney()
	waitForSubscribers(t, server, 2)
	sockets := []*testutil.Socket{processes[0].Connect(journey.Owner), processes[1].Connect(journey.Owner)}

	for index := range 4 {
		text := fmt.Sprintf("Note %d", index)
		processes[index%2].Use(journey.Driver).AddEntry(journey.Trip.ID, testutil.BuildNote(text))

		for _, socket := range sockets {
			assert.Equal(t, text, socket.RequireEvent("trip:entry")["text"])
		}
	}
}

func TestSignOutClosesSocketOnOtherProcess(t *testing.T) {
	server := testutil.NewServer(t)
	first, second, owner := server.StartProcess(), server.StartProcess(), server.CreateOwner()
	waitForSubscribers(t, server, 2)
	socket := first.Connect(owner)

	second.Use(owner).Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	socket.RequireEvent(testutil.EventDisconnect)
}

func TestRequestsAndLocalEventsWorkWithoutRedis(t *testing.T) {
	server := testutil.NewServer(t)
	process, _ := startProcessWithoutRedis(t, server)
	journey := server.StartJourney()
	socket := process.Connect(journey.Owner)

	process.Use(journey.Driver).AddEntry(journey.Trip.ID, testutil.BuildExpense("2000"))

	socket.RequireEvent("trip:entry")
	process.Use(journey.Driver).Get("/readyz").RequireStatus(http.StatusOK)
	assert.NotEmpty(t, process.Use(journey.Driver).Server.SignIn(email).Token)
}

func TestMailQueuedWithoutRedisArrivesAfterItReturns(t *testing.T) {
	server := testutil.NewServer(t)
	process, proxy := startProcessWithoutRedis(t, server)
	process.Use(server.CreateOwner()).Post("/members", testutil.Object{"email": email, "role": "admin"}).RequireStatus(http.StatusCreated)
	testutil.WaitUntil(t, "the job is lost", func() bool { return strings.Contains(process.Log.GetText(), "job not enqueued") })

	proxy.Resume()

	waitForMail(t, server)
	assert.Equal(t, email, server.Inbox.List()[0].Recipient)
}

func TestEventsCrossProcessesAgainAfterRedisReturns(t *testing.T) {
	server := testutil.NewServer(t)
	process, proxy := startProcessWithoutRedis(t, server)
	otherProcess, journey := server.StartProcess(), server.StartJourney()
	socket := process.Connect(journey.Owner)

	proxy.Resume()

	waitForSubscribers(t, server, 2)
	otherProcess.Use(journey.Driver).AddEntry(journey.Trip.ID, testutil.BuildExpense("2000"))
	socket.RequireEvent("trip:entry")
}

func TestPostgreSQLOutageGives503AndEndsWithoutRestart(t *testing.T) {
	server := testutil.NewServer(t)
	proxy := testutil.StartProxy(t, server.Config.Database.URL, "5432")
	process := server.StartProcess(func(settings *config.Config) { settings.Database.URL = proxy.URL })
	owner := process.Use(server.CreateOwner())
	owner.CreateCustomer()

	proxy.Interrupt()
	for _, response := range []*testutil.Response{
		owner.Get("/customers"), owner.Get("/readyz"), owner.Post("/auth/request-code", testutil.Object{"email": email}),
	} {
		problem := response.RequireProblem(http.StatusServiceUnavailable, "unavailable")
		assert.Equal(t, "the database is unavailable; retry later", problem.Detail)
	}
	owner.Get("/healthz").RequireStatus(http.StatusOK)

	proxy.Resume()
	testutil.WaitUntil(t, "requests succeed", func() bool { return owner.Get("/customers").Status == http.StatusOK })
}

func TestCodeArrivesOnceSMTPIsBack(t *testing.T) {
	server := testutil.NewServer(t)
	proxy := testutil.StartProxy(t, fmt.Sprintf("smtp://127.0.0.1:%d", server.Config.SMTP.Port), "")
	process := server.StartProcess(func(settings *config.Config) { settings.SMTP.Port = proxy.Port })
	client := process.Use(server.NewAnonymousClient())
	proxy.Interrupt()
	client.Post("/auth/request-code", testutil.Object{"email": email}).RequireStatus(http.StatusNoContent)
	testutil.WaitUntil(t, "a retry has failed", func() bool { return strings.Contains(process.Log.GetText(), "job failed") })

	proxy.Resume()

	waitForMail(t, server)
	client.Post("/auth/verify", testutil.Object{"email": email, "code": server.Inbox.GetLastCode()}).RequireStatus(http.StatusOK)
}

func TestRedisHoldsOnlyRowIDOfUnsentCode(t *testing.T) {
	server := testutil.NewServer(t)
	client := server.StartProcess().Use(server.NewAnonymousClient())
	server.Inbox.SetRecipientReply(testutil.SMTPTemporaryFailure)
	redisClient, queue := server.OpenRedis()

	client.Post("/auth/request-code", testutil.Object{"email": email}).RequireStatus(http.StatusNoContent)

	var row model.SignInCode
	require.NoError(t, server.DB.Take(&row).Error)
	var task *asynq.TaskInfo
	testutil.WaitUntil(t, "the job is stored", func() bool {
		task, _ = asynq.NewInspectorFromRedisClient(redisClient).GetTaskInfo(queue, row.ID.String())
		return task != nil
	})
	assert.Equal(t, row.ID.String(), string(task.Payload))
}

func TestScheduleExpiresQuotationOnceWithTwoProcesses(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateOwner().CreateQuotation()
	server.Clock.Advance(9 * 24 * time.Hour)
	listExpiries := func() []string { return server.ListLoggedDiffs(activity.EntityQuotation, activity.ActionStatus) }

	first, second := server.StartProcess(), server.StartProcess()

	testutil.WaitUntil(t, "the quotation has expired", func() bool { return len(listExpiries()) > 0 })
	first.Stop()
	second.Stop()
	assert.Len(t, listExpiries(), 1)
}

func TestShutdownFinishesRunningRequestAndClosesSockets(t *testing.T) {
	server := testutil.NewServer(t)
	process, owner := server.StartProcess(), server.CreateOwner()
	socket := process.Connect(owner)
	lockHolder := server.DB.Begin()
	require.NoError(t, trip.LockSchedule(lockHolder, owner.Organization.ID))
	responses := make(chan *testutil.Response)
	go func() { responses <- process.Use(owner).Patch("/me", testutil.Object{"name": "Meera"}) }()
	testutil.WaitUntil(t, "the request waits for the lock", func() bool {
		return server.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'").RowsAffected > 0
	})

	go process.Stop()
	testutil.WaitUntil(t, "the shutdown has begun", func() bool { return strings.Contains(process.Log.GetText(), "shutting down") })
	require.NoError(t, lockHolder.Rollback().Error)

	(<-responses).RequireStatus(http.StatusOK)
	socket.RequireEvent(testutil.EventDisconnect)
}
