import axios, { isAxiosError } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { CALL_TIMEOUT_MS, PHOTO_TIMEOUT_MS } from '@/constants/api';
import { CallError, failedWith, noAnswer } from '@/core/sync/CallError';
import { grantSchema, pullReplySchema, pushReplySchema } from '@/types/api.types';
import type { Backend } from '@/types/api.types';
import { PATHS } from './endpoints';

// A hotspot's login page, or a mistyped address, also answers 200.
const strangeAnswer = (): CallError =>
  new CallError(
    null,
    'Something other than the sync server answered. Check the address and your connection.',
  );

function toCallError(error: unknown): CallError {
  const response = isAxiosError<{ error?: unknown } | null>(error) ? error.response : undefined;
  if (!response) return noAnswer();
  const { status, data } = response;
  const message = typeof data?.error === 'string' ? data.error : `The server answered with error ${status}.`;
  return new CallError(status, message);
}

/** Aborting the signal ends every call in flight. */
export function backendAt(server: string, token?: string, signal?: AbortSignal): Backend {
  const http = axios.create({
    baseURL: server,
    timeout: CALL_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    signal,
  });
  http.interceptors.response.use(undefined, (error: unknown) => Promise.reject(toCallError(error)));

  async function read<Reply>(schema: ZodType<Reply>, call: AxiosRequestConfig): Promise<Reply> {
    const reply = schema.safeParse((await http.request(call)).data);
    if (!reply.success) throw strangeAnswer();
    return reply.data;
  }
  async function command(call: AxiosRequestConfig): Promise<void> {
    if ((await http.request(call)).status !== 204) throw strangeAnswer();
  }

  return {
    signUp: (data) => read(grantSchema, { method: 'POST', url: PATHS.signUp, data }),
    signIn: (data) => read(grantSchema, { method: 'POST', url: PATHS.signIn, data }),
    reset: (data) => read(grantSchema, { method: 'POST', url: PATHS.reset, data }),
    signOut: () => command({ method: 'POST', url: PATHS.signOut }),
    push: (records, params) =>
      read(pushReplySchema, { method: 'POST', url: PATHS.push, params, data: { records } }),
    pull: (params) => read(pullReplySchema, { url: PATHS.pull, params }),
    putPhoto: (id, jpeg) =>
      command({
        method: 'PUT',
        url: PATHS.photo(id),
        // Axios would send the whole buffer under a view.
        data: new Uint8Array(jpeg).buffer,
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: PHOTO_TIMEOUT_MS,
      }),
    async getPhoto(id, size) {
      try {
        const { data, headers } = await http.get<ArrayBuffer>(PATHS.photo(id), {
          params: { size },
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
        });
        if (headers['content-type'] !== 'image/jpeg') throw strangeAnswer();
        return new Uint8Array(data);
      } catch (error) {
        if (failedWith(error, 404)) return null;
        throw error;
      }
    },
    deleteAccount: () => command({ method: 'DELETE', url: PATHS.accountData }),
  };
}
