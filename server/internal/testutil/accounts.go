package testutil

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/auth"
	"tourmile/server/internal/model"
)

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client { return s.NewClient("") }

// NewClient returns a client that sends token.
func (s *Server) NewClient(token string) *Client { return &Client{Server: s, Token: token} }

// CreateUser returns the client of a signed-in user who belongs to no organization.
func (s *Server) CreateUser() *Client {
	s.T.Helper()
	return s.signIn(s.insertUser(), model.Member{}, model.Organization{})
}

// CreateOwner creates an organization that uses INR and Asia/Kolkata, and returns its signed-in Owner.
func (s *Server) CreateOwner(customize ...func(*model.Organization)) *Client {
	s.T.Helper()
	organization := model.Organization{ID: uuid.New(), Name: "Aravalli Tours", Currency: "INR", Timezone: "Asia/Kolkata"}
	for _, apply := range customize {
		apply(&organization)
	}
	require.NoError(s.T, s.DB.Create(&organization).Error)
	return s.createMember(organization, model.RoleOwner, nil)
}

// AddMember adds an active member to c's organization and returns that member's signed-in client.
func (c *Client) AddMember(role model.Role, customize ...func(*model.Member)) *Client {
	c.Server.T.Helper()
	return c.Server.createMember(c.Organization, role, customize)
}

// GetActor returns the actor that c's token resolves to, for calling a service directly.
func (c *Client) GetActor() model.Actor {
	c.Server.T.Helper()
	actor, err := c.Server.Sessions.AuthenticateUser(c.Server.T.Context(), c.Token)
	require.NoError(c.Server.T, err)
	return actor
}

func (s *Server) insertUser() model.User {
	s.T.Helper()
	user := model.User{ID: uuid.New(), Email: uuid.NewString() + "@example.com"}
	require.NoError(s.T, s.DB.Create(&user).Error)
	return user
}

func (s *Server) createMember(organization model.Organization, role model.Role, customize []func(*model.Member)) *Client {
	s.T.Helper()
	user := s.insertUser()
	member := model.Member{
		ID: uuid.New(), OrgID: organization.ID, UserID: &user.ID, Email: &user.Email,
		Name: "Test " + string(role), Phone: "+91 98765 43210",
		Role: role, Status: model.MemberActive, LocationSharing: true,
	}
	for _, apply := range customize {
		apply(&member)
	}
	require.NoError(s.T, s.DB.Create(&member).Error)
	return s.signIn(user, member, organization)
}

func (s *Server) signIn(user model.User, member model.Member, organization model.Organization) *Client {
	s.T.Helper()
	sessionID, err := s.Sessions.Create(s.DB, user.ID)
	require.NoError(s.T, err)
	token, err := s.Sessions.IssueToken(s.DB, sessionID, member.ID)
	require.NoError(s.T, err)
	return &Client{Server: s, Token: token, User: user, Member: member, Organization: organization}
}

// SignIn goes through the sign-in routes and the inbox, and returns the session.
func (s *Server) SignIn(email string) auth.Session {
	s.T.Helper()
	client := s.NewAnonymousClient()
	client.Post("/auth/request-code", Object{"email": email}).RequireStatus(http.StatusNoContent)
	return Decode[auth.Session](client.Post("/auth/verify", Object{"email": email, "code": s.Inbox.GetLastCode()}), http.StatusOK)
}
