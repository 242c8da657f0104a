import type { Storage } from '../device/storage';

/** The version of all that is stored on the phone. A change of shape needs a new one, and a migration. */
const FORMAT = 'v1';

/** One account's part of the phone's storage. Values are JSON. */
export class AccountStorage {
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: Storage,
    userId: string,
  ) {
    this.prefix = `${FORMAT}/${userId}/`;
  }

  /** The values that exist, in the order of their keys. */
  async readMany<Value>(keys: string[]): Promise<Value[]> {
    const entries = await this.storage.multiGet(keys.map((key) => this.prefix + key));
    return entries.flatMap(([, json]) => (json ? [JSON.parse(json) as Value] : []));
  }

  async read<Value>(key: string): Promise<Value | null> {
    const [value] = await this.readMany<Value>([key]);
    return value ?? null;
  }

  async write(entries: [key: string, value: unknown][]): Promise<void> {
    if (this.isClosed || entries.length === 0) return;
    await this.storage.multiSet(entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]));
  }

  async remove(keys: string[]): Promise<void> {
    if (this.isClosed || keys.length === 0) return;
    await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Stops all writing, so that a reply that comes after sign-out leaves nothing behind. */
  close(): void {
    this.isClosed = true;
  }

  async wipe(): Promise<void> {
    this.close();
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
