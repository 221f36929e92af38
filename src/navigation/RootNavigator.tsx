import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useHasSidebar } from '../hooks/useSizeClass';
import { AiProviderScreen } from '../screens/AiProviderScreen';
import { CanvasListScreen } from '../screens/CanvasListScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { NotationGuideScreen } from '../screens/NotationGuideScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeletedScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SkillPacksScreen } from '../screens/SkillPacksScreen';
import { VersionScreen } from '../screens/VersionScreen';
import { VersionsScreen } from '../screens/VersionsScreen';
import { useColors } from '../theme/theme';
import type { RouteParameters } from './routes';

const Stack = createStackNavigator<RouteParameters>();

export function RootNavigator() {
  const colors = useColors();
  const hasSidebar = useHasSidebar();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Group screenOptions={hasSidebar ? { animation: 'none' } : {}}>
          <Stack.Screen name="CanvasList" component={CanvasListScreen} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          <Stack.Screen name="NotationGuide" component={NotationGuideScreen} />
          <Stack.Screen name="SkillPacks" component={SkillPacksScreen} />
          <Stack.Screen name="AiProvider" component={AiProviderScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        {/* The swipe-back gesture would take drags that start in the palette. */}
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          getId={({ params }) => params.canvasId}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Versions" component={VersionsScreen} />
        <Stack.Screen
          name="Version"
          component={VersionScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Review" component={ReviewScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
