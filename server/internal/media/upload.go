package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"daybinder/server/internal/account"
	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
	"daybinder/server/internal/model"
)

// The limits of one transfer.
const (
	MaxFileBytes    = 100 << 20
	TransferTimeout = 2 * time.Hour
)

// s3PartBytes is the smallest part that S3 accepts. It bounds the memory of an upload.
const s3PartBytes = 5 << 20

// Upload stores body as the attachment's file and returns its remoteKey. If the attachment has a
// file already, that file stays.
func (s *Service) Upload(ctx context.Context, userID, attachmentID string, body io.Reader) (string, error) {
	ctx, stopLeaseRenewal := context.WithCancel(ctx)
	defer stopLeaseRenewal()
	db := s.db.WithContext(ctx)
	attachment, err := findAttachment(db, userID, "id", attachmentID)
	if err != nil {
		return "", err
	}
	if attachment.RemoteKey != nil {
		return *attachment.RemoteKey, s.repeatUpload(ctx, attachment, body)
	}
	if err := s.checkLimits(db, attachment); err != nil {
		_ = discardBody(body) // The refusal applies even if the body is truncated.
		return "", err
	}

	// Each attempt writes its own object. The lease is acquired first and released by the commit,
	// so not even a crash leaves an unreferenced object.
	candidateKey := uuid.NewString()
	cleanup := deletion{KeyPrefix: buildObjectKey(userID, candidateKey)}
	if err := s.acquireLease(ctx, cleanup.KeyPrefix); err != nil {
		return "", err
	}
	if err := s.writeObject(ctx, cleanup.KeyPrefix, body, attachment.SizeBytes); err != nil {
		return "", errors.Join(err, s.runDeletion(ctx, cleanup))
	}
	remoteKey, err := s.commitUpload(ctx, userID, attachmentID, candidateKey)
	// After any other error the commit may have succeeded, so only the lease's expiry is safe.
	if _, isRefused := errors.AsType[*apierr.Error](err); isRefused || remoteKey != candidateKey {
		err = errors.Join(err, s.runDeletion(ctx, cleanup))
	}
	return remoteKey, err
}

// repeatUpload stores body only if the attachment's object is missing, as it can be after a restore.
func (s *Service) repeatUpload(ctx context.Context, attachment *model.Attachment, body io.Reader) error {
	key := buildObjectKey(attachment.UserID, *attachment.RemoteKey)
	exists, err := s.bucket.Exists(ctx, key)
	if err != nil {
		return fmt.Errorf("check object %s: %w", key, err)
	}
	if exists {
		return discardBody(body)
	}
	// This prefix matches only fileblob's partial files, <key>.<time>.tmp, so the lease needs no release.
	if err := s.acquireLease(ctx, key+"."); err != nil {
		return err
	}
	return s.writeObject(ctx, key, body, attachment.SizeBytes)
}

// discardBody lets a phone receive the response, which it reads only after it has sent all of body.
func discardBody(body io.Reader) error {
	_, err := io.Copy(io.Discard, body)
	return err
}

func (s *Service) checkLimits(db *gorm.DB, attachment *model.Attachment) error {
	if attachment.SizeBytes > MaxFileBytes {
		return apierr.New(api.ErrorCodePayloadTooLarge, "sizeBytes must be at most %d, got %d", MaxFileBytes, attachment.SizeBytes)
	}
	var usedBytes int64
	err := db.Model(&model.Attachment{}).Where("user_id = ? AND remote_key IS NOT NULL", attachment.UserID).
		Select("coalesce(sum(size_bytes), 0)").Scan(&usedBytes).Error
	if err != nil {
		return fmt.Errorf("compute media usage: %w", err)
	}
	if usedBytes+attachment.SizeBytes > s.quotaBytes {
		return apierr.New(api.ErrorCodeQuotaExceeded, "sizeBytes %d exceeds the media quota: %d of %d bytes are used",
			attachment.SizeBytes, usedBytes, s.quotaBytes)
	}
	return nil
}

// writeObject creates the object only if body has exactly expectedBytes.
func (s *Service) writeObject(ctx context.Context, key string, body io.Reader, expectedBytes int64) error {
	ctx, abortWrite := context.WithCancel(ctx)
	defer abortWrite()
	var file *os.File // Stays nil unless the bucket is a directory.
	writer, err := s.bucket.NewWriter(ctx, key, &blob.WriterOptions{
		ContentType:    "application/octet-stream",
		BufferSize:     s3PartBytes,
		MaxConcurrency: 1,
		BeforeWrite: func(as func(any) bool) error {
			as(&file)
			return nil
		},
	})
	if err != nil {
		return fmt.Errorf("create object %s: %w", key, err)
	}

	byteCount, err := io.Copy(writer, io.LimitReader(body, expectedBytes+1))
	if err == nil && file != nil {
		// fileblob does not flush, so a power failure could truncate an acknowledged file.
		err = file.Sync()
	}
	switch {
	case err != nil:
		err = fmt.Errorf("write object %s: %w", key, err)
	case byteCount > expectedBytes:
		err = apierr.New(api.ErrorCodeSizeMismatch, "body must have sizeBytes = %d bytes, got more", expectedBytes)
	case byteCount < expectedBytes:
		err = apierr.New(api.ErrorCodeSizeMismatch, "body must have sizeBytes = %d bytes, got %d", expectedBytes, byteCount)
	default:
		return writer.Close()
	}
	abortWrite()
	_ = writer.Close() // Discards the partial object and reports the cancellation.
	return err
}

// commitUpload sets the attachment's remoteKey to candidateKey, unless a concurrent upload has set
// it. It returns the key that the attachment has afterwards.
func (s *Service) commitUpload(ctx context.Context, userID, attachmentID, candidateKey string) (string, error) {
	remoteKey := candidateKey
	err := s.accounts.Write(ctx, userID, func(tx *gorm.DB, user *account.User) error {
		attachment, err := findAttachment(tx, userID, "id", attachmentID)
		if err != nil {
			return err
		}
		if attachment.RemoteKey != nil {
			remoteKey = *attachment.RemoteKey
			return nil
		}
		if err := s.checkLimits(tx, attachment); err != nil {
			return err
		}
		if err := releaseLease(tx, buildObjectKey(userID, candidateKey)); err != nil {
			return err
		}
		return tx.Model(attachment).Updates(map[string]any{"remote_key": candidateKey, "sequence": user.AllocateSequence()}).Error
	})
	return remoteKey, err
}
