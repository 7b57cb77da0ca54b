import { type Api, hasErrorStatus } from '../api';
import type { Database } from '../device';
import type { QueuedUpload } from './queuedUpload';

/**
 * One user's cancelled uploads that the server may have received. Each is stored until the server
 * confirms that it holds no invoice for it.
 */
export class UploadCancellations {
  constructor(
    private readonly database: Database,
    private readonly api: Api,
    private readonly userId: string,
  ) {}

  async addCancellation({ id, workspaceId }: QueuedUpload): Promise<void> {
    await this.database.execute(
      'INSERT OR IGNORE INTO upload_cancellations (id, user_id, workspace_id) VALUES (?, ?, ?)',
      [id, this.userId, workspaceId],
    );
  }

  async sendCancellations(): Promise<void> {
    const rows = await this.database.execute<{
      id: string;
      workspace_id: string;
    }>('SELECT id, workspace_id FROM upload_cancellations WHERE user_id = ?', [
      this.userId,
    ]);
    for (const { id, workspace_id: workspaceId } of rows) {
      await this.sendCancellation(workspaceId, id);
      await this.database.execute(
        'DELETE FROM upload_cancellations WHERE id = ?',
        [id],
      );
    }
  }

  async removeAllCancellations(): Promise<void> {
    await this.database.execute(
      'DELETE FROM upload_cancellations WHERE user_id = ?',
      [this.userId],
    );
  }

  private async sendCancellation(
    workspaceId: string,
    idempotencyKey: string,
  ): Promise<void> {
    try {
      await this.api.invoices.cancelUpload({ workspaceId, idempotencyKey });
    } catch (error) {
      // A 404 means that the membership has ended, so no later attempt could succeed.
      if (!hasErrorStatus(error, 404)) {
        throw error;
      }
    }
  }
}
