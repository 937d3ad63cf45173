// Package media streams attachment files to and from a blob store.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"time"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3 scheme.
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"daybinder/server/internal/account"
	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
	"daybinder/server/internal/model"
)

// Service stores each file as the object <userID>/<remoteKey>.
type Service struct {
	db         *gorm.DB
	accounts   *account.Writer
	bucket     *blob.Bucket
	quotaBytes int64
	now        func() time.Time
}

// NewService returns a Service that allows each account quotaBytes of files.
func NewService(db *gorm.DB, accounts *account.Writer, bucket *blob.Bucket, quotaBytes int64, now func() time.Time) *Service {
	return &Service{db: db, accounts: accounts, bucket: bucket, quotaBytes: quotaBytes, now: now}
}

// OpenBucket opens a file:// or s3:// URL and checks that the bucket is accessible.
func OpenBucket(ctx context.Context, bucketURL string) (*blob.Bucket, error) {
	location, err := url.Parse(bucketURL)
	if err != nil {
		return nil, err
	}
	if location.Scheme == fileblob.Scheme {
		// no_tmp_dir keeps a partial file beside its target, because a rename cannot cross file
		// systems. The mode is 0700 in decimal.
		location.RawQuery = "create_dir=true&dir_file_mode=448&no_tmp_dir=true&metadata=skip"
	}
	bucket, err := blob.OpenBucket(ctx, location.String())
	if err != nil {
		return nil, err
	}
	if isAccessible, err := bucket.IsAccessible(ctx); !isAccessible {
		return nil, errors.Join(errors.New("the bucket is missing or inaccessible"), err, bucket.Close())
	}
	return bucket, nil
}

// FindByRemoteKey returns the user's attachment that has the uploaded file.
func (s *Service) FindByRemoteKey(ctx context.Context, userID, remoteKey string) (*model.Attachment, error) {
	return findAttachment(s.db.WithContext(ctx), userID, "remote_key", remoteKey)
}

// OpenRange returns a reader of length bytes of an uploaded attachment, starting at offset.
func (s *Service) OpenRange(ctx context.Context, attachment *model.Attachment, offset, length int64) (io.ReadCloser, error) {
	reader, err := s.bucket.NewRangeReader(ctx, buildObjectKey(attachment.UserID, *attachment.RemoteKey), offset, length, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apierr.New(api.ErrorCodeNotFound, "the media store has no file for attachment %s", attachment.ID)
	}
	if err != nil {
		return nil, fmt.Errorf("open the file of attachment %s: %w", attachment.ID, err)
	}
	return reader, nil
}

func findAttachment(db *gorm.DB, userID, uuidColumn, value string) (*model.Attachment, error) {
	errNotFound := apierr.New(api.ErrorCodeNotFound, "key must name an attachment of the account, got %.80q", value)
	if !api.IsUUID(value) {
		return nil, errNotFound
	}
	var attachment model.Attachment
	err := db.Take(&attachment, map[string]any{"user_id": userID, uuidColumn: value}).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, errNotFound
	}
	return &attachment, err
}

func buildAccountPrefix(userID string) string { return userID + "/" }

func buildObjectKey(userID, remoteKey string) string { return buildAccountPrefix(userID) + remoteKey }
