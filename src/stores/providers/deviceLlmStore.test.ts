import {
  createGgufFile,
  startLlmFileServer,
  type ServedFile,
} from '../../../dev/providerServer/llmFileServer';
import { createMemoryLlmFiles } from '../../../dev/services/memoryLlmFiles';
import { createFakeLlmRuntime } from '../../../test/support/fakeLlmRuntime';
import { createLoopbackNetwork } from '../../../test/support/loopbackNetwork';
import { closeAfterTest } from '../../../test/support/testProvider';
import { createTestStores } from '../../../test/support/testServices';
import type { DeviceLlm } from '../../api/onDevice/deviceLlm';

const BYTES = createGgufFile(200_000);

async function startDevice(
  servedFile: ServedFile = { bytes: BYTES },
  fileOptions: { capacityByteCount?: number; selectFile?(): Promise<File | undefined> } = {},
) {
  const server = closeAfterTest(await startLlmFileServer({ '/My%20model.gguf': servedFile }));
  const files = createMemoryLlmFiles({ ...createLoopbackNetwork(), ...fileOptions });
  const fake = createFakeLlmRuntime();
  const { stores, services } = await createTestStores({
    services: { llmFiles: files, llmRuntime: fake.runtime },
  });
  const actions = stores.deviceLlms.getState();
  const getLlm = () => stores.deviceLlms.getState().llms[0] as DeviceLlm;
  const download = (path = '/My%20model.gguf') => actions.addLlmFromUrl(server.origin + path);

  return {
    ...{ ...fake, server, files, stores, services, actions, getLlm, download },
    async downloadHalf() {
      void download();
      while (getLlm().writtenByteCount < 100_000) await new Promise(setImmediate);
    },
    async restartApp() {
      const restarted = await createTestStores({ services });
      await restarted.stores.providers.getState().loadProviders();
      return restarted.stores.deviceLlms;
    },
  };
}

describe('a download', () => {
  it('becomes a ready model with its name and size', async () => {
    const { download, getLlm } = await startDevice();

    await download();

    expect(getLlm()).toMatchObject({ name: 'My model', status: 'ready', byteCount: 200_000 });
  });

  it('reports its progress', async () => {
    const { downloadHalf, getLlm } = await startDevice({ bytes: BYTES, fault: 'hang' });

    await downloadHalf();

    expect(getLlm()).toMatchObject({
      status: 'downloading',
      writtenByteCount: 100_000,
      byteCount: 200_000,
    });
  });

  it('of the same address happens once', async () => {
    const { download, server } = await startDevice();

    await Promise.all([download(), download()]);
    await download();

    expect(server.rangeHeaders).toHaveLength(1);
  });

  it('continues after a pause and a restart', async () => {
    const device = await startDevice({ bytes: BYTES, fault: 'hang' });
    await device.downloadHalf();
    await device.actions.pauseDownload(device.getLlm().id);

    const store = await device.restartApp();
    await store.getState().downloadLlm(device.getLlm().id);

    expect(device.server.rangeHeaders).toEqual([undefined, 'bytes=100000-']);
    expect(store.getState().llms).toMatchObject([{ status: 'ready', byteCount: 200_000 }]);
  });

  it('leaves nothing behind when cancelled', async () => {
    const device = await startDevice({ bytes: BYTES, fault: 'hang' });
    await device.downloadHalf();

    await device.actions.deleteLlm(device.getLlm().id);

    expect(device.getLlm()).toBeUndefined();
    expect(device.files.blobs.size).toBe(0);
  });

  const BAD_FILES: [string, ServedFile, string][] = [
    ['a file cut short on the server', { bytes: BYTES.subarray(0, 150_000) }, 'incomplete'],
    ['a web page', { bytes: Buffer.from('<html>Sign in</html>') }, 'notGguf'],
    ['an empty file', { bytes: new Uint8Array() }, 'notGguf'],
  ];

  it.each(BAD_FILES)('of %s fails', async (_, servedFile, code) => {
    const { download, getLlm } = await startDevice(servedFile);

    await download();

    expect(getLlm()).toMatchObject({ status: 'failed', failure: { code } });
  });

  it.each(BAD_FILES)('of %s keeps no file', async (_, servedFile) => {
    const { download, files } = await startDevice(servedFile);

    await download();

    expect(files.blobs.size).toBe(0);
  });

  it('fails when it ends at another size than the server stated', async () => {
    const { download, getLlm, files } = await startDevice();
    files.startDownload = ({ fileName, onProgress }) => {
      files.blobs.set(fileName, new Blob([BYTES]));
      onProgress(1, 300_000);
      onProgress(200_000, 200_000);
      return { result: Promise.resolve('completed'), pause: jest.fn(), cancel: jest.fn() };
    };

    await download();

    expect(getLlm().failure).toEqual({ code: 'incomplete' });
  });

  it('states the status of a missing file', async () => {
    const { download, getLlm } = await startDevice();

    await download('/absent.gguf');

    expect(getLlm().failure).toEqual({ code: 'httpError', status: 404 });
  });

  it('stops when the file and 200 MB of reserve do not fit', async () => {
    const { download, getLlm } = await startDevice(
      { bytes: BYTES, fault: 'hang', statedByteCount: 900_000_000 },
      { capacityByteCount: 1_000_000_000 },
    );

    await download();

    expect(getLlm().failure).toEqual({ code: 'noSpace', missingByteCount: 100_000_000 });
  });

  it('keeps the screen awake until it stops', async () => {
    const device = await startDevice({ bytes: BYTES, fault: 'hang' });
    await device.downloadHalf();
    const lockCount = device.services.keepAwake.getLockCount();

    await device.actions.pauseDownload(device.getLlm().id);

    await new Promise(setImmediate);
    expect(lockCount).toBe(1);
    expect(device.services.keepAwake.getLockCount()).toBe(0);
  });
});

