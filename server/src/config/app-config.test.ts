import { AppConfig } from './app-config.js';

it('names a missing DATABASE_URL', () => {
  expect(() => new AppConfig({})).toThrow('DATABASE_URL');
});

it('omits the value of an invalid variable from the error', () => {
  expect(
    () => new AppConfig({ DATABASE_URL: 'mysql://user:secret@host' }),
  ).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
