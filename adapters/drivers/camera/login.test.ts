import { authorization } from './login';

// The worked example of RFC 7616, section 3.9.1.
const LOGIN = { username: 'Mufasa', password: 'Circle of Life' };
const REQUEST = { path: '/dir/index.html', count: 1, clientNonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ' };
const challenge = (algorithm) =>
  `Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=${algorithm}, nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v"`;

test.each([
  [challenge('MD5'), '8ca523f5e9506fed4657c9700eebdbec'],
  [challenge('SHA-256'), '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1'],
  [`Basic realm="other", ${challenge('MD5')}, ${challenge('SHA-256')}`, '8ca523f5e9506fed4657c9700eebdbec'],
])('answers %s', (offered, response) => {
  expect(authorization(offered, LOGIN, REQUEST)).toContain(`response="${response}"`);
});

test('a quote in a user name stays inside its field', () => {
  expect(authorization(challenge('MD5'), { ...LOGIN, username: 'a", realm="b' }, REQUEST)).toContain(
    'username="a\\", realm=\\"b"',
  );
});
