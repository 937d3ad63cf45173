package httpapi

import (
	"fmt"
	"mime"
	"regexp"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"daybinder/server/internal/api"
	"daybinder/server/internal/apierr"
	"daybinder/server/internal/media"
)

var singleRangePattern = regexp.MustCompile(`^bytes=(\d+-\d*|-\d+)$`)

// UploadMedia handles PUT /media/{attachmentId}.
func (s *Server) UploadMedia(c *fiber.Ctx, attachmentID string) error {
	session, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	body, err := openBody(c, media.MaxFileBytes)
	if err != nil {
		return err
	}
	remoteKey, err := s.services.Media.Upload(c.UserContext(), session.UserID, attachmentID, body)
	if err != nil {
		return err
	}
	return sendJSON(c, api.UploadResponse{RemoteKey: remoteKey})
}

// DownloadMedia handles GET /media/{remoteKey}.
func (s *Server) DownloadMedia(c *fiber.Ctx, remoteKey string, params api.DownloadMediaParams) error {
	session, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	attachment, err := s.services.Media.FindByRemoteKey(c.UserContext(), session.UserID, remoteKey)
	if err != nil {
		return err
	}

	size := int(attachment.SizeBytes)
	first, last := 0, size-1
	isPartial := params.Range != nil && singleRangePattern.MatchString(*params.Range)
	if isPartial {
		if first, last, err = fasthttp.ParseByteRange([]byte(*params.Range), size); err != nil || first > last {
			c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes */%d", size))
			return apierr.New(api.ErrorCodeRangeNotSatisfiable, "Range must overlap the file's %d bytes, got %.80q", size, *params.Range)
		}
	}
	length := last - first + 1
	reader, err := s.services.Media.OpenRange(c.UserContext(), attachment, int64(first), int64(length))
	if err != nil {
		return err
	}

	if isPartial {
		c.Status(fiber.StatusPartialContent)
		c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes %d-%d/%d", first, last, size))
	}
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	// The attachment's own MIME type is user input, and could make a browser run the file.
	c.Set(fiber.HeaderContentType, fiber.MIMEOctetStream)
	c.Set(fiber.HeaderContentDisposition,
		mime.FormatMediaType("attachment", map[string]string{"filename": fmt.Sprintf("%.255s", attachment.Name)}))
	return c.SendStream(reader, length) // fasthttp closes the reader.
}
