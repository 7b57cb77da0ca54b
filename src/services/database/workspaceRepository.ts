import type { Invitation, Member, Tag, Usage, Workspace } from '../api';
import type { SqlExecutor } from '../device';

/** The JSON columns of a workspace's row. Each is null until its first sync. */
export interface WorkspaceDetails {
  tags: Tag[];
  members: Member[];
  usage: Usage;
}

export interface SyncPosition {
  cursor: string | null;
  /** True once every page of the first sync has arrived. */
  hasSynced: boolean;
}

export async function listWorkspaces(
  executor: SqlExecutor,
): Promise<Workspace[]> {
  const rows = await executor.execute<{ payload: string }>(
    'SELECT payload FROM workspaces ORDER BY position',
  );
  return rows.map(row => JSON.parse(row.payload));
}

/** Deletes every other workspace with its invoices, and returns the deleted ids. */
export async function replaceWorkspaces(
  executor: SqlExecutor,
  workspaces: Workspace[],
): Promise<string[]> {
  const deletedRows = await executor.execute<{ id: string }>(
    'DELETE FROM workspaces WHERE id NOT IN (SELECT value FROM json_each(?)) RETURNING id',
    [JSON.stringify(workspaces.map(workspace => workspace.id))],
  );
  for (const [position, workspace] of workspaces.entries()) {
    await executor.execute(
      `INSERT INTO workspaces (id, position, payload) VALUES (?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET position = excluded.position, payload = excluded.payload`,
      [workspace.id, position, JSON.stringify(workspace)],
    );
  }
  return deletedRows.map(row => row.id);
}

export async function findWorkspaceDetail<Name extends keyof WorkspaceDetails>(
  executor: SqlExecutor,
  workspaceId: string,
  name: Name,
): Promise<WorkspaceDetails[Name] | null> {
  const [row] = await executor.execute<{ payload: string | null }>(
    `SELECT ${name} AS payload FROM workspaces WHERE id = ?`,
    [workspaceId],
  );
  return row?.payload ? JSON.parse(row.payload) : null;
}

export async function saveWorkspaceDetail<Name extends keyof WorkspaceDetails>(
  executor: SqlExecutor,
  workspaceId: string,
  name: Name,
  value: WorkspaceDetails[Name],
): Promise<void> {
  await executor.execute(`UPDATE workspaces SET ${name} = ? WHERE id = ?`, [
    JSON.stringify(value),
    workspaceId,
  ]);
}

export async function getSyncPosition(
  executor: SqlExecutor,
  workspaceId: string,
): Promise<SyncPosition> {
  const [row] = await executor.execute<{
    sync_cursor: string | null;
    has_synced: number;
  }>('SELECT sync_cursor, has_synced FROM workspaces WHERE id = ?', [
    workspaceId,
  ]);
  return { cursor: row?.sync_cursor ?? null, hasSynced: row?.has_synced === 1 };
}

export async function saveSyncPosition(
  executor: SqlExecutor,
  workspaceId: string,
  { cursor, hasSynced }: SyncPosition,
): Promise<void> {
  await executor.execute(
    'UPDATE workspaces SET sync_cursor = ?, has_synced = ? WHERE id = ?',
    [cursor, Number(hasSynced), workspaceId],
  );
}

export async function listInvitations(
  executor: SqlExecutor,
): Promise<Invitation[]> {
  const rows = await executor.execute<{ payload: string }>(
    'SELECT payload FROM invitations ORDER BY rowid',
  );
  return rows.map(row => JSON.parse(row.payload));
}

export async function replaceInvitations(
  executor: SqlExecutor,
  invitations: Invitation[],
): Promise<void> {
  await executor.execute('DELETE FROM invitations');
  for (const invitation of invitations) {
    await executor.execute(
      'INSERT INTO invitations (id, payload) VALUES (?, ?)',
      [invitation.id, JSON.stringify(invitation)],
    );
  }
}
