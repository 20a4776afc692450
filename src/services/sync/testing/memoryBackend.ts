import { randomUUID } from 'node:crypto';
import type { ZodType } from 'zod';
import { CALL_TIMEOUT_MS, MAX_RECORDS_PER_CALL, MAX_UPLOAD_BYTES } from '@/constants/api';
import { CallError, noAnswer } from '@/core/sync/CallError';
import { isJpeg } from '@/core/sync/isJpeg';
import { linksOf, photoOf } from '@/core/sync/links';
import { mergePush } from '@/core/sync/merge';
import { pushSchema, resetSchema, signInSchema, signUpSchema } from '@/types/api.types';
import type { Backend, Cursor, WireRecord } from '@/types/api.types';

interface Account {
  id: string;
  email: string;
  password: string;
  recoveryCode: string;
  tokens: string[];
  /** In the order of their stamps. */
  rows: Map<string, { stamp: number; photoId: string | null; record: WireRecord }>;
  stamps: number[];
  photos: Map<string, Uint8Array>;
}

const overWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

function refuse(status: number): never {
  throw new CallError(status, `The stand-in answered ${status}.`);
}

const parse = <Value>(schema: ZodType<Value>, body: unknown): Value =>
  schema.safeParse(body).data ?? refuse(400);

function grant(account: Account) {
  account.tokens.push(randomUUID());
  return { token: account.tokens.at(-1)!, userId: account.id };
}

function checkHistory({ stamps }: Account, { since, seen }: Cursor = {}) {
  const stamp = Math.max(Number(since ?? 0), Number(seen ?? 0));
  if (stamp && !stamps.includes(stamp)) refuse(409);
}

const usesPhoto = ({ rows }: Account, id: string) =>
  [...rows.values()].some(({ record }) => photoOf(record) === id);

function locate(account: Account, id: string) {
  if (usesPhoto(account, id)) return { photoId: id, deleted: false };
  const row = account.rows.get(id) ?? [...account.rows.values()].find(({ photoId }) => photoId === id);
  return { photoId: row?.photoId ?? id, deleted: !!row?.record.deletedAt };
}

/** The backend in memory. Set `delayMs` or `failWith` to make it slow, fail or sign the caller out. */
export class MemoryBackend {
  accounts: Account[] = [];
  delayMs = 0;
  /** A status for every call, or null for no answer at all. */
  failWith: number | null | undefined = undefined;
  calls: (keyof Backend)[] = [];
  private lastStamp = 0;

  /** The backend as a caller with this token sees it. */
  as(token?: string): Backend {
    const calls = Object.entries(this.answers(token)).map(([name, answer]) => [
      name,
      async (...args: unknown[]) => {
        this.calls.push(name as keyof Backend);
        const { delayMs } = this;
        if (delayMs) await new Promise((done) => setTimeout(done, Math.min(delayMs, CALL_TIMEOUT_MS)));
        if (this.failWith === null || delayMs >= CALL_TIMEOUT_MS) throw noAnswer();
        if (this.failWith) refuse(this.failWith);
        return answer(...args);
      },
    ]);
    return Object.fromEntries(calls);
  }

  /** Returns a function that restores what the backend holds now. */
  backUp() {
    const copy = (accounts: Account[]) =>
      accounts.map((held) => ({
        ...held,
        rows: new Map(held.rows),
        stamps: [...held.stamps],
        photos: new Map(held.photos),
      }));
    const backup = copy(this.accounts);
    return () => void (this.accounts = copy(backup));
  }

  private answers(token?: string): Backend {
    const caller = () => this.accounts.find(({ tokens }) => tokens.includes(token!)) ?? refuse(401);
    const byEmail = (email: string) => this.accounts.find((account) => account.email === email);
    return {
      signUp: async (body) => {
        const credentials = parse(signUpSchema, body);
        if (byEmail(credentials.email)) refuse(409);
        const empty = { tokens: [], rows: new Map(), stamps: [], photos: new Map() };
        const account = { ...credentials, ...empty, id: randomUUID(), recoveryCode: randomUUID() };
        this.accounts.push(account);
        return { ...grant(account), recoveryCode: account.recoveryCode };
      },
      signIn: async (body) => {
        const { email, password } = parse(signInSchema, body);
        const account = byEmail(email);
        return account?.password === password ? grant(account) : refuse(401);
      },
      reset: async (body) => {
        const { email, password, recoveryCode } = parse(resetSchema, body);
        const account = byEmail(email);
        if (account?.recoveryCode !== recoveryCode.toLowerCase()) refuse(401);
        Object.assign(account, { password, recoveryCode: randomUUID(), tokens: [] });
        return { ...grant(account), recoveryCode: account.recoveryCode };
      },
      signOut: async () => {
        const account = caller();
        account.tokens = account.tokens.filter((other) => other !== token);
      },
      push: (records, cursor) =>
        this.push(caller(), parse(pushSchema, overWire({ records })).records, cursor),
      pull: async (cursor = {}) => {
        checkHistory(caller(), cursor);
        const { since = '0' } = cursor;
        const newer = [...caller().rows.values()].filter(({ stamp }) => stamp > Number(since));
        const page = newer.slice(0, MAX_RECORDS_PER_CALL);
        const records = overWire(page.map(({ record }) => record));
        return { records, since: String(page.at(-1)?.stamp ?? since), more: newer.length > page.length };
      },
      putPhoto: async (id, jpeg) => {
        const { photoId, deleted } = locate(caller(), id);
        if (jpeg.length > MAX_UPLOAD_BYTES) refuse(413);
        if (!isJpeg(jpeg)) refuse(415);
        if (deleted) refuse(410);
        const { photos, rows, stamps } = caller();
        photos.set(photoId, new Uint8Array(jpeg));
        for (const [key, row] of [...rows].filter(([, { record }]) => photoOf(record) === photoId)) {
          rows.delete(key);
          stamps.push(++this.lastStamp);
          rows.set(key, { ...row, stamp: this.lastStamp });
        }
      },
      getPhoto: async (id) => caller().photos.get(locate(caller(), id).photoId) ?? null,
      deleteAccount: async () => void this.accounts.splice(this.accounts.indexOf(caller()), 1),
    };
  }

  private async push(account: Account, pushed: unknown[], cursor?: Cursor) {
    checkHistory(account, cursor);
    const { rows, stamps, photos } = account;
    const { accepted, rejected, changed, photosInUse, photosLetGo } = await mergePush(pushed, {
      byId: async (ids) => ids.flatMap((id) => rows.get(id)?.record ?? []),
      linkingTo: async (ids) =>
        [...rows.values()]
          .map(({ record }) => record)
          .filter((held) => linksOf(held).some((id) => ids.includes(id))),
    });
    for (const record of changed) {
      const photoId = photoOf(record) ?? rows.get(record.id)?.photoId ?? null;
      rows.delete(record.id);
      stamps.push(++this.lastStamp);
      const stored = { ...record, ownerId: account.id, syncState: 'synced' };
      rows.set(record.id, { stamp: this.lastStamp, photoId, record: stored });
    }
    for (const id of photosLetGo) if (!usesPhoto(account, id)) photos.delete(id);
    const missingPhotos = photosInUse.filter((id) => !photos.has(id));
    return { accepted, rejected, missingPhotos, seen: String(stamps.at(-1) ?? 0) };
  }
}
