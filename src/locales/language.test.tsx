import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { updatePreferences, usePreferences } from '@/lib/preferences';
import { createFakeApi } from '@test/fake-api';
import { buildInvoice, installInvoices } from '@test/fake-api/invoices';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

import { getText } from './use-text';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), useLocales: jest.fn() }));

function setDeviceLanguages(...languageCodes) {
  jest.mocked(useLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

beforeEach(() => {
  setDeviceLanguages('en');
  updatePreferences({ language: 'system' });
});

describe("the device's languages", () => {
  it.each([
    [['hi', 'en'], 'साइन इन'],
    [['en', 'hi'], 'Sign in'],
    [['mr', 'hi'], 'साइन इन'],
    [['ta'], 'Sign in'],
  ])('%j give the title %s', async (languageCodes, expectedTitle) => {
    setDeviceLanguages(...languageCodes);

    await renderApp('/', { signedIn: false });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it("are overridden by the user's choice", async () => {
    setDeviceLanguages('hi');
    updatePreferences({ language: 'en' });

    await renderApp('/', { signedIn: false });

    expect(await screen.findByText('Sign in')).toBeOnTheScreen();
  });
});

it('switches on Sign-in and keeps the typed address', async () => {
  await renderApp('/', { signedIn: false });
  await fillField('E-mail', 'ramesh@example.com');

  await pressButton('हिन्दी');

  expect(await screen.findByLabelText('ईमेल')).toHaveDisplayValue('ramesh@example.com');
});

it('switches in Profile', async () => {
  await renderApp('/profile');

  await pressButton(/^Language/);
  await pressButton('हिन्दी');

  expect(await screen.findByText('साइन आउट करें')).toBeOnTheScreen();
});

it('restores the chosen language at the next launch', async () => {
  updatePreferences({ language: 'hi' });
  const storedPreferences = await AsyncStorage.getItem('preferences');
  // Resetting the store also overwrites its storage, which a restart does not.
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.setItem('preferences', storedPreferences);

  await usePreferences.persist.rehydrate();

  expect(getText().common.save).toBe('सेव करें');
});

it('shares an invoice in English while the app is in Hindi', async () => {
  updatePreferences({ language: 'hi' });
  const api = createFakeApi();
  const invoice = buildInvoice();
  installInvoices(api, [invoice]);
  const { device } = await renderApp(`/invoices/${invoice.id}`, { api });

  await pressButton('इनवॉइस शेयर करें');

  await waitFor(() => expect(device.sharing.sharePdf).toHaveBeenCalled());
  expect(device.sharing.sharePdf).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.not.stringMatching(/\p{Script=Devanagari}/u) }),
  );
});
