import { isAdministrator } from '@/domain/access/permissions';
import { erasureReceiptSchema } from '@/domain/personalData/schema';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { emptyResponseSchema } from '@/domain/users/signIn';
import type { SyncContext } from '../context';
import { StoredMap } from './storedMap';

/** An administrator's device keeps a receipt of every erasure and sends it back if a restore loses the erasure. */
export class ErasureReceipts {
  private readonly receipts: StoredMap;

  constructor(private readonly context: SyncContext) {
    this.receipts = new StoredMap(context.storage, 'erasureReceipts/');
  }

  async syncReceipts(): Promise<void> {
    const { records, confirmed } = this.context;
    if (!isAdministrator(records.getActor()) || confirmed.getScopeState(COMPANY_SCOPE).isResetting) return;
    await this.downloadNewReceipts();
    await this.repeatLostErasures();
  }

  private async downloadNewReceipts(): Promise<void> {
    const { records, connection } = this.context;
    const storedReceipts = await this.receipts.readAll();
    for (const { id } of records.find('erasures')) {
      if (storedReceipts.has(id)) continue;
      const result = await connection.request({ method: 'GET', path: `/erasures/${id}` }, erasureReceiptSchema);
      if (result.kind !== 'accepted') return;
      await this.receipts.write(id, JSON.stringify(result.body));
    }
  }

  private async repeatLostErasures(): Promise<void> {
    const { records, connection } = this.context;
    for (const [id, json] of await this.receipts.readAll()) {
      if (records.get('erasures', id)) continue;
      const body: unknown = JSON.parse(json);
      await connection.request({ method: 'PUT', path: `/erasures/${id}`, body }, emptyResponseSchema);
    }
  }
}
