package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// CashTransferType is the kind of a cash transfer.
type CashTransferType string

// The values of CashTransferType.
const (
	TransferDriverAdvance CashTransferType = "driver_advance"
	TransferHandover      CashTransferType = "handover"
	TransferAdjustment    CashTransferType = "adjustment"
)

// Schema implements huma.SchemaProvider.
func (CashTransferType) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(TransferDriverAdvance, TransferHandover, TransferAdjustment)
}

// CashTransfer is cash that moved between the office and a driver. It is neither revenue nor expense.
type CashTransfer struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	ClientID     uuid.UUID
	CashMemberID uuid.UUID
	AuthorID     uuid.UUID
	Type         CashTransferType
	// Amount is positive, except that an adjustment is signed.
	Amount     Money
	Note       string
	CreatedAt  time.Time
	Voided     bool
	VoidReason *string
}
