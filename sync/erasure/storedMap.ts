import type { KeyValueStorage } from '../ports';

/** Durable values by id under one key prefix. They are read from storage once, because each poll consults them. */
export class StoredMap {
  private valuesById: Map<string, string> | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  async readAll(): Promise<ReadonlyMap<string, string>> {
    if (!this.valuesById) {
      const entries = await this.storage.readEntries(this.keyPrefix);
      this.valuesById = new Map(entries.map(([key, value]) => [key.slice(this.keyPrefix.length), value]));
    }
    return this.valuesById;
  }

  async write(id: string, value: string): Promise<void> {
    await this.storage.write(this.keyPrefix + id, value);
    this.valuesById?.set(id, value);
  }

  async remove(id: string): Promise<void> {
    await this.storage.remove(this.keyPrefix + id);
    this.valuesById?.delete(id);
  }
}
