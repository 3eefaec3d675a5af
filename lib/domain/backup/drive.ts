import { Refusal } from '../refusal';
import type { BackupTarget } from './cloud';

export type DriveAccess = {
  /** The API's origin. */
  address: string;
  /** `renew` is set once Drive has turned the last token down. */
  token(renew: boolean): Promise<string>;
  signal?: AbortSignal;
  /** The waits before each further try, when Drive is busy. */
  backoffMs?: number[];
};

type Call = { method?: string; headers?: Record<string, string>; body?: string | Uint8Array };
type Page = { files: { id: string; name: string }[]; nextPageToken?: string };

const FOLDER = 'appDataFolder';
const ZIP = 'application/zip';

async function refusalOf(response: Response): Promise<Refusal> {
  const { status } = response;
  const reason: string = (await response.json().catch(() => null))?.error?.errors?.[0]?.reason ?? '';
  if (status === 401) return new Refusal('backup.cloud.errors.signedOut');
  if (reason === 'storageQuotaExceeded') return new Refusal('backup.cloud.errors.full');
  if (status === 429 || status >= 500 || /rateLimitExceeded/i.test(reason)) {
    return new Refusal('backup.cloud.errors.busy');
  }
  return new Refusal('backup.cloud.errors.refused', { status });
}

const unreachable = (): never => {
  throw new Refusal('backup.cloud.errors.unreachable');
};

/** The app's hidden folder in Google Drive, through Drive's REST API, version 3. */
export function driveTarget({ address, token, signal, backoffMs = [1000, 4000, 12_000] }: DriveAccess): BackupTarget {
  const ids = new Map<string, string>();

  async function send(path: string, call: Call = {}): Promise<Response> {
    const waits = [...backoffMs];
    let renewed = false;
    let bearer = await token(false);
    for (;;) {
      const headers = { ...call.headers, Authorization: `Bearer ${bearer}` };
      const response = await fetch(address + path, { ...call, headers, signal } as RequestInit).catch(unreachable);
      if (response.ok || (call.method === 'DELETE' && response.status === 404)) return response;
      const refusal = await refusalOf(response);
      if (response.status === 401 && !renewed) {
        renewed = true;
        bearer = await token(true);
      } else if (refusal.reason === 'backup.cloud.errors.busy' && waits.length > 0) {
        await new Promise((resume) => setTimeout(resume, waits.shift()));
      } else throw refusal;
    }
  }

  async function list(): Promise<string[]> {
    ids.clear();
    const query = `spaces=${FOLDER}&pageSize=1000&fields=${encodeURIComponent('nextPageToken,files(id,name)')}`;
    let pageToken: string | undefined;
    do {
      const from = pageToken ? `&pageToken=${encodeURIComponent(pageToken)}` : '';
      const page: Page = await (await send(`/drive/v3/files?${query}${from}`)).json().catch(unreachable);
      for (const { id, name } of page.files) ids.set(name, encodeURIComponent(id));
      pageToken = page.nextPageToken;
    } while (pageToken);
    return [...ids.keys()];
  }

  async function find(name: string): Promise<string | undefined> {
    if (!ids.has(name)) await list();
    return ids.get(name);
  }

  /** A resumable upload, because its file appears only once the last byte has arrived. */
  async function put(name: string, bytes: Uint8Array): Promise<void> {
    const id = await find(name);
    const started = await send(`/upload/drive/v3/files${id ? `/${id}` : ''}?uploadType=resumable`, {
      method: id ? 'PATCH' : 'POST',
      headers: { 'Content-Type': 'application/json; charset=UTF-8', 'X-Upload-Content-Type': ZIP },
      body: JSON.stringify(id ? {} : { name, parents: [FOLDER] }),
    });
    const session = started.headers.get('Location') ?? '';
    // The books and the token go nowhere but to Drive.
    if (!session.startsWith(`${address}/`)) unreachable();
    await send(session.slice(address.length), { method: 'PUT', headers: { 'Content-Type': ZIP }, body: bytes });
  }

  async function get(name: string): Promise<Uint8Array> {
    const id = await find(name);
    if (!id) throw new Refusal('backup.cloud.errors.notArrived');
    return new Uint8Array(await (await send(`/drive/v3/files/${id}?alt=media`)).arrayBuffer().catch(unreachable));
  }

  async function remove(name: string): Promise<void> {
    const id = await find(name);
    if (id) await send(`/drive/v3/files/${id}`, { method: 'DELETE' });
    ids.delete(name);
  }

  return { put, get, list, remove };
}
