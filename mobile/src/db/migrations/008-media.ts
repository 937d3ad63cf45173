export const addMediaTransferState = `
-- The cause, while uploadState is 'failed'.
ALTER TABLE attachments ADD COLUMN uploadFailure TEXT;

CREATE INDEX attachmentsByUploadState ON attachments (uploadState);
CREATE INDEX attachmentsWithoutFile ON attachments (createdAt) WHERE localUri IS NULL;
`;
