package trip

import (
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/model"
)

// Entry is a timeline entry as the API returns it.
type Entry struct {
	ID         uuid.UUID       `json:"id" format:"uuid"`
	TripID     uuid.UUID       `json:"trip_id" format:"uuid"`
	ClientID   uuid.UUID       `json:"client_id" format:"uuid"`
	AuthorID   uuid.UUID       `json:"author_id" format:"uuid"`
	AuthorName string          `json:"author_name"`
	Type       model.EntryType `json:"type"`

	Status           *model.TripStatus      `json:"status" nullable:"true" doc:"The new status, on a status entry."`
	Amount           *model.Money           `json:"amount" nullable:"true" doc:"Also a price_change's new amount, a cancellation's fee and a closure's write-off."`
	PreviousAmount   *model.Money           `json:"previous_amount" nullable:"true" doc:"Set on a price_change."`
	Category         *model.ExpenseCategory `json:"category" nullable:"true"`
	Method           *model.PaymentMethod   `json:"method" nullable:"true"`
	CashMemberID     *uuid.UUID             `json:"cash_member_id" format:"uuid" nullable:"true" doc:"The driver whose cash moved; null for the office."`
	Odometer         *int                   `json:"odometer"`
	PreviousOdometer *int                   `json:"previous_odometer" doc:"Set on an odometer_correction."`
	Reading          *model.OdometerReading `json:"reading" nullable:"true" doc:"Set on an odometer_correction."`
	Place            *string                `json:"place"`
	Text             *string                `json:"text"`
	PhotoKey         *string                `json:"photo_key"`
	Lat              *float64               `json:"lat"`
	Lng              *float64               `json:"lng"`

	CreatedAt  time.Time  `json:"created_at" doc:"When the device captured the entry."`
	ReceivedAt time.Time  `json:"received_at" doc:"When the server stored the entry."`
	Voided     bool       `json:"voided"`
	VoidReason *string    `json:"void_reason"`
	VoidedAt   *time.Time `json:"voided_at"`
}

func newEntryResponse(row model.TripEntry, authorName string) Entry {
	return Entry{
		ID: row.ID, TripID: row.TripID, ClientID: row.ClientID, AuthorID: row.AuthorID, AuthorName: authorName,
		Type: row.Type, Status: row.Status, Amount: row.Amount, PreviousAmount: row.PreviousAmount,
		Category: row.Category, Method: row.Method, CashMemberID: row.CashMemberID,
		Odometer: row.Odometer, PreviousOdometer: row.PreviousOdometer, Reading: row.Reading,
		Place: row.Place, Text: row.Text, PhotoKey: row.PhotoKey, Lat: row.Lat, Lng: row.Lng,
		CreatedAt: row.CreatedAt, ReceivedAt: row.ReceivedAt,
		Voided: row.Voided, VoidReason: row.VoidReason, VoidedAt: row.VoidedAt,
	}
}
