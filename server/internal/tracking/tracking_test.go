package tracking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/tracking"
	"tourmile/server/internal/trip"
)

// startJourney returns a trip that started an hour ago.
func startJourney(t *testing.T) (*testutil.Server, testutil.Journey) {
	server := testutil.NewServer(t)
	journey := server.StartJourney()
	server.Clock.Advance(time.Hour)
	server.Events.Clear()
	return server, journey
}

func addPings(journey testutil.Journey, pings ...testutil.Object) tracking.PingReceipt {
	return testutil.Decode[tracking.PingReceipt](journey.Driver.PostPings(journey.Trip.ID, pings...), http.StatusOK)
}

func getTrail(journey testutil.Journey) []tracking.Ping {
	return testutil.Decode[tracking.Trail](journey.Driver.Get(fmt.Sprintf("/trips/%s/pings", journey.Trip.ID)), http.StatusOK).Pings
}

func getLatitudes(journey testutil.Journey) []float64 {
	var latitudes []float64
	for _, ping := range getTrail(journey) {
		latitudes = append(latitudes, ping.Lat)
	}
	return latitudes
}

func TestNewestPingBecomesLastPositionAndIsPublished(t *testing.T) {
	server, journey := startJourney(t)

	receipt := addPings(journey, testutil.BuildPing(27, 2*time.Minute), testutil.BuildPing(26, time.Minute))

	assert.Equal(t, tracking.PingReceipt{StoredCount: 2, TripStatus: model.TripInProgress}, receipt)
	assert.Equal(t, new(27.0), journey.Owner.GetTrip(journey.Trip.ID).LastLat)
	events := server.Events.ListNamed(feature.EventTripLocation)
	require.Len(t, events, 1)
	assert.Equal(t, 27.0, events[0].OfficePayload.(tracking.TripLocation).Lat)
}

func TestLatePingJoinsTrailAndKeepsLastPosition(t *testing.T) {
	server, journey := startJourney(t)
	addPings(journey, testutil.BuildPing(27, 2*time.Minute))

	addPings(journey, testutil.BuildPing(26, time.Minute))

	assert.Equal(t, []float64{26, 27}, getLatitudes(journey))
	assert.Equal(t, new(27.0), journey.Owner.GetTrip(journey.Trip.ID).LastLat)
	assert.Len(t, server.Events.List(), 1)
}

func TestBatchDropsUnusablePingsAndStoresTheRest(t *testing.T) {
	_, journey := startJourney(t)

	addPings(journey,
		testutil.BuildPing(1, -time.Second),
		testutil.BuildPing(2, time.Minute),
		testutil.BuildPing(2, time.Minute),
		testutil.Merge(testutil.BuildPing(0, 2*time.Minute), testutil.Object{"lng": 0}),
		testutil.Merge(testutil.BuildPing(3, 0), testutil.Object{"recorded_at": "0000-01-01T00:00:00Z"}),
		testutil.BuildPing(4, 65*time.Minute),
		testutil.BuildPing(5, 65*time.Minute+time.Second),
	)

	assert.Equal(t, []float64{2, 4}, getLatitudes(journey))
}

func TestEndedTripTakesOnlyPingsRecordedDuringIt(t *testing.T) {
	server, journey := startJourney(t)
	journey.Owner.EndTrip(journey.Trip.ID)
	server.Clock.Advance(time.Hour)

	receipt := addPings(journey, testutil.BuildPing(26, 59*time.Minute), testutil.BuildPing(27, 61*time.Minute))

	assert.Equal(t, tracking.PingReceipt{StoredCount: 1, TripStatus: model.TripCompleted}, receipt)
}

func TestConcurrentBatchesStoreEachPingOnce(t *testing.T) {
	_, journey := startJourney(t)

	responses := testutil.SendConcurrently(20, func(index int) *testutil.Response {
		return journey.Driver.PostPings(journey.Trip.ID,
			testutil.BuildPing(float64(index+2), time.Duration(index+2)*time.Minute),
			testutil.BuildPing(float64(index+1), time.Duration(index+1)*time.Minute))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, testutil.CountStatuses(responses))
	assert.Len(t, getTrail(journey), 21)
	assert.Equal(t, new(21.0), journey.Owner.GetTrip(journey.Trip.ID).LastLat)
}

func TestOfficeCannotSendPings(t *testing.T) {
	_, journey := startJourney(t)

	journey.Owner.PostPings(journey.Trip.ID, testutil.BuildPing(26, time.Minute)).RequireProblem(http.StatusForbidden, "forbidden")

	assert.Empty(t, getTrail(journey))
}

func TestNegativeSpeedIsUnknown(t *testing.T) {
	_, journey := startJourney(t)

	addPings(journey, testutil.Merge(testutil.BuildPing(26, time.Minute), testutil.Object{"speed_kmh": -3.6}))

	assert.Nil(t, getTrail(journey)[0].SpeedKmh)
}

func TestPingsWriteNoActivity(t *testing.T) {
	_, journey := startJourney(t)
	expected := testutil.ListItems[activity.Activity](journey.Owner, "/activity")

	addPings(journey, testutil.BuildPing(26, time.Minute))

	assert.Equal(t, expected, testutil.ListItems[activity.Activity](journey.Owner, "/activity"))
}

func buildPings(firstSecond, count int) []testutil.Object {
	pings := make([]testutil.Object, count)
	for index := range pings {
		pings[index] = testutil.BuildPing(26, time.Duration(firstSecond+index)*time.Second)
	}
	return pings
}

func TestBatchHoldsAtMost500Pings(t *testing.T) {
	_, journey := startJourney(t)

	journey.Driver.PostPings(journey.Trip.ID, buildPings(0, 501)...).RequireFieldError("pings")
}

func TestTrailIsDownsampledAndKeepsBothEnds(t *testing.T) {
	_, journey := startJourney(t)

	storedCount := 0
	for _, batchLength := range []int{1, 1, 498, 1, 498, 1, 500} {
		storedCount += addPings(journey, buildPings(storedCount, batchLength)...).StoredCount

		trail := getTrail(journey)
		assert.LessOrEqual(t, len(trail), 500)
		assert.GreaterOrEqual(t, len(trail), min(storedCount, 250))
		assert.Equal(t, testutil.StartTime, trail[0].RecordedAt)
		assert.Equal(t, testutil.StartTime.Add(time.Duration(storedCount-1)*time.Second), trail[len(trail)-1].RecordedAt)
	}
}

func TestSharingChangeReachesTripInProgressOnce(t *testing.T) {
	server, journey := startJourney(t)

	for range 2 {
		journey.Driver.Patch("/me", testutil.Object{"location_sharing": false}).RequireStatus(http.StatusOK)
	}

	assert.False(t, journey.Owner.GetTrip(journey.Trip.ID).LocationShared)
	events := server.Events.ListNamed(feature.EventTripStatus)
	require.Len(t, events, 1)
	assert.False(t, events[0].OfficePayload.(trip.Trip).LocationShared)
}
