import type { SketchTarget } from '../src/features/sketch/draftsRepository';
import { loadSketch } from '../src/features/sketch/loadSketch';
import type { Point, Stroke } from '../src/features/sketch/sketchDoc';
import type { SketchModel } from '../src/features/sketch/SketchModel';
import { SketchSession } from '../src/features/sketch/SketchSession';
import { createAttachmentNotebook } from './attachments';

export const PEN = { tool: 'pen', colour: '#1f2937', width: 10 } as const;

/** A horizontal line from x = 100 to x = 900. */
export function buildStroke(y = 100): Stroke {
  return { ...PEN, points: [100, 900].map((x): Point => [x, y]) };
}

/** Draws the stroke that `buildStroke(y)` returns. */
export function drawStroke(model: SketchModel, y = 100) {
  model.beginStroke(PEN, [100, y]);
  model.continueGesture([900, y]);
  return model.endGesture();
}

export async function createSketchNotebook() {
  const notebook = await createAttachmentNotebook();
  const { database, services, storage, pageId, addSourceFile } = notebook;
  const buildTarget = (attachmentId: string | null): SketchTarget => ({ pageId, attachmentId });
  const loadTarget = (attachmentId: string | null = null) =>
    loadSketch(database, services, buildTarget(attachmentId));
  const saveSession = async (session: SketchSession) =>
    (await session.saveSketch(addSourceFile('capture.png').uri)).id;

  async function openSession(attachmentId: string | null = null) {
    const sketch = await loadTarget(attachmentId);
    if (sketch.status !== 'ready') throw new Error(`status must be ready, got ${sketch.status}`);
    return new SketchSession(
      { database, services, attachmentStorage: storage },
      buildTarget(attachmentId),
      sketch,
    );
  }

  /** Returns a session with one stroke and one photo. */
  async function startSketch() {
    const session = await openSession();
    drawStroke(session.model);
    await session.insertPhoto(addSourceFile('Board.jpg').uri);
    return session;
  }

  return {
    ...notebook,
    loadTarget,
    openSession,
    saveSession,
    startSketch,
    addSketch: async () => saveSession(await startSketch()),
    addPhoto: () =>
      storage.attachFile(addSourceFile('Board.jpg').uri, {
        pageId,
        kind: 'photo',
        name: 'Board.jpg',
        mime: 'image/jpeg',
      }),
  };
}
