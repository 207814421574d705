import type { LinkingOptions } from '@react-navigation/native';

import type { Schemas } from '@/api/types';

import type { RootParamList } from './routes';
import { SCREENS, type ScreenName } from './screens';
import { getStackedNames, getTabNames } from './tabs';

type Linking = LinkingOptions<RootParamList>;

const PREFIXES = ['tourmile://'];

export const SIGNED_OUT_LINKING: Linking = { prefixes: PREFIXES, config: { screens: { SignIn: 'sign-in' } } };

export const NO_ORGANIZATION_LINKING: Linking = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: 'Welcome',
    screens: {
      Welcome: 'welcome',
      CreateOrganization: 'create-organization',
      WaitingForInvite: 'waiting-for-invite',
      DeleteAccount: SCREENS.DeleteAccount.path,
    },
  },
};

function getPaths(names: ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));
}

export function createMemberLinking(role: Schemas['Member']['role']): Linking {
  return {
    prefixes: PREFIXES,
    config: {
      // A linked screen opens above the tabs, so Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: getPaths(getTabNames(role)) }, ...getPaths(getStackedNames(role)) },
    },
  };
}
