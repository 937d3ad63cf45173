import { expect, type Locator, type Page } from '@playwright/test';
import type { Frame } from '../../mobile/src/features/sketch/frames';
import { DOCUMENT_SIZE, type Point } from '../../mobile/src/features/sketch/sketchDoc';
import type { AppDriver } from './AppDriver';
import { searchFor } from './search';
import type { TestFile } from './testFiles';

const PINCH_STEP_COUNT = 10;

/** The steps on the sketch canvas. Points and frames are in document space. */
export class SketchDriver {
  readonly canvas: Locator;
  readonly strokes: Locator;
  private readonly page: Page;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
    this.canvas = app.page.getByRole('group', { name: 'Sketch canvas' });
    // The icon on a blank canvas has paths too.
    const viewBox = `0 0 ${DOCUMENT_SIZE.width} ${DOCUMENT_SIZE.height}`;
    this.strokes = this.canvas.locator(`svg[viewBox="${viewBox}"] path`);
  }

  /** Starts a blank sketch on the open page. */
  async startSketch() {
    await this.app.press('Add attachment');
    await this.app.pressInSheet('Draw a sketch');
    await this.canvas.waitFor();
  }

  /** Opens the viewer on a sketch of the sample notebook. */
  async launchSampleSketch(name: string, sample: 'sketches' | 'fullSketch' = 'sketches') {
    await this.app.launch({ sample });
    await searchFor(this.app, name);
    await this.app.press(new RegExp(`${name}\\.png`));
  }

  async dragThrough(points: Point[], steps = 4) {
    const { x, y, width } = await getBox(this.canvas);
    const scale = width / DOCUMENT_SIZE.width;
    for (const [index, point] of points.entries()) {
      await this.page.mouse.move(x + point[0] * scale, y + point[1] * scale, {
        steps: index === 0 ? 1 : steps,
      });
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  dragBetween(start: Point, end: Point) {
    return this.dragThrough([start, end]);
  }

  drawLine(y = 200) {
    return this.dragBetween([100, y], [900, y]);
  }

  /** Puts two fingers on an item, and multiplies their distance by `factor`. */
  async pinchItem(name: string, factor: number) {
    const { x, y, width, height } = await getBox(this.app.getButton(name));
    const devTools = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= PINCH_STEP_COUNT; step += 1) {
      const offset = (width / 3) * (1 + ((factor - 1) * step) / PINCH_STEP_COUNT);
      await devTools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-offset, offset].map((offsetX, id) => ({
          id,
          x: x + width / 2 + offsetX,
          y: y + height / 2,
        })),
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** A draft write is visible only as the end of its warning, so this fails one and retries it. */
  async waitForDraftWrite() {
    await this.app.setControls({ isDiskFull: true });
    await this.app.press('Undo');
    await this.app.press('Redo');
    await this.app.setLifecycleState('background');
    await this.app.setLifecycleState('active');
    await this.app.getButton('Retry').waitFor();
    await this.app.setControls({ isDiskFull: false });
    await this.app.press('Retry');
    await expect(this.app.getButton('Retry')).toBeHidden();
  }

  async insertPhoto(file: TestFile | TestFile[]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.app.press('Insert photo');
    await this.app.pressInSheet('Choose photos');
    await (await fileChooser).setFiles(file);
  }

  async addLabel(text: string) {
    await this.app.press('Add label');
    await this.submitLabel(text);
  }

  async submitLabel(text: string) {
    await this.page.getByLabel('Label text').fill(text);
    await this.app.pressInSheet('Done');
  }

  async saveSketch() {
    await this.app.press('Save');
    await expect(this.canvas).toBeHidden();
  }

  /** Returns an item's frame, rounded to 10 units. */
  async getItemFrame(name: string): Promise<Frame> {
    const canvas = await getBox(this.canvas);
    const item = await getBox(this.app.getButton(name));
    const convertLength = (length: number) =>
      Math.round((length / canvas.width) * (DOCUMENT_SIZE.width / 10)) * 10;
    return {
      x: convertLength(item.x - canvas.x),
      y: convertLength(item.y - canvas.y),
      width: convertLength(item.width),
      height: convertLength(item.height),
    };
  }

  /** Returns the fraction of `frame` that has `colour` in a saved image. */
  measureCoverage(png: Buffer, frame: Frame, colour: string) {
    const expectedChannels = [...Buffer.from(colour.slice(1), 'hex')];
    return this.page.evaluate(
      async ({ dataUrl, frame: { x, y, width, height }, channels, documentSize }) => {
        const bitmap = await createImageBitmap(await (await fetch(dataUrl)).blob());
        const context = new OffscreenCanvas(width, height).getContext('2d');
        if (!context) throw new Error(`cannot create a ${width}x${height} canvas`);
        context.drawImage(bitmap, -x, -y, documentSize.width, documentSize.height);
        const { data } = context.getImageData(0, 0, width, height);
        let matchCount = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
          if (channels.every((value, index) => Math.abs((data[offset + index] ?? 0) - value) < 12))
            matchCount += 1;
        }
        return matchCount / (width * height);
      },
      {
        dataUrl: `data:image/png;base64,${png.toString('base64')}`,
        frame,
        channels: expectedChannels,
        documentSize: DOCUMENT_SIZE,
      },
    );
  }

  /** Builds a 4:3 photo of one colour. */
  async buildPhoto(colour: string): Promise<TestFile> {
    const dataUrl = await this.page.evaluate((fillStyle) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 300 });
      const context = canvas.getContext('2d');
      if (context) Object.assign(context, { fillStyle }).fillRect(0, 0, 400, 300);
      return canvas.toDataURL();
    }, colour);
    const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    return { name: 'Board.png', mimeType: 'image/png', buffer };
  }
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator has no bounding box');
  return box;
}
