import { useTestServer } from '../support/test-server.js';

const server = useTestServer(() => ({
  OPERATOR_NAME: 'Smith & Sons Ltd',
  OPERATOR_EMAIL: 'privacy@smith.example',
}));

it('serves the policy as HTML with the configured operator', async () => {
  const { headers, body } = await server.sendRequest({ url: '/privacy' });

  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  expect(body.toString()).toContain('Smith &amp; Sons Ltd runs this service');
  expect(body.toString()).toContain('mailto:privacy@smith.example');
});

it("returns the operator's contact", async () => {
  const { body } = await server.sendRequest({ url: '/privacy/contact' });

  expect(body).toEqual({
    name: 'Smith & Sons Ltd',
    email: 'privacy@smith.example',
  });
});
