package mail

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

const (
	kindInvitation = "invitation"

	// Anyone can create an organization, so invitations are limited to keep the server from relaying spam.
	maxDailyInvitationsPerAddress      = 5
	maxDailyInvitationsPerOrganization = 300
)

var roleDescriptions = map[model.Role]string{
	model.RoleOwner:  "an owner",
	model.RoleAdmin:  "an admin",
	model.RoleDriver: "a driver",
}

// QueueInvitation queues the e-mail that tells member, who has an address, how to join.
func QueueInvitation(tx *gorm.DB, deps feature.Dependencies, inviter model.Actor, member model.Member) error {
	var recent struct{ AddressCount, OrganizationCount int }
	err := tx.Model(&model.MailMessage{}).
		Select("count(*) FILTER (WHERE recipient = ?) AS address_count, count(*) AS organization_count", *member.Email).
		Where("org_id = ? AND kind = ? AND created_at > ?", member.OrgID, kindInvitation, deps.Now().Add(-24*time.Hour)).
		Scan(&recent).Error
	if err != nil {
		return err
	}
	if recent.AddressCount >= maxDailyInvitationsPerAddress || recent.OrganizationCount >= maxDailyInvitationsPerOrganization {
		return apierror.RateLimited.New("at most %d invitations a day go to one address, and %d from one organization",
			maxDailyInvitationsPerAddress, maxDailyInvitationsPerOrganization)
	}

	var organization model.Organization
	if err := tx.Take(&organization, "id = ?", member.OrgID).Error; err != nil {
		return err
	}
	return queueMessage(tx, deps, member.OrgID, kindInvitation, Message{
		Recipient: *member.Email,
		Subject:   fmt.Sprintf("Join %s on Tourmile", organization.Name),
		Body: fmt.Sprintf("%s has invited you to %s as %s.\n\nTo join, open the Tourmile app and sign in with this address: %s\n",
			inviter.Name, organization.Name, roleDescriptions[member.Role], *member.Email),
	})
}
