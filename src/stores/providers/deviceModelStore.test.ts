import {
  createGgufFile,
  startModelFileServer,
  type ServedFile,
} from '../../../dev/providerServer/modelFileServer';
import { createMemoryModelFiles } from '../../../dev/services/memoryModelFiles';
import { createFakeModelRuntime } from '../../../test/support/fakeModelRuntime';
import { createLoopbackNetwork } from '../../../test/support/loopbackNetwork';
import { closeAfterTest } from '../../../test/support/testProvider';
import { createTestStores } from '../../../test/support/testServices';
import type { DeviceModel } from '../../api/onDevice/deviceModel';

const BYTES = createGgufFile(200_000);

async function startDevice(
  servedFile: ServedFile = { bytes: BYTES },
  fileOptions: { capacityByteCount?: number; selectFile?(): Promise<File | undefined> } = {},
) {
  const server = closeAfterTest(await startModelFileServer({ '/My%20model.gguf': servedFile }));
  const files = createMemoryModelFiles({ ...createLoopbackNetwork(), ...fileOptions });
  const fake = createFakeModelRuntime();
  const { stores, services } = await createTestStores({
    services: { modelFiles: files, modelRuntime: fake.runtime },
  });
  const actions = stores.deviceModels.getState();
  const getModel = () => stores.deviceModels.getState().models[0] as DeviceModel;
  const download = (path = '/My%20model.gguf') => actions.addModelFromUrl(server.origin + path);

  return {
    ...{ ...fake, server, files, stores, services, actions, getModel, download },
    async downloadHalf() {
      void download();
      while (getModel().writtenByteCount < 100_000) await new Promise(setImmediate);
    },
    async restartApp() {
      const restarted = await createTestStores({ services });
      await restarted.stores.providers.getState().loadProviders();
      return restarted.stores.deviceModels;
    },
  };
}

