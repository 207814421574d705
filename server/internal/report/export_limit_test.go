package report_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/report"
)

func TestAFourthExportIsRefusedUntilOneEndsEvenInFailure(t *testing.T) {
	owner := newOwner(t)
	service, actor := report.NewService(owner.Server.Deps), owner.GetActor()
	period := report.Period{From: "2027-03-01", To: "2027-03-31"}
	writeFirst, err := service.StartExport(actor, report.ExportTrips, period)
	require.NoError(t, err)
	for range 2 {
		_, err = service.StartExport(actor, report.ExportTrips, period)
		require.NoError(t, err)
	}

	_, err = service.StartExport(actor, report.ExportTrips, period)
	assert.True(t, apierror.RateLimited.Matches(err))

	reader, disconnectedClient := io.Pipe()
	require.NoError(t, reader.Close())
	require.ErrorIs(t, writeFirst(t.Context(), disconnectedClient), io.ErrClosedPipe)
	_, err = service.StartExport(actor, report.ExportTrips, period)
	assert.NoError(t, err)
}
