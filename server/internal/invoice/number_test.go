package invoice_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/testutil"
)

const concurrentRequestCount = 20

func TestConcurrentInvoicesGetConsecutiveNumbers(t *testing.T) {
	owner := newRegisteredOwner(t)
	var tripIDs []uuid.UUID
	var expected []string
	for index := range concurrentRequestCount {
		tripIDs = append(tripIDs, completeTrip(owner))
		expected = append(expected, fmt.Sprintf("INV/26-27/%05d", index+1))
	}

	testutil.SendConcurrently(concurrentRequestCount, func(index int) *testutil.Response { return postInvoice(owner, tripIDs[index]) })

	assert.ElementsMatch(t, expected, listNumbers(owner, ""))
}

func TestConcurrentRequestsForOneTripUseOneNumber(t *testing.T) {
	owner := newRegisteredOwner(t)
	tripID := completeTrip(owner)

	responses := testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response { return postInvoice(owner, tripID) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: concurrentRequestCount - 1}, testutil.CountStatuses(responses))
	assert.Equal(t, "INV/26-27/00002", issueInvoice(owner, completeTrip(owner)).Number)
}

func TestConcurrentReplaysCreateOneInvoice(t *testing.T) {
	owner := newRegisteredOwner(t)
	tripID, identity := completeTrip(owner), testutil.Object{"client_id": uuid.New()}

	responses := testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response { return postInvoice(owner, tripID, identity) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: concurrentRequestCount - 1}, testutil.CountStatuses(responses))
}

func TestNumbersRestartOnFirstOfAprilInOrganizationTimeZone(t *testing.T) {
	owner := newRegisteredOwner(t)
	firstTripID, secondTripID := completeTrip(owner), completeTrip(owner)
	midnightInKolkata := time.Date(2027, time.March, 31, 18, 30, 0, 0, time.UTC)

	owner.Server.Clock.Set(midnightInKolkata.Add(-time.Second))
	lastOfYear := issueInvoice(owner, firstTripID)
	owner.Server.Clock.Set(midnightInKolkata)
	firstOfYear := issueInvoice(owner, secondTripID)

	assert.Equal(t, "INV/26-27/00001", lastOfYear.Number)
	assert.Equal(t, "INV/27-28/00001", firstOfYear.Number)
}

func TestOrganizationsAreNumberedSeparately(t *testing.T) {
	owner := newRegisteredOwner(t)
	otherOwner := owner.Server.CreateOwner()
	issueInvoice(owner, completeTrip(owner))

	assert.Equal(t, "INV/26-27/00001", issueInvoice(otherOwner, completeTrip(otherOwner)).Number)
}
