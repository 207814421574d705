// Package customer manages an organization's customer records.
package customer

import (
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// Customer is a customer as the API returns it.
type Customer struct {
	ID        uuid.UUID    `json:"id" format:"uuid"`
	Name      string       `json:"name"`
	Phone     string       `json:"phone"`
	Email     *string      `json:"email"`
	TaxID     *string      `json:"tax_id"`
	Address   string       `json:"address"`
	StateCode string       `json:"state_code" doc:"Two-digit GST state code, or empty."`
	Notes     string       `json:"notes"`
	Archived  bool         `json:"archived"`
	DueAmount *model.Money `json:"due_amount,omitempty" doc:"Owed on completed and cancelled trips. Absent in lists."`
	CreatedAt time.Time    `json:"created_at"`
	UpdatedAt time.Time    `json:"updated_at"`
}

func newCustomer(row model.Customer) Customer {
	return Customer{
		ID: row.ID, Name: row.Name, Phone: row.Phone, Email: row.Email, TaxID: row.TaxID,
		Address: row.Address, StateCode: row.StateCode, Notes: row.Notes, Archived: row.Archived,
		CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt,
	}
}

// OptionalFields holds the fields that may be left out of both requests. An empty string clears a field.
type OptionalFields struct {
	Email     model.Nullable[string] `json:"email,omitzero" maxLength:"254"`
	TaxID     model.Nullable[string] `json:"tax_id,omitzero" maxLength:"40"`
	Address   *string                `json:"address,omitempty" maxLength:"500"`
	StateCode *string                `json:"state_code,omitempty" maxLength:"2"`
	Notes     *string                `json:"notes,omitempty" maxLength:"2000"`
}

func (f OptionalFields) applyTo(row *model.Customer) {
	f.Email.ApplyTo(&row.Email)
	f.TaxID.ApplyTo(&row.TaxID)
	httpapi.ApplyIfSet(&row.Address, f.Address)
	httpapi.ApplyIfSet(&row.StateCode, f.StateCode)
	httpapi.ApplyIfSet(&row.Notes, f.Notes)
}

// CreateCustomerRequest adds a customer.
type CreateCustomerRequest struct {
	ClientID *uuid.UUID `json:"client_id,omitempty" format:"uuid"`
	Name     string     `json:"name" minLength:"1" maxLength:"120"`
	Phone    string     `json:"phone" minLength:"1" maxLength:"30"`
	OptionalFields
}

// UpdateCustomerRequest edits, archives or restores a customer.
type UpdateCustomerRequest struct {
	Name     *string `json:"name,omitempty" minLength:"1" maxLength:"120"`
	Phone    *string `json:"phone,omitempty" minLength:"1" maxLength:"30"`
	Archived *bool   `json:"archived,omitempty"`
	OptionalFields
}
