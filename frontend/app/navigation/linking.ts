import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { isSignedIn } from '@/store/session';
import { rememberClaimLink } from '@/store/sign-in';
import { API_ORIGIN } from '@/utils/api-origin';
import { MEMBER_PATHS, type RootParams, TAB_PATHS } from './routes';

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['karaoke://', API_ORIGIN],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      SignInCode: 'welcome/code',
      NewProfile: 'welcome/profile',
      Tabs: { screens: TAB_PATHS },
      ...MEMBER_PATHS,
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (isSignedIn()) return state;
    const claim = state?.routes.find((route) => route.name === 'ScanBill')?.params as RootParams['ScanBill'];
    if (claim?.code) rememberClaimLink(claim.code);
    return undefined;
  },
};
