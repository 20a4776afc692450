import { serverAddressSchema } from './serverAddress';

test.each([
  [' Sync.Example.com/ ', 'https://sync.example.com'],
  ['HTTPS://example.com:443/Range/', 'https://example.com/Range'],
  ['http://localhost:8308', 'http://localhost:8308'],
  ['http://127.0.0.1:8308/', 'http://127.0.0.1:8308'],
  ['http://[::1]:8308', 'http://[::1]:8308'],
])('"%s" is %s', (typed, address) => {
  expect(serverAddressSchema(false).parse(typed)).toBe(address);
});

test.each(['http://example.com', 'http://localhost.example.com', 'http://127.0.0.1.example.com'])(
  'only a development build takes %s',
  (typed) => {
    expect(serverAddressSchema(false).safeParse(typed).error?.message).toContain('Use an https address');
    expect(serverAddressSchema(true).parse(typed)).toBe(typed);
  },
);

test.each(['', 'two words', 'ftp://example.com', 'http://localhost@example.com'])(
  '"%s" is no address',
  (typed) => {
    expect(serverAddressSchema(true).safeParse(typed).error?.message).toContain('Enter an address');
  },
);
