import { screen } from '@testing-library/react-native';

import { buildMember } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installMembers } from '@test/fake-api/members';
import { renderApp } from '@test/render-app';
import { fillField, pickDate, pressButton } from '@test/user-actions';

function renderAs(role, path, members = []) {
  const api = createFakeApi({ role });
  installMembers(api, members);
  return renderApp(path, { api });
}

describe('the driver list', () => {
  it('lists the members who drive, with an expired licence marked', async () => {
    await renderAs('owner', '/fleet?tab=drivers', [buildMember({ licence_expiry: '2020-01-01' })]);

    expect(await screen.findByRole('button', { name: 'Ramesh Yadav' })).toHaveTextContent(/Licence expired/);
    expect(screen.queryByText(/Meera Shah/)).toBeNull();
  });

  it('lets the Owner add the first driver', async () => {
    await renderAs('owner', '/fleet?tab=drivers');

    await pressButton('Add driver');

    expect(await screen.findByRole('radio', { name: 'Driver' })).toBeChecked();
  });

  it('tells an Admin who adds drivers', async () => {
    await renderAs('admin', '/fleet?tab=drivers');

    expect(await screen.findByText('The Owner adds drivers under Members.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add driver' })).toBeNull();
  });
});

describe('the driver detail', () => {
  it('lets an Admin save the licence', async () => {
    const driver = buildMember();
    await renderAs('admin', `/drivers/${driver.id}`, [driver]);

    await pressButton('Edit');
    await fillField('Licence no.', 'RJ14 20150012345');
    await pickDate('Valid until', '2035-06-30');
    await pressButton('Save licence');

    expect(await screen.findByRole('button', { name: 'RJ14 20150012345' })).toHaveTextContent(
      /Valid until 30 Jun 2035/,
    );
  });

  it('clears the licence', async () => {
    const driver = buildMember({ licence_no: 'RJ14 20150012345', licence_expiry: '2035-06-30' });
    await renderAs('admin', `/drivers/${driver.id}`, [driver]);

    await pressButton('Edit');
    await fillField('Licence no.', '');
    await pressButton('Clear Valid until');
    await pressButton('Save licence');

    expect(driver).toMatchObject({ licence_no: null, licence_expiry: null });
  });
});
