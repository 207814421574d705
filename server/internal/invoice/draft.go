package invoice

import (
	"cmp"

	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/gst"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// defaultSAC is the services accounting code for the rental of road vehicles with operators.
const defaultSAC = "996601"

// GSTOptions are the choices on a tax invoice. A plain invoice ignores them.
type GSTOptions struct {
	PlaceOfSupply string `json:"place_of_supply,omitempty" maxLength:"2" doc:"Defaults to the customer's state, then the supplier's"`
	ReverseCharge bool   `json:"reverse_charge,omitempty" doc:"The customer pays the tax to the government, so the trip's tax_pct must be 0"`
}

func (o GSTOptions) validate(billedTrip model.Trip) error {
	if o.PlaceOfSupply != "" && !gst.IsStateCode(o.PlaceOfSupply) {
		return apierror.NewFieldProblem("place_of_supply", "%q is not a GST state code", o.PlaceOfSupply)
	}
	if o.ReverseCharge && !billedTrip.TaxPct.IsZero() {
		return apierror.NewFieldProblem("reverse_charge", "requires tax_pct 0, but the trip has %s", billedTrip.TaxPct)
	}
	return nil
}

// buildDraft returns the invoice that billedTrip would get now, without its id, number and date.
func buildDraft(db *gorm.DB, billedTrip model.Trip, options GSTOptions) (model.Invoice, error) {
	if err := checkBillable(billedTrip); err != nil {
		return model.Invoice{}, err
	}
	var organization model.Organization
	if err := db.Take(&organization, "id = ?", billedTrip.OrgID).Error; err != nil {
		return model.Invoice{}, err
	}
	snapshot, err := loadSnapshot(db, organization, billedTrip)
	if err != nil {
		return model.Invoice{}, err
	}

	draft := model.Invoice{
		OrgID:         billedTrip.OrgID,
		TripID:        billedTrip.ID,
		TripNumber:    billedTrip.Number,
		CustomerID:    billedTrip.CustomerID,
		CustomerName:  snapshot.Customer.Name,
		CustomerTaxID: snapshot.Customer.TaxID,
		TaxScheme:     model.TaxPlain,
		Snapshot:      snapshot,
	}
	if organization.GSTIN != "" {
		if err := options.validate(billedTrip); err != nil {
			return model.Invoice{}, err
		}
		applyGST(&draft, organization, options)
	}
	draft.InvoiceAmounts = calculateAmounts(billedTrip, draft.TaxScheme)
	return draft, nil
}

func applyGST(draft *model.Invoice, supplier model.Organization, options GSTOptions) {
	supplierState := gst.GetStateCode(supplier.GSTIN)
	draft.SAC = cmp.Or(supplier.SACCode, defaultSAC)
	draft.ReverseCharge = options.ReverseCharge
	draft.PlaceOfSupply = cmp.Or(options.PlaceOfSupply, draft.Snapshot.Customer.StateCode, supplierState)
	draft.TaxScheme = model.TaxIGST
	if draft.PlaceOfSupply == supplierState {
		draft.TaxScheme = model.TaxCGSTSGST
	}
}

func checkBillable(billedTrip model.Trip) error {
	if billedTrip.InvoiceID != nil {
		return errAlreadyInvoiced.New("trip %s has invoice %s, which needs a credit note first", billedTrip.Number, billedTrip.InvoiceID)
	}
	hasEnded := billedTrip.Status == model.TripCompleted || billedTrip.Status == model.TripClosed
	hasFee := billedTrip.Status == model.TripCancelled && billedTrip.CancellationFee.IsPositive()
	if !hasEnded && !hasFee {
		return errNotBillable.New("trip %s is %s; expected completed, closed, or cancelled with a fee", billedTrip.Number, billedTrip.Status)
	}
	return nil
}

func loadSnapshot(db *gorm.DB, organization model.Organization, billedTrip model.Trip) (model.InvoiceSnapshot, error) {
	customer, err := database.FindByID[model.Customer](db, organization.ID, billedTrip.CustomerID)
	if err != nil {
		return model.InvoiceSnapshot{}, err
	}
	snapshot := model.InvoiceSnapshot{
		Supplier: model.InvoiceParty{
			Name:      organization.Name,
			Address:   organization.Address,
			Phone:     organization.Phone,
			TaxID:     organization.GSTIN,
			StateCode: organization.StateCode,
		},
		Customer: describeCustomer(customer),
		Journey: model.InvoiceJourney{
			Pickup:    billedTrip.Pickup,
			Drop:      billedTrip.Drop,
			StartAt:   billedTrip.StartAt,
			EndAt:     billedTrip.EndAt,
			Cancelled: billedTrip.Status == model.TripCancelled,
		},
		Terms: organization.Terms,
	}
	if snapshot.Journey.Cancelled {
		return snapshot, nil
	}

	// The schema guarantees that a trip which has ended has a vehicle, both times and both readings.
	vehicle, err := database.FindByID[model.Vehicle](db, organization.ID, *billedTrip.VehicleID)
	if err != nil {
		return model.InvoiceSnapshot{}, err
	}
	snapshot.Journey.StartAt, snapshot.Journey.EndAt = *billedTrip.StartedAt, *billedTrip.EndedAt
	snapshot.Journey.VehicleRegNo = vehicle.RegNo
	snapshot.Journey.DistanceKm = billedTrip.DistanceKm()
	snapshot.Items, err = trip.LoadItems(db, billedTrip.ID)
	return snapshot, err
}

func describeCustomer(customer model.Customer) model.InvoiceParty {
	party := model.InvoiceParty{Name: customer.Name, Address: customer.Address, Phone: customer.Phone, StateCode: customer.StateCode}
	if customer.TaxID != nil {
		party.TaxID = *customer.TaxID
	}
	if party.StateCode == "" && gst.IsGSTIN(party.TaxID) {
		party.StateCode = gst.GetStateCode(party.TaxID)
	}
	return party
}
