package rate_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/rate"
	"tourmile/server/internal/testutil"
)

type object = testutil.Object

func createRate(owner *testutil.Client, description string) rate.SavedRate {
	body := object{"description": description, "rate": "1500", "vehicle_type": "SUV"}
	return testutil.Decode[rate.SavedRate](owner.Post("/saved-rates", body), http.StatusCreated)
}

func TestRatesAreListedByDescription(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	waiting, extraKm := createRate(owner, "Waiting"), createRate(owner, "extra km")

	assert.Equal(t, []rate.SavedRate{extraKm, waiting}, testutil.ListItems[rate.SavedRate](owner, "/saved-rates"))
}

func TestRateMustBePositive(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	owner.Post("/saved-rates", object{"description": "Waiting", "rate": "0"}).RequireFieldError("rate")
}

func TestUpdateReplacesEveryFieldAndIsLogged(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := "/saved-rates/" + createRate(owner, "Waiting").ID.String()

	owner.Put(path, object{"description": "Waiting", "rate": "200"}).RequireStatus(http.StatusOK)

	diffs := owner.Server.ListLoggedDiffs(activity.EntityRate, activity.ActionUpdate)
	require.Len(t, diffs, 1)
	assert.JSONEq(t, `{"rate": {"before": "1500.00", "after": "200.00"}, "vehicle_type": {"before": "SUV", "after": null}}`, diffs[0])
}

func TestDeleteRemovesOnlyThatRate(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	deleted, kept := createRate(owner, "Waiting"), createRate(owner, "Toll")

	owner.Delete("/saved-rates/" + deleted.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []rate.SavedRate{kept}, testutil.ListItems[rate.SavedRate](owner, "/saved-rates"))
}
