package httpserver_test

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

type object = testutil.Object

// request is a valid call of one operation on a fixture's records.
type request struct {
	path string
	body object
	// photoEntry is set for the multipart upload.
	photoEntry *trip.Entry
}

// row is one operation's line of the authorization matrix.
type row struct {
	outcomes outcomes
	build    func(f fixture) request
}

// fixture is an organization with a trip in progress.
type fixture struct {
	testutil.Journey
}

const period = "?from=2027-03-01&to=2027-03-31"

// rows has an entry for every operationId.
var rows = map[string]row{
	"checkLiveness":  {anyone, withoutBody("/healthz")},
	"checkReadiness": {anyone, withoutBody("/readyz")},
	"requestCode": {anyone, func(fixture) request {
		return request{path: "/auth/request-code", body: object{"email": newEmail()}}
	}},
	"verifyCode": {anyone, func(f fixture) request {
		email := newEmail()
		f.Owner.Post("/auth/request-code", object{"email": email})
		return request{path: "/auth/verify", body: object{"email": email, "code": f.Owner.Server.Inbox.GetLastCode()}}
	}},

	"refreshSession":         {anyUser, withBody("/auth/refresh", object{})},
	"signOut":                {anyUser, withoutBody("/auth/sign-out")},
	"createOrganization":     {anyUser, withBody("/organizations", object{"name": "Thar Cabs", "currency": "INR", "timezone": "UTC"})},
	"previewAccountDeletion": {anyUser, withoutBody("/me/deletion")},
	"deleteAccount": {anyUser, func(f fixture) request {
		f.Owner.AddMember(model.RoleOwner)
		return request{path: "/me"}
	}},
	"getProfile":         {anyMember, withoutBody("/me")},
	"updateProfile":      {anyMember, withBody("/me", object{"name": "Ravi"})},
	"getOrganization":    {anyMember, withoutBody("/organization")},
	"updateOrganization": {ownerOnly, withBody("/organization", object{"name": "Thar Cabs"})},

	"listMembers":      {office, withoutBody("/members")},
	"createMember":     {ownerOnly, withBody("/members", object{"name": "Ravi", "role": "driver"})},
	"getMember":        {officeRecord, withRecord("/members/%s", fixture.getDriverID, nil)},
	"updateMember":     {officeRecord, withRecord("/members/%s", fixture.getDriverID, object{"licence_no": "RJ14"})},
	"resendInvitation": {ownerRecord, withRecord("/members/%s/invitation", fixture.inviteMember, nil)},
	"revokeInvitation": {ownerRecord, withRecord("/members/%s/invitation", fixture.inviteMember, nil)},

	"listCustomers":  {office, withoutBody("/customers")},
	"createCustomer": {office, withBody("/customers", object{"name": "Lotus", "phone": "98290 12345"})},
	"getCustomer":    {officeRecord, withRecord("/customers/%s", fixture.getCustomerID, nil)},
	"updateCustomer": {officeRecord, withRecord("/customers/%s", fixture.getCustomerID, object{"name": "Lotus"})},

	"listVehicles":  {office, withoutBody("/vehicles")},
	"createVehicle": {office, withBody("/vehicles", object{"reg_no": "RJ 14", "type": "SUV", "seats": 7, "odometer_km": 0})},
	"getVehicle":    {officeRecord, withRecord("/vehicles/%s", fixture.getVehicleID, nil)},
	"updateVehicle": {officeRecord, withRecord("/vehicles/%s", fixture.getVehicleID, object{"seats": 6})},

	"listSavedRates":  {office, withoutBody("/saved-rates")},
	"createSavedRate": {office, withBody("/saved-rates", rateBody)},
	"updateSavedRate": {officeRecord, withRecord("/saved-rates/%s", fixture.createRate, rateBody)},
	"deleteSavedRate": {officeRecord, withRecord("/saved-rates/%s", fixture.createRate, nil)},

	"getBookingDefaults": {office, withoutBody("/booking-defaults")},
	"listQuotations":     {office, withoutBody("/quotations")},
	"createQuotation": {officeReference, func(f fixture) request {
		return request{path: "/quotations", body: f.Owner.BuildQuotation()}
	}},
	"getQuotation": {officeRecord, withRecord("/quotations/%s", fixture.sendQuotation, nil)},
	"updateQuotation": {officeRecord, func(f fixture) request {
		return withRecord("/quotations/%s", fixture.sendQuotation, f.Owner.BuildQuotation())(f)
	}},
	"changeQuotationStatus": {officeRecord, withRecord("/quotations/%s/status", fixture.sendQuotation, object{"status": "accepted"})},
	"convertQuotation":      {officeRecord, withRecord("/quotations/%s/convert", fixture.sendQuotation, object{"confirm_unaccepted": true})},

	"listTrips": {anyMember, withoutBody("/trips")},
	"createTrip": {officeReference, func(f fixture) request {
		return request{path: "/trips", body: f.Owner.BuildBooking()}
	}},
	"getTrip":             {driverRecord, withRecord("/trips/%s", fixture.getTripID, nil)},
	"updateTrip":          {officeRecord, withRecord("/trips/%s", fixture.bookTrip, object{"drop": "Ajmer"})},
	"getTripAvailability": {officeRecord, withRecord("/trips/%s/availability", fixture.bookTrip, nil)},
	"assignTrip":          {officeRecord, withRecord("/trips/%s/assignment", fixture.bookTrip, object{"driver_id": nil, "vehicle_id": nil})},
	"changeTripStatus": {driverRecord, withRecord("/trips/%s/status", fixture.getTripID,
		object{"client_id": uuid.New(), "status": "completed", "odometer": testutil.EndOdometerKm})},
	"correctTripOdometer": {officeRecord, withRecord("/trips/%s/odometer-corrections", fixture.getTripID,
		object{"client_id": uuid.New(), "start_odo": testutil.StartOdometerKm + 1, "reason": "Misread"})},
	"listEntries": {driverRecord, withRecord("/trips/%s/entries", fixture.getTripID, nil)},
	"createEntry": {driverRecord, withRecord("/trips/%s/entries", fixture.getTripID, testutil.BuildPayment("100"))},
	"voidEntry": {driverRecord, func(f fixture) request {
		return request{path: fmt.Sprintf("/trips/%s/entries/%s/void", f.Trip.ID, f.addEntry().ClientID), body: reasonBody}
	}},
	"getTrail": {driverRecord, withRecord("/trips/%s/pings", fixture.getTripID, nil)},
	"addPings": {assignedDriverOnly, withRecord("/trips/%s/pings", fixture.getTripID, object{"pings": []object{testutil.BuildPing(26, 0)}})},
	"uploadPhoto": {driverRecord, func(f fixture) request {
		return request{path: "/media", photoEntry: new(f.addEntry())}
	}},
	"getPhoto": {driverRecord, func(f fixture) request { return request{path: "/media/" + f.Driver.AddPhoto(f.addEntry())} }},

	"listActivity":     {office, withoutBody("/activity")},
	"getDashboard":     {office, withoutBody("/dashboard")},
	"getEarnings":      {office, withoutBody("/earnings" + period)},
	"listTripEarnings": {office, withoutBody("/earnings/trips" + period)},
	"getDues":          {office, withoutBody("/dues")},
	"listCustomerDues": {office, withoutBody("/dues/customers")},
	"exportCsv":        {office, withoutBody("/exports/entries" + period)},

	"getCashSummary":    {office, withoutBody("/cash")},
	"listCashMovements": {driverRecord, withRecord("/cash/members/%s/ledger", fixture.getDriverID, nil)},
	"createCashTransfer": {officeRecord, func(f fixture) request {
		return request{path: "/cash/transfers", body: f.buildTransfer()}
	}},
	"voidCashTransfer": {officeRecord, withRecord("/cash/transfers/%s/void", fixture.createTransfer, reasonBody)},

	"listInvoices":   {office, withoutBody("/invoices")},
	"previewInvoice": {officeRecord, withRecord("/trips/%s/invoice-preview", fixture.endTrip, nil)},
	"issueInvoice": {officeRecord, func(f fixture) request {
		return request{path: "/invoices", body: object{"trip_id": f.endTrip()}}
	}},
	"getInvoice":      {officeRecord, withRecord("/invoices/%s", fixture.issueInvoice, nil)},
	"issueCreditNote": {officeRecord, withRecord("/invoices/%s/credit-note", fixture.issueInvoice, reasonBody)},
}

