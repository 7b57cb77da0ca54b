import { type Api, ApiError } from '../api';
import type { KeyValueStorage } from '../device';

const STORAGE_KEY = 'isAccountDeletionSent';

/** A missing response or a 5xx leaves open whether the server has committed. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError && error.status !== null && error.status < 500
  );
}

/**
 * Records a deletion request whose response may be lost. The server answers 401 to a deleted
 * account and to an expired session alike, so only this record tells the two apart.
 */
export class AccountDeletion {
  private isSent = false;
  /** Resolves when the latest request has ended, whatever its outcome. */
  private settledRequest: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly api: Api,
    private readonly storage: KeyValueStorage,
  ) {}

  async loadRecord(): Promise<void> {
    this.isSent = (await this.storage.getItem(STORAGE_KEY)) === 'true';
  }

  clearRecord(): Promise<void> {
    return this.saveRecord(false);
  }

  requestDeletion(): Promise<void> {
    const request = this.recordAndSend();
    this.settledRequest = request.catch(() => undefined);
    return request;
  }

  async mayHaveSucceeded(): Promise<boolean> {
    await this.settledRequest;
    return this.isSent;
  }

  /** Clears the record if the server shows that the account still exists. */
  async verifyRecord(): Promise<void> {
    const { settledRequest } = this;
    if (await this.mayHaveSucceeded()) {
      await this.api.account.getAccount();
      // The response says nothing about a deletion that was requested meanwhile.
      if (this.settledRequest === settledRequest) {
        await this.clearRecord();
      }
    }
  }

  private async recordAndSend(): Promise<void> {
    const wasSent = this.isSent;
    await this.saveRecord(true);
    try {
      await this.api.account.deleteAccount();
    } catch (error) {
      if (isRefusal(error)) {
        await this.saveRecord(wasSent);
      }
      throw error;
    }
  }

  private saveRecord(isSent: boolean): Promise<void> {
    this.isSent = isSent;
    return this.storage.setItem(STORAGE_KEY, String(isSent));
  }
}
