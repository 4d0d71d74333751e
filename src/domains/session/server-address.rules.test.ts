import { formatServerAddress, parseServerAddress } from './server-address.rules';

it.each([
  ['chat.halden.example', 'https://chat.halden.example'],
  ['HTTPS://Chat.Halden.Example', 'https://chat.halden.example'],
  ['  chat. halden.example \n', 'https://chat.halden.example'],
  ['chat.halden.example:8443/', 'https://chat.halden.example:8443'],
  ['https://chat.halden.example/app/set-password#token=abc', 'https://chat.halden.example'],
  ['localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('reads %j as %s', (address, expected) => {
  expect(parseServerAddress(address)).toBe(expected);
});

it.each([
  ['  ', 'empty'],
  ['https://', 'malformed'],
  ['ftp://chat.halden.example', 'malformed'],
  ['elena.rossi@halden.example', 'malformed'],
  ['chat..halden.example', 'malformed'],
  ['chat.halden.example:port', 'malformed'],
  ['http://chat.halden.example', 'insecure'],
  ['http://192.168.1.20:3000', 'insecure'],
  ['http://localhost.halden.example', 'insecure'],
  ['http://127.0.0.1.halden.example', 'insecure'],
])('rejects %j as %s', (address, errorCode) => {
  expect(() => parseServerAddress(address)).toThrow(`The server address is ${errorCode}`);
});

it('accepts plain HTTP for the trusted origin', () => {
  const origin = 'http://192.168.1.20:3000';

  expect(parseServerAddress(origin, origin)).toBe(origin);
});

it.each([
  ['https://chat.halden.example', 'chat.halden.example'],
  ['http://localhost:3000', 'localhost:3000'],
  ['https://localhost:3000', 'https://localhost:3000'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
])('formats %s as %s', (serverUrl, expected) => {
  expect(formatServerAddress(serverUrl)).toBe(expected);
});
