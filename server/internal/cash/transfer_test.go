package cash_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/cash"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func TestTransferRejectsAnInvalidAmount(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	amountsByType := map[model.CashTransferType][]string{
		model.TransferDriverAdvance: {"0", "-1", "1000000000", "1.005"},
		model.TransferHandover:      {"0", "-1"},
		model.TransferAdjustment:    {"0", "-1000000000"},
	}
	for transferType, amounts := range amountsByType {
		for _, amount := range amounts {
			owner.Post("/cash/transfers", buildTransfer(driver, transferType, amount)).RequireFieldError("amount")
		}
	}
	assert.Equal(t, "0.00", getOnlyBalance(owner))
}

func TestAdjustmentRequiresAReason(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	body := testutil.Merge(buildTransfer(driver, model.TransferAdjustment, "50"), object{"note": "  "})

	owner.Post("/cash/transfers", body).RequireFieldError("note")
}

func TestHandoverMayExceedTheSyncedBalance(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)

	addTransfer(owner, driver, model.TransferHandover, "500")

	assert.Equal(t, "-500.00", getOnlyBalance(owner))
}

func TestTransferReplayedConcurrentlyIsStoredOnce(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	body := buildTransfer(driver, model.TransferDriverAdvance, "3000")

	responses := testutil.SendConcurrently(20, func(int) *testutil.Response { return owner.Post("/cash/transfers", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, testutil.CountStatuses(responses))
	assert.Equal(t, "3000.00", getOnlyBalance(owner))
}

func TestTransfersOfAnotherOrganizationAreUnknown(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	transfer := addTransfer(owner, driver, model.TransferDriverAdvance, "3000")
	other := owner.Server.CreateOwner()

	other.Post("/cash/transfers", buildTransfer(driver, model.TransferHandover, "1")).RequireStatus(http.StatusNotFound)
	postVoid(other, transfer, "Not ours").RequireStatus(http.StatusNotFound)

	assert.Equal(t, "3000.00", getOnlyBalance(owner))
}

func TestVoidingATransferTwiceKeepsTheFirstReason(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	transfer := addTransfer(owner, driver, model.TransferHandover, "3000")
	postVoid(owner, transfer, "Wrong driver").RequireStatus(http.StatusOK)

	actual := testutil.Decode[cash.CashTransfer](postVoid(owner, transfer, "Again"), http.StatusOK)

	assert.Equal(t, new("Wrong driver"), actual.VoidReason)
	assert.Equal(t, "0.00", getOnlyBalance(owner))
}

func TestTransferAndItsVoidAreLogged(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	postVoid(owner, addTransfer(owner, driver, model.TransferHandover, "3000"), "Wrong driver").RequireStatus(http.StatusOK)

	assert.Len(t, owner.Server.ListLoggedDiffs(activity.EntityCashTransfer, activity.ActionCreate), 1)
	voids := owner.Server.ListLoggedDiffs(activity.EntityCashTransfer, activity.ActionVoid)
	require.Len(t, voids, 1)
	assert.JSONEq(t, fmt.Sprintf(`{
		"member_id": {"before": null, "after": %q},
		"type": {"before": null, "after": "handover"},
		"amount": {"before": null, "after": "3000.00"},
		"note": {"before": null, "after": "Counted"},
		"reason": {"before": null, "after": "Wrong driver"}
	}`, driver.Member.ID), voids[0])
}
