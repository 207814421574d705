// Package media stores the photos of trip entries on disk, and serves them under the trip's permissions.
package media

import (
	"errors"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// Store keeps each photo at <Directory>/<organization id>/<key>. No part of a path comes from a request.
type Store struct {
	Directory string
}

// write stores content under key. After a crash, the file is either complete or absent.
func (s Store) write(orgID uuid.UUID, key string, content []byte) error {
	directory := s.getDirectory(orgID)
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, "upload-*")
	if err != nil {
		return err
	}
	_, writeErr := file.Write(content)
	err = errors.Join(writeErr, file.Sync(), file.Close())
	if err == nil {
		err = os.Rename(file.Name(), filepath.Join(directory, key))
	}
	if err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	// The phone deletes its copy on success, so the directory entries must be on disk too.
	return errors.Join(syncDirectory(directory), syncDirectory(s.Directory))
}

func (s Store) read(orgID uuid.UUID, key string) ([]byte, error) {
	return os.ReadFile(filepath.Join(s.getDirectory(orgID), key))
}

// DeleteOrganization deletes all of an organization's photos.
func (s Store) DeleteOrganization(orgID uuid.UUID) error {
	return os.RemoveAll(s.getDirectory(orgID))
}

func (s Store) getDirectory(orgID uuid.UUID) string {
	return filepath.Join(s.Directory, orgID.String())
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