describe('a dropped download', () => {
  /** Writes half of the file, and then fails every request with `message`. */
  async function dropDownload(message = 'Connection reset') {
    const device = await startDevice();
    const { startDownload } = device.files;
    device.files.startDownload = jest.fn(({ fileName, onProgress }) => {
      device.files.blobs.set(fileName, new Blob([BYTES.subarray(0, 100_000)]));
      onProgress(100_000, 200_000);
      return { result: Promise.reject(new Error(message)), cancel: jest.fn() };
    });
    await device.download();
    const requestCount = device.files.startDownload.mock.calls.length;
    device.files.startDownload = startDownload;
    return { ...device, requestCount };
  }

  it('requests the rest by itself', async () => {
    const { download, getLlm, server } = await startDevice({ bytes: BYTES, fault: 'disconnect' });

    await download();

    expect(server.rangeHeaders).toEqual([undefined, expect.stringMatching(/^bytes=[1-9]/)]);
    expect(getLlm().status).toBe('ready');
  });

  it.each(['Connection reset', 'HTTP 503'])(
    'waits for the user once "%s" stops all progress',
    async (message) => {
      const { getLlm, requestCount } = await dropDownload(message);

      expect(requestCount).toBe(2);
      expect(getLlm()).toMatchObject({ status: 'paused', writtenByteCount: 100_000 });
    },
  );

  it('continues from its last byte when resumed', async () => {
    const { actions, getLlm, server } = await dropDownload();

    await actions.downloadLlm(getLlm().id);

    expect(server.rangeHeaders).toEqual(['bytes=100000-']);
    expect(getLlm()).toMatchObject({ status: 'ready', failure: undefined });
  });

  it('starts again after the server has refused the range', async () => {
    const { actions, getLlm, server } = await dropDownload('HTTP 416');

    await actions.downloadLlm(getLlm().id);

    expect(server.rangeHeaders).toEqual([undefined]);
    expect(getLlm().status).toBe('ready');
  });

  it('fails where the platform cannot recover it', async () => {
    const { download, getLlm, files } = await startDevice({ bytes: BYTES, fault: 'disconnect' });
    files.recoverResumeData = () => undefined;

    await download();

    expect(getLlm()).toMatchObject({ status: 'failed', failure: { code: 'interrupted' } });
  });

  it('keeps no file where the platform cannot recover it', async () => {
    const { download, files } = await startDevice({ bytes: BYTES, fault: 'disconnect' });
    files.recoverResumeData = () => undefined;

    await download();

    expect(files.blobs.size).toBe(0);
  });

  it('can be resumed after the process ended during it', async () => {
    const { downloadHalf, restartApp } = await startDevice({ bytes: BYTES, fault: 'hang' });
    await downloadHalf();

    const store = await restartApp();

    expect(store.getState().llms).toMatchObject([
      { status: 'paused', writtenByteCount: 100_000, byteCount: 200_000 },
    ]);
  });

  it('is installed without a request when its last byte had arrived', async () => {
    const { actions, getLlm, files, server } = await dropDownload();
    files.blobs.set(`${getLlm().id}.part`, new Blob([BYTES]));

    await actions.downloadLlm(getLlm().id);

    expect(server.rangeHeaders).toEqual([]);
    expect(getLlm().status).toBe('ready');
  });
});

