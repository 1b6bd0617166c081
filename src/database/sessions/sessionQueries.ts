import type { Session } from '../../model/session';
import type { SqlConnection } from '../sqlDriver';

type JsonColumn = 'songOrder' | 'requestedSongIds';
export type SessionRow = Omit<Session, JsonColumn> & Record<JsonColumn, string>;

export function decodeSession(row: SessionRow): Session {
  return {
    ...row,
    songOrder: JSON.parse(row.songOrder),
    requestedSongIds: JSON.parse(row.requestedSongIds),
  };
}

export function encodeSession(session: Session): SessionRow {
  return {
    ...session,
    songOrder: JSON.stringify(session.songOrder),
    requestedSongIds: JSON.stringify(session.requestedSongIds),
  };
}

export function getSession(db: SqlConnection, sessionId: string): Session | null {
  const [row] = db.execute<SessionRow>('SELECT * FROM sessions WHERE id = ?', [sessionId]);
  return row ? decodeSession(row) : null;
}

export function getActiveSession(db: SqlConnection): Session | null {
  const [row] = db.execute<SessionRow>("SELECT * FROM sessions WHERE status = 'active'");
  return row ? decodeSession(row) : null;
}

export function requireActiveSession(db: SqlConnection, sessionId: string): Session {
  const session = getSession(db, sessionId);
  if (session?.status !== 'active') {
    throw new Error(`Session ${sessionId} is not active`);
  }
  return session;
}
