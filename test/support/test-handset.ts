import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
// Jest resolves `axios` to its React Native build, which has no way to reach a server.
import nodeAxios from 'axios/dist/node/axios.cjs';
import { createStore } from 'zustand/vanilla';
import type { AccountDevice } from '../../app/src/account/account';
import { AndroidStorage } from './android-storage';
import { createMovableClock } from './movable-clock';

const overHttp: AxiosAdapter = nodeAxios.getAdapter('http');
const never = () => new Promise<never>(() => undefined);

/** The parts of a phone that outlive the app: its storage, files, clock and signal. */
export class TestHandset {
  readonly storage = new AndroidStorage();
  readonly files = new Map<string, Uint8Array>();
  readonly network = createStore(() => ({ isOnline: true }));
  readonly clock = createMovableClock();
  /** Calls that reached the server, such as `POST /explain`. */
  readonly calls: string[] = [];
  /** Bad signal that the phone does not know of: calls that match never arrive, or their replies do not. */
  loses: { requests?: RegExp; replies?: RegExp } = {};
  private launches = 0;

  constructor(private readonly serverUrl: string) {}

  setOnline(isOnline: boolean) {
    this.network.setState({ isOnline });
  }

  /** Puts a photo where the picker would leave it. */
  addTemporaryFile(bytes: Uint8Array) {
    const uri = `temporary:${randomUUID()}`;
    this.files.set(uri, bytes);
    return uri;
  }

  clearTemporaryFiles() {
    for (const uri of this.files.keys()) if (uri.startsWith('temporary:')) this.files.delete(uri);
  }

  /** From here on the running app stores and sends nothing, as if its process were gone. */
  killApp() {
    this.launches += 1;
  }

  /** The device of a newly launched app. */
  launch(): AccountDevice {
    this.killApp();
    const launch = this.launches;
    const whileAlive =
      <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
      (...args: Args) =>
        launch === this.launches ? call(...args) : never();
    const { storage, files } = this;
    const keptUri = (id: string) => `kept:${id}`;

    return {
      server: { baseURL: this.serverUrl, proxy: false, adapter: whileAlive(this.send) },
      network: this.network,
      storage: {
        getAllKeys: () => storage.getAllKeys(),
        multiGet: (keys) => storage.multiGet(keys),
        multiSet: whileAlive((entries) => storage.multiSet(entries)),
        multiRemove: whileAlive((keys) => storage.multiRemove(keys)),
      },
      photoFiles: {
        keptUri,
        keep: whileAlive(async ({ id, uri }) => void files.set(keptUri(id), this.read(uri))),
        remove: whileAlive(async (id) => void files.delete(keptUri(id))),
        read: async (uri) => new Uint8Array(this.read(uri)).buffer,
      },
      newId: () => randomUUID(),
      now: this.clock.now,
    };
  }

  private read(uri: string) {
    const bytes = this.files.get(uri);
    assert(bytes, `There is no file at ${uri}`);
    return bytes;
  }

  private readonly send: AxiosAdapter = async (config) => {
    const call = `${config.method?.toUpperCase()} ${config.url?.replace(this.serverUrl, '')}`;
    const noAnswer = new nodeAxios.AxiosError('Network Error', 'ERR_NETWORK', config);
    if (!this.network.getState().isOnline || this.loses.requests?.test(call)) throw noAnswer;
    const reply = await overHttp(config).finally(() => this.calls.push(call));
    if (this.loses.replies?.test(call)) throw noAnswer;
    return reply;
  };
}