describe('a picked file', () => {
  async function pickFile(file: File | undefined, capacityByteCount?: number) {
    const device = await startDevice(undefined, {
      selectFile: async () => file,
      capacityByteCount,
    });
    const readPrefix = jest.spyOn(device.files, 'readPrefix');
    await device.actions.addLlmFromFile();
    return { llm: device.getLlm(), readPrefix };
  }

  it('becomes a ready model', async () => {
    const { llm } = await pickFile(new File([BYTES], '../tiny.GGUF'));

    expect(llm).toMatchObject({ name: '../tiny', status: 'ready', byteCount: 200_000 });
  });

  it('is read only as far as a header can reach', async () => {
    const { readPrefix } = await pickFile(new File([createGgufFile(40_000_000)], 'a.gguf'));

    expect(readPrefix.mock.calls.map(([, byteCount]) => byteCount)).toEqual([33_554_432]);
  });

  it('is refused when it is partial', async () => {
    const { llm } = await pickFile(new File([BYTES.subarray(0, 199_000)], 'a.gguf'));

    expect(llm.failure).toEqual({ code: 'incomplete' });
  });

  it('is refused when it does not fit', async () => {
    const { llm } = await pickFile(new File([BYTES], 'a.gguf'), 200_000_000);

    expect(llm.failure).toEqual({ code: 'noSpace', missingByteCount: 200_000 });
  });

  it('adds nothing when the picker is cancelled', async () => {
    expect((await pickFile(undefined)).llm).toBeUndefined();
  });
});

describe('a ready model', () => {
  async function activateLlm() {
    const device = await startDevice();
    await device.download();
    const { providers } = device.stores;
    await providers.getState().activateDeviceLlm(device.getLlm().id);
    const removeLlm = () => providers.getState().removeDeviceLlm(device.getLlm().id);
    return { ...device, removeLlm, getProvider: () => providers.getState().activeProvider };
  }

  it('is a private provider with a small context', async () => {
    const { getProvider } = await activateLlm();

    expect(getProvider()).toMatchObject({ isPrivate: true, client: { contextSize: 'small' } });
  });

  it('is released before its file is deleted', async () => {
    const { getProvider, waitForCompletion, removeLlm, files, events } = await activateLlm();
    void getProvider()?.client.chat([], [], new AbortController().signal);
    await waitForCompletion();
    files.deleteFile = (fileName) => fileName.endsWith('.gguf') && events.push('delete');

    await removeLlm();

    expect(events).toEqual(['load', 'complete', 'stop', 'release', 'delete']);
  });

  it('is no longer the provider once deleted', async () => {
    const { getProvider, removeLlm } = await activateLlm();

    await removeLlm();

    expect(getProvider()).toBeUndefined();
  });

  it('is not ready after the system has purged its file', async () => {
    const { files, restartApp } = await activateLlm();
    files.blobs.clear();

    const store = await restartApp();

    expect(store.getState().llms).toMatchObject([{ failure: { code: 'missing' } }]);
  });
});
