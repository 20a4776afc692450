import { z } from 'zod';

const ADDRESS = /^(https?):\/\/([a-z\d._-]+|\[[a-f\d:]+\])(:\d{1,5})?((?:\/[\w.~%-]+)*)\/*$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** An address as typed, in the one spelling that names its store. Plain HTTP would expose the password. */
export const serverAddressSchema = (development: boolean): z.ZodType<string, string> =>
  z
    .string()
    .trim()
    .transform((typed, context) => {
      const refuse = (message: string): never => {
        context.addIssue(message);
        return z.NEVER;
      };
      const parts = ADDRESS.exec(typed.includes('://') ? typed : `https://${typed}`);
      if (!parts) return refuse('Enter an address, like https://sync.example.com.');
      const [, scheme = '', host = '', port = '', path = ''] = parts;
      const secure = scheme.toLowerCase() === 'https';
      if (!secure && !development && !LOOPBACK.test(host.toLowerCase()))
        return refuse('Use an https address. Plain http would expose your password.');
      const usualPort = secure ? ':443' : ':80';
      return `${scheme}://${host}${port === usualPort ? '' : port}`.toLowerCase() + path;
    });

export const isLoopback = (address: string): boolean => LOOPBACK.test(ADDRESS.exec(address)?.[2] ?? '');
