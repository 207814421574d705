import { screen } from '@testing-library/react-native';

import { buildMember } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { buildInvitedMember, installMembers } from '@test/fake-api/members';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

function renderMembers(members = []) {
  const api = createFakeApi();
  installMembers(api, members);
  return renderApp('/members', { api });
}

describe('the list', () => {
  it('prompts an Owner who is alone to invite', async () => {
    await renderMembers();

    expect(await screen.findByText('Only you so far')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await renderMembers([buildMember(), buildInvitedMember()]);

    await pressButton('Invited', 'radio');

    expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
    expect(screen.queryByText('Ramesh Yadav')).toBeNull();
  });

  it('says when a search matches nobody', async () => {
    await renderMembers([buildMember()]);

    await fillField('Search name, e-mail or phone', 'Zoya');

    expect(await screen.findByText('No match')).toBeOnTheScreen();
  });

  it('is not permitted to an Admin', async () => {
    await renderApp('/members', { api: createFakeApi({ role: 'admin' }) });

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  });
});

describe('adding a member', () => {
  async function openForm(members) {
    const app = await renderMembers(members);
    await pressButton('Add member');
    return app;
  }

  it('invites an Admin who drives', async () => {
    const { api } = await openForm();

    await pressButton('Admin', 'radio');
    await pressButton('Also drives', 'switch');
    await fillField('E-mail', 'Anil@Example.com');
    await pressButton('Send invitation');

    expect(await screen.findByRole('button', { name: 'anil@example.com' })).toHaveTextContent(/Invited/);
    expect(api.getRequests('post', '/members')[0].body).toMatchObject({ role: 'admin', can_drive: true });
  });

  it('adds a driver by name, without an address typed earlier', async () => {
    const { api } = await openForm();

    await fillField('E-mail', 'unfinished@');
    await pressButton('Uses Tourmile', 'switch');
    await fillField('Name', 'Bhanwar Lal');
    await pressButton('Add driver');

    expect(await screen.findByRole('button', { name: 'Bhanwar Lal' })).toHaveTextContent(/No e-mail/);
    expect(api.getRequests('post', '/members')[0].body).not.toHaveProperty('email');
  });

  it('requires the name of a driver without e-mail', async () => {
    await openForm();

    await pressButton('Uses Tourmile', 'switch');
    await pressButton('Add driver');

    expect(await screen.findByText('Name required')).toBeOnTheScreen();
  });

  it('keeps the form when the address is already a member’s', async () => {
    await openForm([buildMember()]);

    await fillField('E-mail', 'driver@example.com');
    await pressButton('Send invitation');

    expect(await screen.findByText(/A member with this e-mail address already exists/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('driver@example.com');
  });
});
