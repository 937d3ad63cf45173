// Run-time checks of the responses. Each is typed as its generated type, so a change to the
// OpenAPI file that is missing here fails the type check.
import * as z from 'zod/mini';
import type {
  CursorEvent,
  ErrorResponse,
  PullResponse,
  PushResponse,
  UploadResponse,
  VerifyResponse,
} from './generated/schema';

const text = z.string();
const nullableText = z.nullable(text);
const baseFields = { id: text, updatedAt: text };
const trashableFields = { ...baseFields, deletedAt: nullableText };

const tabRow = z.object({
  ...trashableFields,
  userId: text,
  name: text,
  colour: text,
  sortOrder: z.int(),
});

const pageRow = z.object({
  ...trashableFields,
  tabId: text,
  date: z.iso.date(),
  title: text,
  sortOrder: z.int(),
  bodyJson: text,
  plainText: text,
  version: z.int(),
  conflictOfPageId: nullableText,
});

const taskRow = z.object({
  ...trashableFields,
  tabId: text,
  pageId: nullableText,
  title: text,
  notes: text,
  dueAt: nullableText,
  allDay: z.boolean(),
  priority: z.enum(['high', 'medium', 'low', 'none']),
  sortOrder: z.int(),
  status: z.enum(['open', 'done']),
  completedAt: nullableText,
  recurRule: z.enum(['none', 'daily', 'weekly', 'monthly', 'yearly']),
  recurInterval: z.int(),
  seriesId: nullableText,
});

const attachmentRow = z.object({
  ...trashableFields,
  pageId: text,
  ownerAttachmentId: nullableText,
  kind: z.enum(['photo', 'sketch', 'file', 'audio']),
  name: text,
  mime: text,
  sizeBytes: z.int(),
  durationSec: z.nullable(z.int()),
  createdAt: text,
  remoteKey: nullableText,
});

const sketchDocRow = z.object({
  ...baseFields,
  strokesJson: text,
  imagesJson: text,
  labelsJson: text,
});

const change = z.union([
  z.discriminatedUnion('entity', [
    z.object({ entity: z.literal('tab'), id: text, row: tabRow }),
    z.object({ entity: z.literal('page'), id: text, row: pageRow }),
    z.object({ entity: z.literal('task'), id: text, row: taskRow }),
    z.object({ entity: z.literal('attachment'), id: text, row: attachmentRow }),
    z.object({ entity: z.literal('sketchDoc'), id: text, row: sketchDocRow }),
  ]),
  z.object({
    entity: z.enum(['tab', 'page', 'task', 'attachment', 'sketchDoc']),
    id: text,
    row: z.null(),
  }),
]);

export const pullResponseSchema: z.ZodMiniType<PullResponse> = z.object({
  changes: z.array(change),
  cursor: text,
  hasMore: z.boolean(),
});

export const pushResponseSchema: z.ZodMiniType<PushResponse> = z.object({
  results: z.array(
    z.object({
      mutationId: text,
      status: z.enum(['accepted', 'duplicate', 'rejected']),
      error: z.exactOptional(
        z.object({ code: z.enum(['invalid', 'unknown_row', 'unknown_parent']), message: text }),
      ),
    }),
  ),
});

export const verifyResponseSchema: z.ZodMiniType<VerifyResponse> = z.object({
  token: text,
  user: z.object({ id: text, email: text, createdAt: text }),
});

export const uploadResponseSchema: z.ZodMiniType<UploadResponse> = z.object({ remoteKey: text });

export const cursorEventSchema: z.ZodMiniType<CursorEvent> = z.object({ cursor: text });

export const emptyResponseSchema = z.literal('');

export const errorResponseSchema: z.ZodMiniType<ErrorResponse> = z.object({
  error: z.object({
    code: z.enum([
      'bad_request',
      'unauthorized',
      'code_invalid',
      'not_found',
      'cursor_invalid',
      'size_mismatch',
      'payload_too_large',
      'quota_exceeded',
      'range_not_satisfiable',
      'rate_limited',
      'internal',
      'unavailable',
    ]),
    message: text,
  }),
});
