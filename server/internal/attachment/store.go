// Package attachment stores uploaded files on the server's disk. It checks no permission: the module that owns a file
// links its ID to a record, and serves it through a route that checks access to that record.
package attachment

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/replay"
	"selasar.id/server/internal/store"
)

// Store reads and writes the files of one directory, which all server processes share.
type Store struct {
	directory string
	now       func() time.Time
}

// File is an open attachment. The generated response types close Content.
type File struct {
	api.Attachment
	Content io.ReadCloser
}

// NewStore returns a Store, and creates directory if it is missing.
func NewStore(directory string, now func() time.Time) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create attachment directory: %w", err)
	}
	return &Store{directory: directory, now: now}, nil
}

// Save stores upload in actor.FacilityID, once per upload.ID. queries must belong to the transaction that links the
// attachment to its record. The file is on disk before that commits, so a rollback leaves only an unreferenced file.
func (s *Store) Save(ctx context.Context, queries *store.Queries, actor access.Actor, upload Upload) (api.Attachment, error) {
	err := replay.RunOnce(ctx, queries, actor, upload.ID, sha256.Sum256(upload.content), func() error {
		storageName := rand.Text()
		if err := writeFile(s.buildPath(storageName), upload.content); err != nil {
			return fmt.Errorf("write attachment %s: %w", upload.ID, err)
		}
		return queries.InsertAttachment(ctx, store.InsertAttachmentParams{
			FacilityID: actor.FacilityID, ID: upload.ID, StorageName: storageName, FileName: upload.fileName,
			ContentType: upload.contentType, ByteCount: len(upload.content), Width: upload.width, Height: upload.height,
			UploadedBy: actor.UserID, UploadedAt: s.now(),
		})
	})
	if err != nil {
		return api.Attachment{}, err
	}
	row, err := queries.GetAttachment(ctx, store.GetAttachmentParams{FacilityID: actor.FacilityID, ID: upload.ID})
	return Convert(row), err
}

// Open opens an attachment of facilityID for reading.
func (s *Store) Open(ctx context.Context, queries *store.Queries, facilityID, attachmentID uuid.UUID) (File, error) {
	row, err := queries.GetAttachment(ctx, store.GetAttachmentParams{FacilityID: facilityID, ID: attachmentID})
	if err != nil {
		return File{}, fmt.Errorf("get attachment %s: %w", attachmentID, err)
	}
	content, err := os.Open(s.buildPath(row.StorageName))
	if err != nil {
		return File{}, fmt.Errorf("open attachment %s: %w", attachmentID, err)
	}
	return File{Attachment: Convert(row), Content: content}, nil
}

// RemoveFile removes the file of an attachment whose row has been deleted.
func (s *Store) RemoveFile(storageName string) error {
	return os.Remove(s.buildPath(storageName))
}

// GetByIDs returns the attachments of facilityID among attachmentIDs.
func GetByIDs(ctx context.Context, queries *store.Queries, facilityID uuid.UUID, attachmentIDs []uuid.UUID) (map[uuid.UUID]api.Attachment, error) {
	rows, err := queries.ListAttachments(ctx, store.ListAttachmentsParams{FacilityID: facilityID, Ids: attachmentIDs})
	if err != nil {
		return nil, fmt.Errorf("list attachments: %w", err)
	}
	attachments := make(map[uuid.UUID]api.Attachment, len(rows))
	for _, row := range rows {
		attachments[row.ID] = Convert(row)
	}
	return attachments, nil
}

// Convert returns the fields of row that a client may see.
func Convert(row store.Attachment) api.Attachment {
	return api.Attachment{
		ID: row.ID, FileName: row.FileName, ContentType: row.ContentType, ByteCount: row.ByteCount, Width: row.Width, Height: row.Height,
	}
}

// buildPath spreads the files over 1,024 subdirectories.
func (s *Store) buildPath(storageName string) string {
	return filepath.Join(s.directory, storageName[:2], storageName)
}

func writeFile(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
