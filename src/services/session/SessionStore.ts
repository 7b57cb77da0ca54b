import { differenceInDays } from 'date-fns/differenceInDays';
import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';

import { type Api, hasErrorStatus, type Session } from '../api';
import type { KeyValueStorage } from '../device';

const STORAGE_KEY = 'session';
/** A token lasts 30 days, so this renews it at most once a day. */
const RENEWAL_THRESHOLD_DAYS = 29;

/** The current session, mirrored in encrypted storage. */
export class SessionStore {
  private session: Session | null = null;

  constructor(private readonly secureStorage: KeyValueStorage) {}

  getToken(): string | null {
    return this.session?.token ?? null;
  }

  async loadSession(): Promise<Session | null> {
    const storedSession = await this.secureStorage.getItem(STORAGE_KEY);
    this.session = storedSession === null ? null : JSON.parse(storedSession);
    return this.session;
  }

  async saveSession(session: Session): Promise<void> {
    this.session = session;
    await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  }

  async clearSession(): Promise<void> {
    this.session = null;
    await this.secureStorage.removeItem(STORAGE_KEY);
  }

  /** Resolves to false if the token has expired and the server could not be asked for a new one. */
  async renewSessionIfDue(api: Api): Promise<boolean> {
    const { session } = this;
    if (
      session === null ||
      differenceInDays(parseISO(session.expiresAt), new Date()) >=
        RENEWAL_THRESHOLD_DAYS
    ) {
      return true;
    }
    try {
      const { sessionId, sessionSecret } = session;
      const renewedSession = await api.auth.renewSession({
        sessionId,
        sessionSecret,
      });
      // The user may have signed out during the request.
      if (this.session === session) {
        await this.saveSession(renewedSession);
      }
      return true;
    } catch (error) {
      // After a refusal, the next request's 401 ends the session.
      return (
        hasErrorStatus(error, 401) || isFuture(parseISO(session.expiresAt))
      );
    }
  }
}
