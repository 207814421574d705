package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

const (
	authenticationTimeout = 5 * time.Second
	eventSessionReady     = "session:ready"
)

// credentials are what a socket was admitted with.
type credentials struct {
	token string
	actor model.Actor
}

func (h *Hub) checkHandshake(client *socket.Socket, next func(*socket.ExtendedError)) {
	token, hasToken := client.Handshake().Auth["token"].(string)
	if !hasToken {
		token = httpapi.GetBearerToken(client.Request().Request().Header.Get("Authorization"))
	}
	actor, err := h.authenticateToken(context.Background(), token)
	if problem, isProblem := errors.AsType[*apierror.Problem](err); isProblem {
		next(socket.NewExtendedError(string(problem.Code), nil))
		return
	}
	if err != nil {
		h.log.Error("authenticate socket", "error", err)
		next(socket.NewExtendedError("unavailable", nil))
		return
	}
	client.SetData(credentials{token: token, actor: actor})
	next(nil)
}

// joinRooms picks the rooms on the server. A client cannot ask for one.
func (h *Hub) joinRooms(client *socket.Socket) {
	actor := client.Data().(credentials).actor
	client.Join(getIdentityRoom(actor.SessionID), getIdentityRoom(actor.MemberID), getIdentityRoom(actor.UserID))
	// A revocation between the handshake and that join found no socket to close.
	if isValid, _ := h.checkSession(context.Background(), client); !isValid {
		client.Disconnect(true)
		return
	}

	if actor.IsOffice() {
		client.Join(getOfficeRoom(actor.OrgID))
	} else {
		client.Join(getDriverRoom(actor.MemberID))
	}
	if err := client.Emit(eventSessionReady); err != nil {
		h.log.Error("emit event", "event", eventSessionReady, "error", err)
	}
}

// RecheckSessions closes this process's sockets whose session has ended or whose role has changed.
// It catches expired tokens, and revocations on another process while Redis was down.
func (h *Hub) RecheckSessions(ctx context.Context) error {
	for _, client := range h.server.Sockets().Sockets().Values() {
		isValid, err := h.checkSession(ctx, client)
		if err != nil {
			return err
		}
		if !isValid {
			client.Disconnect(true)
		}
	}
	return nil
}

// checkSession returns an error only if the check itself failed.
func (h *Hub) checkSession(ctx context.Context, client *socket.Socket) (isValid bool, err error) {
	admitted := client.Data().(credentials)
	actor, err := h.authenticateToken(ctx, admitted.token)
	if _, isProblem := errors.AsType[*apierror.Problem](err); isProblem {
		return false, nil
	}
	return err == nil && actor.Role == admitted.actor.Role, err
}

func (h *Hub) authenticateToken(ctx context.Context, token string) (model.Actor, error) {
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	return h.authenticate(ctx, token)
}