var (
	rateBody   = object{"description": "Extra km", "rate": "12"}
	reasonBody = object{"reason": "Entered twice"}
)

func withoutBody(path string) func(fixture) request { return withBody(path, nil) }

func withBody(path string, body object) func(fixture) request {
	return func(fixture) request { return request{path: path, body: body} }
}

// withRecord puts the id of one of the fixture's records into pathFormat.
func withRecord(pathFormat string, getID func(fixture) uuid.UUID, body object) func(fixture) request {
	return func(f fixture) request { return request{path: fmt.Sprintf(pathFormat, getID(f)), body: body} }
}

func (r request) send(client *testutil.Client, method string) *testutil.Response {
	switch {
	case r.photoEntry != nil:
		return client.PostPhoto(*r.photoEntry, client.Server.BuildJPEG())
	case r.body == nil:
		return client.Send(method, r.path, nil)
	default:
		return client.Send(method, r.path, r.body)
	}
}

func newEmail() string { return uuid.NewString() + "@example.com" }

func (f fixture) getDriverID() uuid.UUID   { return f.Driver.Member.ID }
func (f fixture) getTripID() uuid.UUID     { return f.Trip.ID }
func (f fixture) getCustomerID() uuid.UUID { return f.Trip.CustomerID }
func (f fixture) getVehicleID() uuid.UUID  { return *f.Trip.VehicleID }
func (f fixture) endTrip() uuid.UUID       { return f.Driver.EndTrip(f.Trip.ID).ID }
func (f fixture) createRate() uuid.UUID    { return f.create("/saved-rates", rateBody) }

