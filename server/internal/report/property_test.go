package report_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/cash"
	"tourmile/server/internal/model"
	"tourmile/server/internal/report"
	"tourmile/server/internal/testutil"
)

// FuzzMoneyFiguresAgreeWithAnIndependentSum runs the seeds below under go test, and new ones under go test -fuzz.
func FuzzMoneyFiguresAgreeWithAnIndependentSum(f *testing.F) {
	const tripCount, roundCount, actionsPerRound = 4, 6, 25
	for seed := range uint64(5) {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, seed uint64) {
		s := newSimulation(newOwner(t), seed, tripCount)
		for range roundCount {
			for range actionsPerRound {
				s.runRandomAction()
			}
			s.checkTripBalances(t)
			s.checkDues(t)
			s.checkEarnings(t)
			s.checkDriverCash(t)
		}
	})
}

func (s *simulation) calculateBalancePaise(target *simulatedTrip) int64 {
	paidPaise, _ := s.sumTrip(target)
	if target.status == model.TripClosed {
		return min(0, target.agreedPaise-paidPaise)
	}
	return target.agreedPaise - paidPaise
}

func (s *simulation) checkTripBalances(t *testing.T) {
	t.Helper()
	for _, target := range s.trips {
		paidPaise, expensePaise := s.sumTrip(target)
		actual := s.owner.GetTrip(target.id)
		require.Equal(t, formatPaise(paidPaise), actual.PaidAmount.String())
		require.Equal(t, formatPaise(expensePaise), actual.ExpenseAmount.String())
		require.Equal(t, formatPaise(s.calculateBalancePaise(target)), actual.BalanceDue.String())
	}
}

func (s *simulation) checkDues(t *testing.T) {
	t.Helper()
	var duePaise int64
	var expectedRows []string
	for _, target := range s.trips {
		isFinished := target.status == model.TripCompleted || target.status == model.TripCancelled
		if paise := s.calculateBalancePaise(target); isFinished && paise > 0 {
			duePaise += paise
			expectedRows = append(expectedRows, fmt.Sprintf("Lotus Holidays %s 1", formatPaise(paise)))
		}
	}
	require.Equal(t, formatPaise(duePaise), getDues(s.owner).Amount.String())
	require.Equal(t, formatPaise(duePaise), getDashboard(s.owner).Attention.DueAmount.String())
	require.ElementsMatch(t, expectedRows, listCustomerDues(s.owner, "limit=1"))
}

func (s *simulation) checkEarnings(t *testing.T) {
	t.Helper()
	formatExpected := func(revenuePaise, expensePaise int64) []string {
		return []string{formatPaise(revenuePaise), formatPaise(expensePaise), formatPaise(revenuePaise - expensePaise)}
	}
	totalsByTrip := map[uuid.UUID]report.EarningsTotals{}
	for _, row := range testutil.ListAllPages[report.TripEarnings](s.owner, "/earnings/trips?limit=2&"+march) {
		require.NotContains(t, totalsByTrip, row.TripID)
		totalsByTrip[row.TripID] = row.EarningsTotals
	}

	var revenuePaise, expensePaise int64
	for _, target := range s.trips {
		tripRevenuePaise, tripExpensePaise := s.sumTrip(target)
		require.Equal(t, formatExpected(tripRevenuePaise, tripExpensePaise), formatTotals(totalsByTrip[target.id]))
		revenuePaise, expensePaise = revenuePaise+tripRevenuePaise, expensePaise+tripExpensePaise
	}

	earnings := getEarnings(s.owner, march)
	var bucketNet model.Money
	for _, bucket := range earnings.Buckets {
		bucketNet = bucketNet.Plus(bucket.Net)
	}
	require.Equal(t, formatExpected(revenuePaise, expensePaise), formatTotals(earnings.EarningsTotals))
	require.Equal(t, formatExpected(revenuePaise, expensePaise), formatTotals(getDashboard(s.owner).Month))
	require.Equal(t, formatPaise(revenuePaise-expensePaise), bucketNet.String())
}

func (s *simulation) checkDriverCash(t *testing.T) {
	t.Helper()
	summary := testutil.Decode[cash.CashSummary](s.owner.Get("/cash"), http.StatusOK)
	require.Len(t, summary.Members, len(s.trips))
	for _, member := range summary.Members {
		expected := formatPaise(s.sumRecords(
			func(record *simulatedRecord) bool { return record.cashMemberID == member.MemberID },
			func(record *simulatedRecord) int64 { return record.cashPaise },
		))
		var ledgerBalance model.Money
		if movements := testutil.ListItems[cash.CashMovement](s.owner, fmt.Sprintf("/cash/members/%s/ledger", member.MemberID)); len(movements) > 0 {
			ledgerBalance = movements[0].Balance
		}
		assert.Equal(t, expected, member.Balance.String())
		assert.Equal(t, expected, ledgerBalance.String())
	}
}
