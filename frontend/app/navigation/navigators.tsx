import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { TabBar } from '@/components/TabBar';
import { useSession } from '@/store/session';
import { takeClaimLink, useSignIn } from '@/store/sign-in';
import { MemberCardScreen } from '../member-card';
import { DeferredScreen } from './deferred-screen';
import {
  MEMBER_PATHS,
  type RootParams,
  type ScreenProps,
  TAB_PATHS,
  type TabName,
  type TabParams,
} from './routes';

const Stack = createNativeStackNavigator<RootParams>();
const Tab = createBottomTabNavigator<TabParams>();

const SCREEN_OPTIONS = { headerShown: false };

function guarded({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const claimLinkCode = useSignIn((signIn) => signIn.claimLinkCode);
  useEffect(() => {
    if (claimLinkCode) navigation.navigate('ScanBill', { code: takeClaimLink() });
  }, [claimLinkCode, navigation]);

  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={guarded}
      tabBar={(props) => <TabBar {...props} />}
    >
      {(Object.keys(TAB_PATHS) as TabName[]).map((name) => (
        <Tab.Screen key={name} name={name} component={name === 'Card' ? MemberCardScreen : DeferredScreen} />
      ))}
    </Tab.Navigator>
  );
}

function deferred(names: (keyof RootParams)[]): ReactElement[] {
  return names.map((name) => <Stack.Screen key={name} name={name} component={DeferredScreen} />);
}

/** The session decides which screens exist, so ending it unmounts all that a member had open. */
export function RootNavigator(): ReactElement {
  const session = useSession((state) => state.session);
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guarded}>
      {session?.hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {deferred(Object.keys(MEMBER_PATHS) as (keyof typeof MEMBER_PATHS)[])}
        </>
      ) : (
        deferred(session ? ['NewProfile'] : ['Welcome', 'SignInCode'])
      )}
    </Stack.Navigator>
  );
}
