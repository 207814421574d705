package media_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/media"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

func addDriverEntry(t *testing.T) (*testutil.Server, testutil.Journey, trip.Entry) {
	server := testutil.NewServer(t)
	journey := server.StartJourney()
	entry := journey.Driver.AddEntry(journey.Trip.ID, testutil.BuildExpense("2000"))
	server.Events.Clear()
	return server, journey, entry
}

func listStoredFiles(t *testing.T, server *testutil.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.Config.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestUploadedPhotoIsServedUnchanged(t *testing.T) {
	server, journey, entry := addDriverEntry(t)

	key := journey.Driver.AddPhoto(entry)

	assert.Equal(t, server.BuildJPEG(), journey.Owner.Get("/media/"+key).RequireStatus(http.StatusOK).Body)
}

func TestUploadPublishesEntryWithKey(t *testing.T) {
	server, journey, entry := addDriverEntry(t)

	key := journey.Driver.AddPhoto(entry)

	events := server.Events.ListNamed(feature.EventTripEntry)
	require.Len(t, events, 1)
	assert.Equal(t, &key, events[0].OfficePayload.(trip.Entry).PhotoKey)
}

func TestConcurrentUploadsStoreOneFile(t *testing.T) {
	server, journey, entry := addDriverEntry(t)

	responses := testutil.SendConcurrently(20, func(int) *testutil.Response { return journey.Driver.PostPhoto(entry, server.BuildJPEG()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, testutil.CountStatuses(responses))
	assert.Len(t, listStoredFiles(t, server), 1)
}

func TestPhotoCannotBeReplaced(t *testing.T) {
	server, journey, entry := addDriverEntry(t)
	key := journey.Driver.AddPhoto(entry)

	journey.Driver.PostPhoto(entry, append(server.BuildJPEG(), 1)).RequireStatus(http.StatusOK)

	assert.Equal(t, server.BuildJPEG(), journey.Owner.Get("/media/"+key).Body)
}

func TestReassignedDriverUploadsThePhotoOfTheirStoredEntry(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	driver := owner.AddMember(model.RoleDriver)
	scheduled := owner.CreateScheduledTrip(driver)
	note := driver.AddEntry(scheduled.ID, testutil.BuildNote("Dent in the rear door"))
	owner.Put("/trips/"+scheduled.ID.String()+"/assignment", testutil.Object{"driver_id": nil, "vehicle_id": nil}).
		RequireStatus(http.StatusOK)

	driver.PostPhoto(note, server.BuildJPEG()).RequireStatus(http.StatusCreated)
}

func TestClosedTripAcceptsLateUpload(t *testing.T) {
	server, journey, entry := addDriverEntry(t)
	journey.Owner.CloseTrip(journey.Driver.EndTrip(journey.Trip.ID).ID)

	journey.Driver.PostPhoto(entry, server.BuildJPEG()).RequireStatus(http.StatusCreated)
}

func TestUploadChecksFileSignature(t *testing.T) {
	server, journey, entry := addDriverEntry(t)

	journey.Driver.PostPhoto(entry, []byte("<html></html>")).RequireFieldError("file")

	assert.Empty(t, listStoredFiles(t, server))
}

func TestUploadChecksSize(t *testing.T) {
	server, journey, entry := addDriverEntry(t)
	content := make([]byte, media.MaxPhotoBytes+1)
	copy(content, server.BuildJPEG())

	journey.Driver.PostPhoto(entry, content).RequireProblem(http.StatusRequestEntityTooLarge, "too_large")
	journey.Driver.PostPhoto(entry, content[:media.MaxPhotoBytes]).RequireStatus(http.StatusCreated)
}

func TestUploadNeedsMultipartForm(t *testing.T) {
	testutil.NewServer(t).CreateOwner().Post("/media", testutil.Object{}).RequireFieldError("file")
}

func TestUploadNeedsStoredEntry(t *testing.T) {
	server, journey, entry := addDriverEntry(t)
	entry.ClientID = uuid.New()

	journey.Driver.PostPhoto(entry, server.BuildJPEG()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestDriverCannotAddPhotoToOfficeEntry(t *testing.T) {
	server, journey, _ := addDriverEntry(t)
	entry := journey.Owner.AddEntry(journey.Trip.ID, testutil.BuildNote("Guest has a wheelchair"))

	journey.Driver.PostPhoto(entry, server.BuildJPEG()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUploadSucceedsOnceDirectoryIsWritableAgain(t *testing.T) {
	server, journey, entry := addDriverEntry(t)
	// A file in place of the directory blocks root too, which permissions would not.
	directory := filepath.Join(server.Config.MediaDirectory, journey.Owner.Organization.ID.String())
	require.NoError(t, os.WriteFile(directory, nil, 0o600))

	problem := journey.Driver.PostPhoto(entry, server.BuildJPEG()).RequireProblem(http.StatusServiceUnavailable, "unavailable")
	assert.NotContains(t, problem.Detail, directory)

	require.NoError(t, os.Remove(directory))
	journey.Driver.PostPhoto(entry, server.BuildJPEG()).RequireStatus(http.StatusCreated)
}

func TestUnknownKeysAreNotFound(t *testing.T) {
	_, journey, entryWithoutPhoto := addDriverEntry(t)

	for _, key := range []string{"..%2F..%2Fphoto.jpg", "%00", uuid.NewString() + ".jpg", entryWithoutPhoto.ID.String() + ".jpg"} {
		journey.Owner.Get("/media/"+key).RequireProblem(http.StatusNotFound, "not_found")
	}
}
