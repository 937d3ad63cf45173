import * as z from 'zod/mini';
import { isNodeList, type BodyNode } from './body';
import { EDITOR_COMMANDS } from './commands';
import { EDITOR_NOTICES, type EditorEvent } from './protocol';

const indexSchema = z.int().check(z.nonnegative());

const eventSchema: z.ZodMiniType<EditorEvent> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('loaded'), isReadOnly: z.boolean() }),
  z.object({
    type: z.literal('contentReplaced'),
    content: z.object({ title: z.string(), bodyJson: z.string(), plainText: z.string() }),
    needsRestart: z.boolean(),
  }),
  z.object({ type: z.literal('titleChanged'), title: z.string() }),
  z.object({
    type: z.literal('bodyChanged'),
    splice: z.object({
      index: indexSchema,
      deleteCount: indexSchema,
      blocks: z.custom<BodyNode[]>((blocks) => isNodeList(blocks)),
    }),
  }),
  z.object({
    type: z.literal('selectionChanged'),
    selection: z.object({ anchor: indexSchema, head: indexSchema }),
  }),
  z.object({
    type: z.literal('commandStateChanged'),
    commandState: z.object({
      activeCommands: z.array(z.enum(EDITOR_COMMANDS)),
      canUndo: z.boolean(),
      canRedo: z.boolean(),
    }),
  }),
  z.object({ type: z.literal('focusChanged'), isFocused: z.boolean() }),
  z.object({ type: z.literal('pageRequested'), pageId: z.string() }),
  z.object({ type: z.literal('notice'), notice: z.enum(EDITOR_NOTICES) }),
]);

/** Returns null for a message that is not an EditorEvent. */
export function parseEditorEvent(message: unknown): EditorEvent | null {
  return eventSchema.safeParse(message).data ?? null;
}
