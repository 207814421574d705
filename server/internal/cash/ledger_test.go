package cash_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/cash"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func listLedger(driver *testutil.Client) (rows []string) {
	for _, movement := range testutil.ListAllPages[cash.CashMovement](driver, buildLedgerPath(driver)+"?limit=2") {
		rows = append(rows, fmt.Sprintf("%s %s %s", movement.Type, movement.Change.String(), movement.Balance.String()))
	}
	return rows
}

func TestLedgerCarriesTheRunningBalanceAcrossPages(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	tripID := startTrip(owner, driver)
	addTransfer(owner, driver, model.TransferDriverAdvance, "3000")
	for _, body := range []object{testutil.BuildPayment("3150"), testutil.BuildExpense("2000")} {
		owner.Server.Clock.Advance(time.Minute)
		driver.AddEntry(tripID, body)
	}
	addTransfer(owner, driver, model.TransferHandover, "4000")
	addTransfer(owner, driver, model.TransferAdjustment, "-150")

	assert.Equal(t, []string{
		"adjustment -150.00 0.00",
		"handover -4000.00 150.00",
		"expense -2000.00 4150.00",
		"payment 3150.00 6150.00",
		"driver_advance 3000.00 3000.00",
	}, listLedger(driver))
}

func TestLedgerShowsAVoidedMovementWithoutCountingIt(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	postVoid(owner, addTransfer(owner, driver, model.TransferDriverAdvance, "3000"), "Wrong driver").RequireStatus(http.StatusOK)
	addTransfer(owner, driver, model.TransferDriverAdvance, "500")

	assert.Equal(t, []string{"driver_advance 500.00 500.00", "driver_advance 3000.00 0.00"}, listLedger(driver))
	assert.Equal(t, new("Wrong driver"), testutil.ListItems[cash.CashMovement](owner, buildLedgerPath(driver))[1].VoidReason)
}

func TestLedgerIdentifiesAnEntryAndItsTrip(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	entry := driver.AddEntry(startTrip(owner, driver), testutil.BuildExpense("2000"))

	actual := testutil.ListItems[cash.CashMovement](driver, buildLedgerPath(driver))

	require.Len(t, actual, 1)
	assert.Equal(t, entry.ClientID, actual[0].ClientID)
	assert.Equal(t, &entry.TripID, actual[0].TripID)
	assert.Equal(t, new("T-0001"), actual[0].TripNumber)
	assert.Equal(t, new(model.CategoryFuel), actual[0].Category)
}

func TestLedgerIsHiddenFromAnotherDriver(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)

	owner.AddMember(model.RoleDriver).Get(buildLedgerPath(driver)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestLedgerIsUnknownToAnotherOrganization(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)

	owner.Server.CreateOwner().Get(buildLedgerPath(driver)).RequireProblem(http.StatusNotFound, "not_found")
}
