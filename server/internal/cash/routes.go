// Package cash tracks the cash that each driver holds: balances, ledgers, and transfers with the office.
package cash

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// Service applies the rules of driver cash.
type Service struct {
	feature.Dependencies
}

type ledgerInput struct {
	MemberID uuid.UUID `path:"id" format:"uuid"`
	database.PageRequest
}

// RegisterRoutes adds this package's operations to router.
func RegisterRoutes(router *httpapi.Router, deps feature.Dependencies) {
	service := Service{deps}

	httpapi.Register(router, httpapi.Operation{
		ID: "getCashSummary", Method: http.MethodGet, Path: "/cash", Access: httpapi.Office,
		Summary: "Get the cash that each driver holds",
	}, func(ctx context.Context, actor model.Actor, _ *httpapi.NoInput) (*httpapi.Response[CashSummary], error) {
		return httpapi.Respond(service.GetSummary(ctx, actor))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "listCashMovements", Method: http.MethodGet, Path: "/cash/members/{id}/ledger", Access: httpapi.AnyMember,
		Summary: "List a member's cash movements, newest first; a Driver reads only their own",
	}, func(ctx context.Context, actor model.Actor, input *ledgerInput) (*httpapi.Response[database.Page[CashMovement]], error) {
		return httpapi.Respond(service.ListMovements(ctx, actor, input.MemberID, input.PageRequest))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "createCashTransfer", Method: http.MethodPost, Path: "/cash/transfers", Access: httpapi.Office,
		Summary: "Record a driver advance, a handover or an adjustment",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.BodyInput[CreateCashTransferRequest]) (*httpapi.CreateResponse[CashTransfer], error) {
		return httpapi.RespondCreated(service.CreateTransfer(ctx, actor, input.Body))
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "voidCashTransfer", Method: http.MethodPost, Path: "/cash/transfers/{id}/void", Access: httpapi.Office,
		Summary: "Void a cash transfer; idempotent",
	}, func(ctx context.Context, actor model.Actor, input *httpapi.IDBodyInput[VoidCashTransferRequest]) (*httpapi.Response[CashTransfer], error) {
		return httpapi.Respond(service.VoidTransfer(ctx, actor, input.ID, input.Body.Reason))
	})
}
