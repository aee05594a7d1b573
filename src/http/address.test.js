import {requireHostAddress} from './address';

test.each([
  ['192.168.1.20:8470', 'http://192.168.1.20:8470'],
  ['http://10.0.0.5/', 'http://10.0.0.5'],
  ['172.31.0.1', 'http://172.31.0.1'],
  ['127.0.0.1:80', 'http://127.0.0.1:80'],
  ['[fd00::1]:8470', 'http://[fd00::1]:8470'],
  [' Office.local:3000 ', 'http://office.local:3000'],
  ['HTTPS://pos.example.com/till/', 'https://pos.example.com/till'],
])('%s is accepted as %s', (address, expectedUrl) => {
  expect(requireHostAddress(address)).toBe(expectedUrl);
});

test.each([
  'pos.example.com',
  'http://203.0.113.7',
  '172.32.0.1',
  '192.168.1.20.example.com',
  'localhost.example.com',
  '[2001:db8::1]',
  '[::ffff:203.0.113.7]',
  '3405803783',
  '010.0.0.1',
])('plain http to %s is refused', address => {
  expect(() => requireHostAddress(address)).toThrow(
    expect.objectContaining({code: 'insecureAddress'}),
  );
});

test.each([
  '',
  'ftp://10.0.0.1',
  '10.0.0.1:70000',
  '10.0.0.1@example.com',
  '10.0.0.1?a=1',
])('"%s" is no address', address => {
  expect(() => requireHostAddress(address)).toThrow(
    expect.objectContaining({code: 'invalidAddress'}),
  );
});
