// Drafts stay on the device: they are neither synced nor backed up.
export const createSketchDraftsTable = `
CREATE TABLE sketchDrafts (
  id TEXT PRIMARY KEY,
  pageId TEXT NOT NULL,
  attachmentId TEXT,
  photoPathsJson TEXT NOT NULL CHECK (json_type(photoPathsJson) = 'object'),
  imagesJson TEXT NOT NULL,
  labelsJson TEXT NOT NULL,
  strokesJson TEXT NOT NULL
) STRICT;

CREATE TRIGGER deleteSketchDraftsOfPage AFTER DELETE ON pages BEGIN
  DELETE FROM sketchDrafts WHERE pageId = old.id;
END;
`;
