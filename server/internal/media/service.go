package media

import (
	"context"
	"errors"
	"io/fs"
	"log/slog"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

const (
	// MaxPhotoBytes is the size limit of one photo.
	MaxPhotoBytes = 1 << 20

	photoContentType = "image/jpeg"
	keySuffix        = ".jpg"
)

// Service holds the rules of photos.
type Service struct {
	feature.Dependencies
	Store Store
	Log   *slog.Logger
}

// Upload is a photo for the entry that has ClientID.
type Upload struct {
	TripID   uuid.UUID
	ClientID uuid.UUID
	Content  []byte
}

// Photo names a stored photo.
type Photo struct {
	PhotoKey string `json:"photo_key"`
}

// Attach stores an entry's photo. An entry that has one keeps it, and isCreated is false.
// A closed or reassigned trip still accepts the photo, because it was taken with the entry and only its upload is late.
func (s Service) Attach(ctx context.Context, actor model.Actor, upload Upload) (photo Photo, isCreated bool, err error) {
	if http.DetectContentType(upload.Content) != photoContentType {
		return Photo{}, false, apierror.NewFieldProblem("file", "must be a JPEG image")
	}
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		tripRow, err := trip.FindIncludingFormer(tx, actor, upload.TripID)
		if err != nil {
			return err
		}
		entry, err := lockEntry(tx, actor, upload)
		if err != nil {
			return err
		}
		// With a key derived from the entry, a retry after a failed commit overwrites its file and leaves no orphan.
		photo.PhotoKey = entry.ID.String() + keySuffix
		if isCreated = entry.PhotoKey == nil; !isCreated {
			return nil
		}

		if err := s.Store.write(actor.OrgID, photo.PhotoKey, upload.Content); err != nil {
			s.Log.ErrorContext(ctx, "write to MEDIA_DIRECTORY", "error", err)
			return apierror.Unavailable.New("photo storage is unavailable; retry later")
		}
		entry.PhotoKey = &photo.PhotoKey
		if err := tx.Model(&entry).Update("photo_key", entry.PhotoKey).Error; err != nil {
			return err
		}
		err = activity.Record(tx, actor, activity.Change{
			Entity: activity.EntityEntry, EntityID: entry.ID, Label: tripRow.Number, TripID: &tripRow.ID,
			Action: activity.ActionUpdate, After: photo,
		})
		if err != nil {
			return err
		}
		return trip.PublishEntry(tx, s.Dependencies, tripRow, entry)
	})
	return photo, isCreated, err
}

func lockEntry(tx *gorm.DB, actor model.Actor, upload Upload) (model.TripEntry, error) {
	var entry model.TripEntry
	err := database.ForUpdate(tx).Take(&entry, "org_id = ? AND trip_id = ? AND client_id = ?", actor.OrgID, upload.TripID, upload.ClientID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return entry, apierror.NotFound.New("trip %s has no entry with client_id %s", upload.TripID, upload.ClientID)
	}
	if err == nil && !actor.IsOffice() && entry.AuthorID != actor.MemberID {
		return entry, apierror.Forbidden.New("a Driver may add a photo only to their own entry")
	}
	return entry, err
}

// Read returns a photo of a trip that the actor may see.
func (s Service) Read(ctx context.Context, actor model.Actor, key string) ([]byte, error) {
	errNoPhoto := apierror.NotFound.New("no photo has this key")
	entryID, err := uuid.Parse(strings.TrimSuffix(key, keySuffix))
	if err != nil {
		return nil, errNoPhoto
	}
	db := s.DB.WithContext(ctx)
	entry, err := database.FindByID[model.TripEntry](db, actor.OrgID, entryID)
	if err != nil {
		return nil, err
	}
	if _, err := trip.Find(db, actor, entry.TripID); err != nil {
		return nil, err
	}
	if entry.PhotoKey == nil || *entry.PhotoKey != key {
		return nil, errNoPhoto
	}

	content, err := s.Store.read(actor.OrgID, *entry.PhotoKey)
	if errors.Is(err, fs.ErrNotExist) {
		s.Log.ErrorContext(ctx, "photo is missing from MEDIA_DIRECTORY", "error", err)
		return nil, errNoPhoto
	}
	return content, err
}
