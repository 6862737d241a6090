import { toPromptError } from './toPromptError';

it('returns a field error for fieldErrorCode', () => {
  const error = { status: 409, code: 'NAME_TAKEN' };

  expect(toPromptError(error, 'NAME_TAKEN')).toBe(
    'That name is already in use.',
  );
});

it('returns a failure for any other code', () => {
  const error = { code: 'NETWORK_UNREACHABLE' };

  expect(toPromptError(error, 'NAME_TAKEN')).toEqual({
    failureMessage: 'You’re offline. Check your connection and try again.',
  });
});
