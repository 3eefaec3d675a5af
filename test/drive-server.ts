import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

type Failure = { status: number; reason: string };

/** The part of Drive's documented v3 API that the app uses, on loopback. Lists come two files to a page. */
export async function startDrive() {
  const files = new Map<string, { name: string; bytes: Buffer }>();
  const sessions = new Map<string, { id: string; name: string }>();
  const drive = { files, token: 'first', failures: [] as Failure[], cutUploads: false, sessionsAt: '', address: '' };

  const server = createServer(async (request, response) => {
    const { pathname, searchParams: query } = new URL(request.url!, drive.address);
    const answer = (status: number, body: unknown = {}, headers = {}) =>
      response.writeHead(status, headers).end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
    const fail = ({ status, reason }: Failure) => answer(status, { error: { code: status, errors: [{ reason }] } });
    if (request.method === 'PUT' && drive.cutUploads) return request.socket.destroy();
    const body = Buffer.concat(await request.toArray());

    if (request.headers.authorization !== `Bearer ${drive.token}`) return fail({ status: 401, reason: 'authError' });
    if (drive.failures.length > 0) return fail(drive.failures.shift()!);
    const [, upload, id] = /^(\/upload)?\/drive\/v3\/files(?:\/(\w+))?$/.exec(pathname) ?? [];
    if (id && !files.has(id)) return fail({ status: 404, reason: 'notFound' });
    const outOfScope = { status: 403, reason: 'insufficientScopes' };

    if (request.method === 'PUT') {
      const { id: fileId, name } = sessions.get(query.get('upload_id')!)!;
      files.set(fileId, { name, bytes: body });
      return answer(200, { id: fileId, name });
    }
    if (upload && query.get('uploadType') === 'resumable') {
      const metadata = JSON.parse(body.toString());
      if (!id && metadata.parents?.[0] !== 'appDataFolder') return fail(outOfScope);
      const session = `s${sessions.size}`;
      sessions.set(session, { id: id ?? `f${sessions.size}`, name: files.get(id)?.name ?? metadata.name });
      const origin = drive.sessionsAt || drive.address;
      return answer(200, {}, { Location: `${origin}/upload/drive/v3/files?uploadType=resumable&upload_id=${session}` });
    }
    if (request.method === 'DELETE' && files.delete(id)) return response.writeHead(204).end();
    if (id) return answer(200, query.get('alt') === 'media' ? files.get(id)!.bytes : { id });
    if (query.get('spaces') !== 'appDataFolder') return fail(outOfScope);
    const from = Number(query.get('pageToken')?.replace('page+', '') ?? 0);
    const more = from + 2 < files.size && query.get('fields')?.includes('nextPageToken');
    return answer(200, {
      files: [...files].slice(from, from + 2).map(([fileId, { name }]) => ({ id: fileId, name })),
      nextPageToken: more ? `page+${from + 2}` : undefined,
    });
  });

  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  drive.address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const stop = () => {
    server.closeAllConnections();
    return new Promise((closed) => server.close(closed));
  };
  return Object.assign(drive, { stop });
}
