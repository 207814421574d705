import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { addMembership, closeOrganization } from '@test/fake-api/account';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

async function renderWithoutOrganization(path) {
  const api = createFakeApi({ role: 'driver' });
  const memberSession = closeOrganization(api);
  return { ...(await renderApp(path, { api })), memberSession };
}

describe('Welcome', () => {
  it('offers a new user both ways to start', async () => {
    await renderWithoutOrganization('/welcome');

    expect(await screen.findByRole('button', { name: /Create organization/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Waiting for invite/ })).toBeOnTheScreen();
  });

  it('opens the organization chosen from several', async () => {
    const api = createFakeApi({ role: 'driver' });
    addMembership(api, 'Pink City Cabs');
    closeOrganization(api, { keepsMemberships: true });
    await renderApp('/welcome', { api });

    await pressButton(/Pink City Cabs/);
    await pressButton('Profile', 'tab');

    expect(await screen.findByText('Driver at Pink City Cabs')).toBeOnTheScreen();
  });

  it('signs out', async () => {
    await renderWithoutOrganization('/welcome');

    await pressButton('Sign out');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});

describe('Create organization', () => {
  it('requires a name', async () => {
    const { api } = await renderWithoutOrganization('/create-organization');

    await pressButton('Create');

    expect(await screen.findByText('Name required')).toBeOnTheScreen();
    expect(api.getRequests('post', '/organizations')).toEqual([]);
  });

  it('repeats the client_id after a lost response', async () => {
    const { api, memberSession } = await renderWithoutOrganization('/create-organization');
    api.on('post', '/organizations', () => memberSession);
    api.loseNextResponse('post', '/organizations');
    await fillField('Organization name', 'Desert Trail Tours');

    await pressButton('Create');
    await pressButton('Create');

    expect(await screen.findByText('Desert Trail Tours is ready')).toBeOnTheScreen();
    const [first, second] = api.getRequests('post', '/organizations');
    expect(first.body).toMatchObject({ name: 'Desert Trail Tours', client_id: expect.any(String) });
    expect(second.body).toEqual(first.body);
  });
});

describe('Waiting for invite', () => {
  it('says when there is no invitation yet', async () => {
    await renderWithoutOrganization('/waiting-for-invite');

    await pressButton('Check again');

    expect(await screen.findByText(/No invitation yet/)).toBeOnTheScreen();
  });

  it('opens the organization once invited', async () => {
    const { api, memberSession } = await renderWithoutOrganization('/waiting-for-invite');
    api.getSession = () => memberSession;

    await pressButton('Check again');

    expect(await screen.findByRole('heading', { name: 'My Trips' })).toBeOnTheScreen();
  });

  it('shares the address to invite', async () => {
    const { device } = await renderWithoutOrganization('/waiting-for-invite');

    await pressButton('Send to the Owner');

    expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('driver@example.com'));
  });
});
