package cash_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/cash"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

type object = testutil.Object

func newOwnerAndDriver(t *testing.T) (owner, driver *testutil.Client) {
	t.Helper()
	owner = testutil.NewServer(t).CreateOwner()
	return owner, owner.AddMember(model.RoleDriver)
}

func startTrip(owner, driver *testutil.Client) uuid.UUID {
	return driver.StartTrip(owner.CreateScheduledTrip(driver).ID).ID
}

func buildTransfer(driver *testutil.Client, transferType model.CashTransferType, amount string) object {
	return object{"client_id": uuid.New(), "member_id": driver.Member.ID, "type": transferType, "amount": amount, "note": "Counted"}
}

// addTransfer records a transfer a minute after the previous action.
func addTransfer(owner, driver *testutil.Client, transferType model.CashTransferType, amount string) cash.CashTransfer {
	owner.Server.Clock.Advance(time.Minute)
	return testutil.Decode[cash.CashTransfer](owner.Post("/cash/transfers", buildTransfer(driver, transferType, amount)), http.StatusCreated)
}

func postVoid(client *testutil.Client, transfer cash.CashTransfer, reason string) *testutil.Response {
	return client.Post(fmt.Sprintf("/cash/transfers/%s/void", transfer.ID), object{"reason": reason})
}

func getSummary(owner *testutil.Client) cash.CashSummary {
	return testutil.Decode[cash.CashSummary](owner.Get("/cash"), http.StatusOK)
}

// getOnlyBalance returns the balance of the organization's only driver.
func getOnlyBalance(owner *testutil.Client) string {
	return getSummary(owner).Members[0].Balance.String()
}

func buildLedgerPath(driver *testutil.Client) string {
	return fmt.Sprintf("/cash/members/%s/ledger", driver.Member.ID)
}
