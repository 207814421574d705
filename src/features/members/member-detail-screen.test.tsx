import { screen } from '@testing-library/react-native';

import { buildMember, buildStartedTrip, buildTrip } from '@test/builders';
import { createApiError, createFakeApi } from '@test/fake-api';
import { buildInvitedMember, installMembers } from '@test/fake-api/members';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

function renderMember(member, trips = []) {
  const api = createFakeApi();
  installMembers(api, [member]);
  installTripStore(api, trips);
  return renderApp(`/members/${member.id}`, { api });
}

describe('an invitation', () => {
  it('is resent', async () => {
    const { api } = await renderMember(buildInvitedMember());

    await pressButton('Resend');

    expect(api.getRequests('post', '/members/{id}/invitation')).toHaveLength(1);
  });

  it('is revoked after confirmation', async () => {
    const { api } = await renderMember(buildInvitedMember());

    await pressButton('Revoke');
    await pressButton('Revoke invitation');

    expect(await screen.findByText('Invitation revoked')).toBeOnTheScreen();
    expect(api.getRequests('delete', '/members/{id}/invitation')).toHaveLength(1);
  });

  it('is pending once a driver added by name gets an address', async () => {
    await renderMember(buildMember({ email: null, user_id: null }));

    await pressButton('Edit details');
    await fillField('E-mail', 'ramesh@example.com');
    await pressButton('Save');

    expect(await screen.findByText('They join by signing in with ramesh@example.com.')).toBeOnTheScreen();
  });
});

describe('the role', () => {
  it('changes after confirmation', async () => {
    await renderMember(buildMember());

    await pressButton(/^Role/);
    await pressButton(/^Admin/);
    await pressButton('Change role');

    expect(await screen.findByText('Admin · Active')).toBeOnTheScreen();
  });

  it('removes access at once when an Owner changes their own', async () => {
    const api = createFakeApi();
    installMembers(api);
    await renderApp(`/members/${api.member.id}`, { api });

    await pressButton(/^Role/);
    await pressButton(/^Admin/);
    await pressButton('Change role');

    expect(await screen.findByText('Role changed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit details' })).toBeNull();
  });

  it('stays when the last Owner steps down', async () => {
    const api = createFakeApi();
    installMembers(api);
    api.on('patch', '/members/{id}', () => {
      throw createApiError(409, 'last_owner', { params: { organization_name: 'Desert Trail Tours' } });
    });
    await renderApp(`/members/${api.member.id}`, { api });

    await pressButton(/^Role/);
    await pressButton(/^Admin/);
    await pressButton('Change role');

    expect(await screen.findByText(/Desert Trail Tours needs an Owner/)).toBeOnTheScreen();
    expect(screen.getByText('Owner · Active')).toBeOnTheScreen();
  });
});

describe('driving', () => {
  it('is turned on for an Admin at once', async () => {
    const admin = buildMember({ role: 'admin' });
    await renderMember(admin);

    await pressButton('Also drives', 'switch');

    expect(admin.can_drive).toBe(true);
  });

  it('shows the open trips before it is turned off', async () => {
    const admin = buildMember({ role: 'admin', can_drive: true });
    await renderMember(admin, [buildTrip({ driver_id: admin.id })]);

    await pressButton('Also drives', 'switch');

    expect(await screen.findByText('1 trip will need a new assignment')).toBeOnTheScreen();
    expect(admin.can_drive).toBe(true);
  });
});

describe('deactivation', () => {
  it('first warns of the trip in progress and of unsent entries', async () => {
    const driver = buildMember();
    await renderMember(driver, [buildStartedTrip({ driver_id: driver.id })]);

    await pressButton('Deactivate member');

    expect(await screen.findByText('A trip is in progress')).toBeOnTheScreen();
    expect(screen.getByText(/Entries that their phone has not sent yet/)).toBeOnTheScreen();
  });

  it('cannot be confirmed while the open trips are unknown', async () => {
    const { api } = await renderMember(buildMember());
    api.on('get', '/trips', () => {
      throw createApiError(503, 'unavailable');
    });

    await pressButton('Deactivate member');

    expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
  });

  it('applies after confirmation', async () => {
    await renderMember(buildMember());

    await pressButton('Deactivate member');
    await pressButton('Deactivate');

    expect(await screen.findByText('This member is deactivated')).toBeOnTheScreen();
  });

  it('is undone by reactivation', async () => {
    await renderMember(buildMember({ status: 'deactivated' }));

    await pressButton('Reactivate member');

    expect(await screen.findByText('Driver · Active')).toBeOnTheScreen();
  });
});
