import fc from 'fast-check';
import {
  buildDamagedJsonArbitrary,
  buildMutatedJsonArbitrary,
  FORMATTED_BODY,
  getFuzzParameters,
} from '../../../test/fuzz';
import { createNotebook } from '../../../test/notebook';
import { getPageContent, savePageContent } from '../pages/pagesRepository';
import { listHeadings, parseBlocks, serializeBody, UnreadableBodyError } from './body';
import { EditorBridge } from './EditorBridge';
import { EditorSession } from './EditorSession';
import type { DocumentContent, EditorEvent } from './protocol';

const CONTENT = { title: 'Plan', ...FORMATTED_BODY };
const DAMAGED_CONTENT = { ...CONTENT, bodyJson: '{}' };

const EVENTS: EditorEvent[] = [
  { type: 'ready' },
  { type: 'loaded', isReadOnly: false },
  { type: 'titleChanged', title: 'Flight' },
  {
    type: 'bodyChanged',
    splice: { index: 1, deleteCount: 1, blocks: parseBlocks(CONTENT.bodyJson) },
  },
  { type: 'selectionChanged', selection: { anchor: 1, head: 2 } },
  {
    type: 'commandStateChanged',
    commandState: { activeCommands: ['bold'], canUndo: true, canRedo: false },
  },
  { type: 'focusChanged', isFocused: true },
  { type: 'pageRequested', pageId: 'page-2' },
  { type: 'notice', notice: 'bodyTooLarge' },
];
const REPLACEMENT: EditorEvent = { type: 'contentReplaced', content: CONTENT, needsRestart: false };

function buildMessagesArbitrary(events: EditorEvent[]) {
  const mutatedEvent = fc
    .oneof(...events.map((event) => buildMutatedJsonArbitrary(JSON.stringify(event))))
    .map((json): unknown => JSON.parse(json));
  return fc.array(fc.oneof(fc.constantFrom(...events), mutatedEvent), { size: 'medium' });
}

async function createMessageTarget(content: DocumentContent) {
  const { database, addPage } = await createNotebook();
  const pageId = await addPage();
  return async function sendMessages(messages: unknown[]) {
    await savePageContent(database, pageId, content);
    const bridge = new EditorBridge(new EditorSession(database, pageId, content));
    messages.forEach(bridge.handleMessage);
    const isSaved = await bridge.session.save();
    return { isSaved, ...(await getPageContent(database, pageId)) };
  };
}

test('a damaged body is either refused, or can be outlined and saved', () => {
  fc.assert(
    fc.property(buildDamagedJsonArbitrary(CONTENT.bodyJson), (bodyJson) => {
      try {
        const blocks = parseBlocks(bodyJson);
        const { plainText } = serializeBody(blocks);
        return listHeadings(blocks).every(({ text }) => plainText.includes(text));
      } catch (error) {
        return error instanceof UnreadableBodyError;
      }
    }),
    getFuzzParameters(2000),
  );
});

test('the page saves after any messages', async () => {
  const sendMessages = await createMessageTarget(CONTENT);
  await fc.assert(
    fc.asyncProperty(buildMessagesArbitrary([...EVENTS, REPLACEMENT]), async (messages) => {
      expect((await sendMessages(messages)).isSaved).toBe(true);
    }),
    getFuzzParameters(200),
  );
});

test('no message overwrites a body that the editor cannot read', async () => {
  const sendMessages = await createMessageTarget(DAMAGED_CONTENT);
  await fc.assert(
    fc.asyncProperty(buildMessagesArbitrary(EVENTS), async (messages) => {
      expect((await sendMessages(messages)).plainText).toBe(DAMAGED_CONTENT.plainText);
    }),
    getFuzzParameters(100),
  );
});
