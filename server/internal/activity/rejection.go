package activity

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// FindRejection returns the content that was logged for actor's rejected action on a trip, or nil if there is none.
// Content is the type that the change had as its After.
func FindRejection[Content any](db *gorm.DB, actor model.Actor, tripID, clientID uuid.UUID) (*Content, error) {
	row, err := database.FindOptional[struct{ Content string }](db.Table("activity_logs").
		Select("(SELECT jsonb_object_agg(key, value -> 'after') FROM jsonb_each(diff)) AS content").
		Where("org_id = ? AND client_id = ? AND trip_id = ? AND actor_id = ?", actor.OrgID, clientID, tripID, actor.MemberID))
	if row == nil {
		return nil, err
	}
	var content Content
	return &content, json.Unmarshal([]byte(row.Content), &content)
}
