// A page's `create` entry has a null body while the row still holds that body, so that a first
// upload does not store the notebook twice. These triggers copy the body before the row loses it.
const COPY_BODY_TO_OUTBOX = `
  UPDATE outbox
  SET payloadJson = json_set(payloadJson, '$.bodyJson', old.bodyJson, '$.plainText', old.plainText)
  WHERE id = old.id AND op = 'create' AND json_type(payloadJson, '$.bodyJson') = 'null';`;

export const createOutboxBodyTriggers = `
CREATE TRIGGER copyUpdatedBodyToOutbox BEFORE UPDATE OF bodyJson, plainText ON pages
  BEGIN ${COPY_BODY_TO_OUTBOX} END;
CREATE TRIGGER copyDeletedBodyToOutbox BEFORE DELETE ON pages BEGIN ${COPY_BODY_TO_OUTBOX} END;
`;
