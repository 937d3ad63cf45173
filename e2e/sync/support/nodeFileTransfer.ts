import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import { request as createRequest, type ClientRequest, type IncomingMessage } from 'node:http';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Files } from '../../../mobile/src/device/files';
import type { FileTransfer, TransferRequest } from '../../../mobile/src/device/fileTransfer';

async function waitForResponse(request: ClientRequest) {
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return response;
}

/** Streams between the disk and HTTP. The URIs of `files` must be absolute paths. */
export function createNodeFileTransfer(files: Files, bytesPerSecond?: number): FileTransfer {
  function createMeter(onProgress: TransferRequest['onProgress']) {
    return async function* (chunks: AsyncIterable<Buffer>) {
      let transferredBytes = 0;
      for await (const chunk of chunks) {
        if (bytesPerSecond) await sleep((1000 * chunk.length) / bytesPerSecond);
        transferredBytes += chunk.length;
        onProgress(transferredBytes);
        yield chunk;
      }
    };
  }

  return {
    async uploadFile({ url, headers, path, signal, onProgress }) {
      const { size } = await stat(files.getUri(path));
      const request = createRequest(url, { method: 'PUT', headers, signal });
      request.setHeader('Content-Length', size);
      const [response] = await Promise.all([
        waitForResponse(request),
        pipeline(createReadStream(files.getUri(path)), createMeter(onProgress), request),
      ]);
      return { status: Number(response.statusCode), body: await text(response) };
    },
    async downloadFile({ url, headers, path, signal, onProgress }) {
      await mkdir(dirname(files.getUri(path)), { recursive: true });
      const response = await waitForResponse(createRequest(url, { headers, signal }).end());
      await pipeline(response, createMeter(onProgress), createWriteStream(files.getUri(path)));
      return { status: Number(response.statusCode) };
    },
  };
}
