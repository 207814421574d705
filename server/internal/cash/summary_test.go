package cash_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func TestCashHeldIsAdvancesAndCashPaymentsLessExpenses(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	tripID := startTrip(owner, driver)
	addTransfer(owner, driver, model.TransferDriverAdvance, "3000")
	driver.AddEntry(tripID, testutil.BuildPayment("3150"))
	driver.AddEntry(tripID, testutil.BuildExpense("2000"))

	assert.Equal(t, "4150.00", getOnlyBalance(owner))
}

func TestCashHeldIgnoresMoneyThatTheOfficeMoved(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	tripID := startTrip(owner, driver)
	driver.AddEntry(tripID, testutil.BuildPayment("1000"), object{"method": "upi"})
	driver.AddEntry(tripID, testutil.BuildExpense("200"), object{"cash_member_id": nil})
	owner.AddEntry(tripID, testutil.BuildPayment("30"))

	assert.Equal(t, "0.00", getOnlyBalance(owner))
}

func TestCashHeldFallsByARefundPaidFromIt(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	tripID := startTrip(owner, driver)
	driver.AddEntry(tripID, testutil.BuildPayment("1000"))
	owner.AddEntry(tripID, testutil.BuildRefund("700"), object{"cash_member_id": driver.Member.ID})

	assert.Equal(t, "300.00", getOnlyBalance(owner))
}

func TestCashHeldDropsAVoidedEntryOnce(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	entry := driver.AddEntry(startTrip(owner, driver), testutil.BuildExpense("200"))

	driver.PostVoid(entry).RequireStatus(http.StatusOK)
	driver.PostVoid(entry).RequireStatus(http.StatusOK)

	assert.Equal(t, "0.00", getOnlyBalance(owner))
}

func TestCashHeldCountsConcurrentEntriesAndTransfers(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	tripID := startTrip(owner, driver)

	responses := testutil.SendConcurrently(20, func(index int) *testutil.Response {
		if index%2 == 0 {
			return driver.PostEntry(tripID, testutil.BuildPayment("100"))
		}
		return owner.Post("/cash/transfers", buildTransfer(driver, model.TransferHandover, "30"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 20}, testutil.CountStatuses(responses))
	assert.Equal(t, "700.00", getOnlyBalance(owner))
}

func TestSummaryKeepsWhatDriversHoldApartFromWhatTheyAreOwed(t *testing.T) {
	owner, driver := newOwnerAndDriver(t)
	addTransfer(owner, driver, model.TransferDriverAdvance, "3000")
	addTransfer(owner, owner.AddMember(model.RoleDriver), model.TransferAdjustment, "-400")

	actual := getSummary(owner)

	assert.Equal(t, "3000.00", actual.HeldAmount.String())
	assert.Equal(t, "400.00", actual.OwedAmount.String())
}

func TestSummaryListsAssignableMembersAndDeactivatedOnesWhoHeldCash(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	addMember := func(name string, role model.Role, status model.MemberStatus) *testutil.Client {
		return owner.AddMember(role, func(member *model.Member) { member.Name, member.Status = name, status })
	}
	addMember("Asha", model.RoleDriver, model.MemberActive)
	addMember("Bala", model.RoleAdmin, model.MemberActive)
	addMember("Chetan", model.RoleDriver, model.MemberDeactivated)
	addTransfer(owner, addMember("Dev", model.RoleDriver, model.MemberDeactivated), model.TransferAdjustment, "50")
	owner.Server.CreateOwner().AddMember(model.RoleDriver)

	var actual []string
	for _, member := range getSummary(owner).Members {
		actual = append(actual, fmt.Sprintf("%s %s %s", member.Name, member.Status, member.Balance.String()))
	}

	assert.Equal(t, []string{"Dev deactivated 50.00", "Asha active 0.00"}, actual)
}