func (f fixture) create(path string, body object) uuid.UUID {
	return testutil.Decode[struct{ ID uuid.UUID }](f.Owner.Post(path, body), http.StatusCreated).ID
}

func (f fixture) inviteMember() uuid.UUID {
	return f.create("/members", object{"email": newEmail(), "role": "driver"})
}

func (f fixture) sendQuotation() uuid.UUID {
	id := f.Owner.CreateQuotation().ID
	f.Owner.Post(fmt.Sprintf("/quotations/%s/status", id), object{"status": "sent"}).RequireStatus(http.StatusOK)
	return id
}

// bookTrip schedules the driver's next trip.
func (f fixture) bookTrip() uuid.UUID {
	startAt := testutil.StartTime.Add(24 * time.Hour)
	return f.Owner.CreateScheduledTrip(f.Driver, object{"start_at": startAt, "end_at": startAt.Add(time.Hour)}).ID
}

func (f fixture) addEntry() trip.Entry {
	return f.Driver.AddEntry(f.Trip.ID, testutil.BuildPayment("100"))
}

func (f fixture) buildTransfer() object {
	return object{"client_id": uuid.New(), "member_id": f.getDriverID(), "type": "driver_advance", "amount": "500"}
}

func (f fixture) createTransfer() uuid.UUID { return f.create("/cash/transfers", f.buildTransfer()) }

func (f fixture) issueInvoice() uuid.UUID {
	return f.create("/invoices", object{"trip_id": f.endTrip()})
}