describe('a download', () => {
  it('becomes a ready model with its name and size', async () => {
    const { download, getModel } = await startDevice();

    await download();

    expect(getModel()).toMatchObject({ name: 'My model', status: 'ready', byteCount: 200_000 });
  });

  it('reports its progress', async () => {
    const { downloadHalf, getModel } = await startDevice({ bytes: BYTES, fault: 'hang' });

    await downloadHalf();

    expect(getModel()).toMatchObject({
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
    await device.actions.pauseDownload(device.getModel().id);

    const store = await device.restartApp();
    await store.getState().downloadModel(device.getModel().id);

    expect([device.server.rangeHeaders, store.getState().models]).toMatchObject([
      [undefined, 'bytes=100000-'],
      [{ status: 'ready', byteCount: 200_000 }],
    ]);
  });

  it('leaves nothing behind when cancelled', async () => {
    const device = await startDevice({ bytes: BYTES, fault: 'hang' });
    await device.downloadHalf();

    await device.actions.deleteModel(device.getModel().id);

    expect([device.getModel(), device.files.blobs.size]).toEqual([undefined, 0]);
  });

  it.each<[string, ServedFile, string]>([
    ['a file cut short on the server', { bytes: BYTES.subarray(0, 150_000) }, 'incomplete'],
    ['a web page', { bytes: Buffer.from('<html>Sign in</html>') }, 'notGguf'],
    ['an empty file', { bytes: new Uint8Array() }, 'notGguf'],
  ])('of %s fails and keeps no file', async (_, servedFile, code) => {
    const { download, getModel, files } = await startDevice(servedFile);

    await download();

    expect([getModel(), files.blobs.size]).toMatchObject([
      { status: 'failed', failure: { code } },
      0,
    ]);
  });

  it('fails when it ends at another size than the server stated', async () => {
    const { download, getModel, files } = await startDevice();
    files.startDownload = ({ fileName, onProgress }) => {
      files.blobs.set(fileName, new Blob([BYTES]));
      onProgress(1, 300_000);
      onProgress(200_000, 200_000);
      return { result: Promise.resolve('completed'), pause: jest.fn(), cancel: jest.fn() };
    };

    await download();

    expect(getModel().failure).toEqual({ code: 'incomplete' });
  });

  it('states the status of a missing file', async () => {
    const { download, getModel } = await startDevice();

    await download('/absent.gguf');

    expect(getModel().failure).toEqual({ code: 'httpError', status: 404 });
  });

  it('stops when the file and 200 MB of reserve do not fit', async () => {
    const { download, getModel } = await startDevice(
      { bytes: BYTES, fault: 'hang', statedByteCount: 900_000_000 },
      { capacityByteCount: 1_000_000_000 },
    );

    await download();

    expect(getModel().failure).toEqual({ code: 'noSpace', missingByteCount: 100_000_000 });
  });

  it('keeps the screen awake until it stops', async () => {
    const device = await startDevice({ bytes: BYTES, fault: 'hang' });
    await device.downloadHalf();
    const lockCount = device.services.keepAwake.getLockCount();

    await device.actions.pauseDownload(device.getModel().id);

    await new Promise(setImmediate);
    expect([lockCount, device.services.keepAwake.getLockCount()]).toEqual([1, 0]);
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
    const { download, getModel, server } = await startDevice({ bytes: BYTES, fault: 'disconnect' });

    await download();

    expect([server.rangeHeaders, getModel().status]).toEqual([
      [undefined, expect.stringMatching(/^bytes=[1-9]/)],
      'ready',
    ]);
  });

  it.each(['Connection reset', 'HTTP 503'])(
    'waits for the user once "%s" stops all progress',
    async (message) => {
      const { getModel, requestCount } = await dropDownload(message);

      expect([requestCount, getModel()]).toMatchObject([
        2,
        { status: 'paused', writtenByteCount: 100_000 },
      ]);
    },
  );

  it('continues from its last byte when resumed', async () => {
    const { actions, getModel, server } = await dropDownload();

    await actions.downloadModel(getModel().id);

    expect([server.rangeHeaders, getModel()]).toMatchObject([
      ['bytes=100000-'],
      { status: 'ready', failure: undefined },
    ]);
  });

  it('starts again after the server has refused the range', async () => {
    const { actions, getModel, server } = await dropDownload('HTTP 416');

    await actions.downloadModel(getModel().id);

    expect([server.rangeHeaders, getModel().status]).toEqual([[undefined], 'ready']);
  });

  it('fails and keeps no file where the platform cannot recover it', async () => {
    const { download, getModel, files } = await startDevice({ bytes: BYTES, fault: 'disconnect' });
    files.recoverResumeData = () => undefined;

    await download();

    expect([getModel(), files.blobs.size]).toMatchObject([
      { status: 'failed', failure: { code: 'interrupted' } },
      0,
    ]);
  });

  it('can be resumed after the process ended during it', async () => {
    const { downloadHalf, restartApp } = await startDevice({ bytes: BYTES, fault: 'hang' });
    await downloadHalf();

    const store = await restartApp();

    expect(store.getState().models).toMatchObject([
      { status: 'paused', writtenByteCount: 100_000, byteCount: 200_000 },
    ]);
  });

  it('is installed without a request when its last byte had arrived', async () => {
    const { actions, getModel, files, server } = await dropDownload();
    files.blobs.set(`${getModel().id}.part`, new Blob([BYTES]));

    await actions.downloadModel(getModel().id);

    expect([server.rangeHeaders, getModel().status]).toEqual([[], 'ready']);
  });
});

describe('a picked file', () => {
  async function pickFile(file: File | undefined, capacityByteCount?: number) {
    const device = await startDevice(undefined, {
      selectFile: async () => file,
      capacityByteCount,
    });
    const readPrefix = jest.spyOn(device.files, 'readPrefix');
    await device.actions.addModelFromFile();
    return { model: device.getModel(), readPrefix };
  }

  it('becomes a ready model', async () => {
    const { model } = await pickFile(new File([BYTES], '../tiny.GGUF'));

    expect(model).toMatchObject({ name: '../tiny', status: 'ready', byteCount: 200_000 });
  });

  it('is read only as far as a header can reach', async () => {
    const { readPrefix } = await pickFile(new File([createGgufFile(40_000_000)], 'a.gguf'));

    expect(readPrefix.mock.calls.map(([, byteCount]) => byteCount)).toEqual([33_554_432]);
  });

  it('is refused when it is partial', async () => {
    const { model } = await pickFile(new File([BYTES.subarray(0, 199_000)], 'a.gguf'));

    expect(model.failure).toEqual({ code: 'incomplete' });
  });

  it('is refused when it does not fit', async () => {
    const { model } = await pickFile(new File([BYTES], 'a.gguf'), 200_000_000);

    expect(model.failure).toEqual({ code: 'noSpace', missingByteCount: 200_000 });
  });

  it('adds nothing when the picker is cancelled', async () => {
    expect((await pickFile(undefined)).model).toBeUndefined();
  });
});

describe('a ready model', () => {
  async function activateModel() {
    const device = await startDevice();
    await device.download();
    const { providers } = device.stores;
    await providers.getState().activateDeviceModel(device.getModel().id);
    const removeModel = () => providers.getState().removeDeviceModel(device.getModel().id);
    return { ...device, removeModel, getProvider: () => providers.getState().activeProvider };
  }

  it('is a private provider with a small context', async () => {
    const { getProvider } = await activateModel();

    expect(getProvider()).toMatchObject({ isPrivate: true, client: { contextSize: 'small' } });
  });

  it('is released before its file is deleted', async () => {
    const { getProvider, waitForCompletion, removeModel, files, events } = await activateModel();
    void getProvider()?.client.chat([], [], new AbortController().signal);
    await waitForCompletion();
    files.deleteFile = (fileName) => fileName.endsWith('.gguf') && events.push('delete');

    await removeModel();

    expect(events).toEqual(['load', 'complete', 'stop', 'release', 'delete']);
  });

  it('is no longer the provider once deleted', async () => {
    const { getProvider, removeModel } = await activateModel();

    await removeModel();

    expect(getProvider()).toBeUndefined();
  });

  it('is not ready after the system has purged its file', async () => {
    const { files, restartApp } = await activateModel();
    files.blobs.clear();

    const store = await restartApp();

    expect(store.getState().models).toMatchObject([{ failure: { code: 'missing' } }]);
  });
});
