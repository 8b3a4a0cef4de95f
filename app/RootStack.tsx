import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { ComponentProps, ComponentType } from 'react';
import { Platform } from 'react-native';
import type { RootParams, RouteName, Routes } from '@/types/navigation';
import { ScreenContainer, STACK_PRESENTATION } from './ScreenContainer';

const Stack = createNativeStackNavigator<RootParams>();

type LinkConfig = NonNullable<LinkingOptions<RootParams>['config']>;

export const DOCUMENT_TITLE_OPTIONS = { formatter: () => 'Standbook' };

export function createLinking(
  routes: Routes,
  initialRouteName: RouteName,
  nestedScreens: LinkConfig['screens'] = {},
): LinkingOptions<RootParams> {
  const paths = Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
  // The server delivers the web app under /app.
  const basePath = Platform.OS === 'web' ? 'app' : undefined;
  return {
    prefixes: [createURL('/')],
    config: { path: basePath, initialRouteName, screens: { ...paths, ...nestedScreens } },
  };
}

type RootStackProps = Pick<ComponentProps<typeof Stack.Navigator>, 'layout'> & { routes: Routes };

/** The first of `routes` is the initial screen. */
export function RootStack({ routes, layout }: RootStackProps) {
  return (
    <Stack.Navigator
      layout={layout}
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
      screenLayout={({ children, navigation }) => (
        <ScreenContainer onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
          {children}
        </ScreenContainer>
      )}
    >
      {Object.entries(routes).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name as RouteName} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
