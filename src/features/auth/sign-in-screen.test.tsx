import { screen } from '@testing-library/react-native';

import { createApiError, createFakeApi, createNetworkError } from '@test/fake-api';
import { renderApp, restartApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

const CODE_FIELD = '6-digit code';

async function requestCode(api = createFakeApi({ role: 'driver' }), email = 'office@example.com') {
  const app = await renderApp('/sign-in', { api, signedIn: false });
  await fillField('E-mail', email);
  await pressButton('Sign in with e-mail');
  return app;
}

function refuseCodes(api, code) {
  api.on('post', '/auth/verify', () => {
    throw createApiError(401, code);
  });
}

function dropConnection() {
  throw createNetworkError();
}

describe('the e-mail step', () => {
  it('requests a code for the trimmed, lower-cased address', async () => {
    const { api } = await requestCode(undefined, ' Office@Example.com ');

    expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/request-code')[0].body).toEqual({ email: 'office@example.com' });
  });

  it('sends nothing for a malformed address', async () => {
    const { api } = await requestCode(undefined, 'office@');

    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(api.getRequestCount()).toBe(0);
  });

  it('keeps the address when the server is unreachable', async () => {
    const api = createFakeApi();
    api.on('post', '/auth/request-code', dropConnection);

    await requestCode(api);

    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('office@example.com');
  });
});

describe('the code step', () => {
  it('signs in once the sixth digit is pasted', async () => {
    const { api } = await requestCode();

    await fillField(CODE_FIELD, '481 902');

    expect(await screen.findByRole('heading', { name: 'My Trips' })).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/verify')[0].body).toEqual({ email: 'office@example.com', code: '481902' });
  });

  it('sends no incomplete code', async () => {
    const { api } = await requestCode();

    await fillField(CODE_FIELD, '481');
    await pressButton('Sign in');

    expect(screen.getByText('Enter all 6 digits')).toBeOnTheScreen();
    expect(api.getRequests('post', '/auth/verify')).toEqual([]);
  });

  it('counts down before it offers a new code', async () => {
    await requestCode();

    expect(await screen.findByText(/^Send a new code in 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  it('empties the boxes after a wrong code', async () => {
    const { api } = await requestCode();
    refuseCodes(api, 'code_wrong');

    await fillField(CODE_FIELD, '000000');

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('');
  });

  it('sends a new code at once after an expired one', async () => {
    const { api } = await requestCode();
    refuseCodes(api, 'code_expired');
    await fillField(CODE_FIELD, '481902');

    await pressButton('Send a new code');

    expect(api.getRequests('post', '/auth/request-code')).toHaveLength(2);
    expect(screen.queryByText(/This code no longer works/)).toBeNull();
  });

  it('keeps the code when the server is unreachable', async () => {
    const { api } = await requestCode();
    api.on('post', '/auth/verify', dropConnection);

    await fillField(CODE_FIELD, '481902');

    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('481902');
  });

  it('signs in through Retry while the first request hangs', async () => {
    const { api } = await requestCode();
    const restoreHandler = api.on('post', '/auth/verify', () => new Promise(() => undefined));
    await fillField(CODE_FIELD, '481902');
    restoreHandler();

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'My Trips' })).toBeOnTheScreen();
  });

  it('is still open after a restart', async () => {
    const app = await requestCode();

    await restartApp('/sign-in', app);

    expect(await screen.findByText(/We sent a 6-digit code to office@example.com/)).toBeOnTheScreen();
  });

  it('returns to the address for correction', async () => {
    await requestCode();

    await pressButton('Change e-mail');

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('office@example.com');
  });
});
