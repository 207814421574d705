package report_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/cash"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

// The simulation keeps its own books in integer paise, and shares no arithmetic with the server.

type simulatedTrip struct {
	id          uuid.UUID
	driver      *testutil.Client
	status      model.TripStatus
	agreedPaise int64
}

// simulatedRecord is an entry or a cash transfer, with its effect on each figure.
type simulatedRecord struct {
	trip                                  *simulatedTrip
	cashMemberID                          uuid.UUID
	revenuePaise, expensePaise, cashPaise int64
	isVoided                              bool
	postVoid                              func() *testutil.Response
}

type simulation struct {
	random  *rand.Rand
	owner   *testutil.Client
	trips   []*simulatedTrip
	records []*simulatedRecord
}

func newSimulation(owner *testutil.Client, seed uint64, tripCount int) *simulation {
	s := &simulation{random: rand.New(rand.NewPCG(seed, 0)), owner: owner}
	for range tripCount {
		driver := owner.AddMember(model.RoleDriver)
		s.trips = append(s.trips, &simulatedTrip{
			id: owner.CreateScheduledTrip(driver).ID, driver: driver, status: model.TripScheduled, agreedPaise: 315000,
		})
	}
	return s
}

func formatPaise(paise int64) string {
	if paise < 0 {
		return "-" + formatPaise(-paise)
	}
	return fmt.Sprintf("%d.%02d", paise/100, paise%100)
}

func (s *simulation) pickPaise() int64 { return 1 + s.random.Int64N(150000) }

// sumRecords adds getPaise over the records that are not voided and that match.
func (s *simulation) sumRecords(matches func(*simulatedRecord) bool, getPaise func(*simulatedRecord) int64) (sum int64) {
	for _, record := range s.records {
		if !record.isVoided && matches(record) {
			sum += getPaise(record)
		}
	}
	return sum
}

func (s *simulation) sumTrip(target *simulatedTrip) (paidPaise, expensePaise int64) {
	isOnTrip := func(record *simulatedRecord) bool { return record.trip == target }
	return s.sumRecords(isOnTrip, func(record *simulatedRecord) int64 { return record.revenuePaise }),
		s.sumRecords(isOnTrip, func(record *simulatedRecord) int64 { return record.expensePaise })
}

func (s *simulation) runRandomAction() {
	// Some actions share an instant, so that paging meets ties.
	s.owner.Server.Clock.Advance(time.Duration(s.random.IntN(3)) * time.Hour)
	actions := []func(*simulatedTrip){
		s.addPayment, s.addPayment, s.addExpense, s.addExpense, s.addRefund, s.addRefund,
		s.voidRecord, s.voidRecord, s.addTransfer, s.addTransfer, s.reprice, s.advanceStatus,
	}
	if target := s.trips[s.random.IntN(len(s.trips))]; target.status != model.TripClosed {
		actions[s.random.IntN(len(actions))](target)
	}
}

// addEntry records body as the driver where that is allowed, or as the office with or without the driver's cash.
func (s *simulation) addEntry(body object, record simulatedRecord) {
	author, driver := s.owner, record.trip.driver
	switch choice := s.random.IntN(3); {
	case choice == 0 && record.trip.status == model.TripInProgress && body["type"] != "refund":
		author, record.cashMemberID = driver, driver.Member.ID
	case choice == 1:
		body["cash_member_id"], record.cashMemberID = driver.Member.ID, driver.Member.ID
	}
	entry := author.AddEntry(record.trip.id, body)
	if s.random.IntN(4) == 0 {
		testutil.Decode[trip.Entry](author.PostEntry(record.trip.id, body), http.StatusOK)
	}
	record.cashPaise = record.revenuePaise - record.expensePaise
	record.postVoid = func() *testutil.Response { return s.owner.PostVoid(entry) }
	s.records = append(s.records, &record)
}

func (s *simulation) addPayment(target *simulatedTrip) {
	paise := s.pickPaise()
	s.addEntry(testutil.BuildPayment(formatPaise(paise)), simulatedRecord{trip: target, revenuePaise: paise})
}

func (s *simulation) addExpense(target *simulatedTrip) {
	paise := s.pickPaise()
	s.addEntry(testutil.BuildExpense(formatPaise(paise)), simulatedRecord{trip: target, expensePaise: paise})
}

func (s *simulation) addRefund(target *simulatedTrip) {
	paise := s.pickPaise()
	body := testutil.BuildRefund(formatPaise(paise))
	if paidPaise, _ := s.sumTrip(target); paise > paidPaise {
		s.owner.PostEntry(target.id, body).RequireStatus(http.StatusConflict)
		return
	}
	s.addEntry(body, simulatedRecord{trip: target, revenuePaise: -paise})
}

func (s *simulation) voidRecord(*simulatedTrip) {
	if len(s.records) == 0 {
		return
	}
	record := s.records[s.random.IntN(len(s.records))]
	if record.trip != nil && !record.isVoided {
		if paidPaise, _ := s.sumTrip(record.trip); record.revenuePaise > paidPaise || record.trip.status == model.TripClosed {
			record.postVoid().RequireStatus(http.StatusConflict)
			return
		}
	}
	record.postVoid().RequireStatus(http.StatusOK)
	record.isVoided = true
}

func (s *simulation) addTransfer(target *simulatedTrip) {
	paise := s.pickPaise()
	transfer := []struct {
		transferType           string
		amountPaise, cashPaise int64
	}{
		{"driver_advance", paise, paise}, {"handover", paise, -paise}, {"adjustment", paise, paise}, {"adjustment", -paise, -paise},
	}[s.random.IntN(4)]
	created := testutil.Decode[cash.CashTransfer](s.owner.Post("/cash/transfers", object{
		"client_id": uuid.New(), "member_id": target.driver.Member.ID,
		"type": transfer.transferType, "amount": formatPaise(transfer.amountPaise), "note": "Counted",
	}), http.StatusCreated)

	s.records = append(s.records, &simulatedRecord{
		cashMemberID: target.driver.Member.ID, cashPaise: transfer.cashPaise,
		postVoid: func() *testutil.Response {
			return s.owner.Post(fmt.Sprintf("/cash/transfers/%s/void", created.ID), object{"reason": "Wrong driver"})
		},
	})
}

func (s *simulation) reprice(target *simulatedTrip) {
	ratePaise, quantity := s.pickPaise(), 1+s.random.Int64N(5)
	// 5% tax, rounded half up.
	target.agreedPaise = (ratePaise*quantity*105 + 50) / 100
	body := object{"discount": "0", "items": []object{{"description": "Fare", "qty": fmt.Sprint(quantity), "rate": formatPaise(ratePaise)}}}
	if target.status == model.TripCancelled {
		body = object{"cancellation_fee": formatPaise(target.agreedPaise)}
	}
	s.owner.Patch("/trips/"+target.id.String(), body).RequireStatus(http.StatusOK)
}

func (s *simulation) advanceStatus(target *simulatedTrip) {
	switch {
	case target.status == model.TripScheduled && s.random.IntN(3) == 0:
		target.agreedPaise = s.pickPaise()
		target.status = s.owner.CancelTrip(target.id, object{"cancellation_fee": formatPaise(target.agreedPaise)}).Status
	case target.status == model.TripScheduled:
		target.status = target.driver.StartTrip(target.id).Status
	case target.status == model.TripInProgress:
		target.status = target.driver.EndTrip(target.id).Status
	case target.status == model.TripCompleted:
		target.status = s.owner.CloseTrip(target.id).Status
	}
}
