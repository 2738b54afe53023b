import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { AboutScreen } from '@/screens/AboutScreen';
import { ActivityScreen } from '@/screens/ActivityScreen';
import { AreaGuideScreen } from '@/screens/AreaGuideScreen';
import { EditActivityScreen, NewActivityScreen } from '@/screens/BuilderScreen';
import { AddChildScreen, EditChildScreen } from '@/screens/ChildScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { EditMemoryScreen } from '@/screens/EditMemoryScreen';
import { GalleryScreen } from '@/screens/GalleryScreen';
import { HiddenIdeasScreen } from '@/screens/HiddenIdeasScreen';
import { HowChildrenLearnScreen } from '@/screens/HowChildrenLearnScreen';
import { IdeasScreen } from '@/screens/IdeasScreen';
import { MemoryScreen } from '@/screens/MemoryScreen';
import { NewMemoryScreen } from '@/screens/NewMemoryScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { RecapScreen } from '@/screens/RecapScreen';
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeletedScreen';
import { NewShareLinkScreen, ShareLinksScreen } from '@/screens/ShareLinksScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { usePalette } from '@/theme/useTheme';
import { linking, type StackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();
const documentTitle = { formatter: () => 'Parenting Activity Planner' };

export function Navigation({ signedIn }: { signedIn: boolean }) {
  const { ground } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="AddChild" component={AddChildScreen} />
            <Stack.Screen name="EditChild" component={EditChildScreen} />
            <Stack.Screen name="Ideas" component={IdeasScreen} />
            <Stack.Screen name="HiddenIdeas" component={HiddenIdeasScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="NewActivity" component={NewActivityScreen} />
            <Stack.Screen name="EditActivity" component={EditActivityScreen} />
            <Stack.Screen name="NewMemory" component={NewMemoryScreen} />
            <Stack.Screen name="Memory" component={MemoryScreen} />
            <Stack.Screen name="EditMemory" component={EditMemoryScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="AreaGuide" component={AreaGuideScreen} />
            <Stack.Screen name="Recap" component={RecapScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="HowChildrenLearn" component={HowChildrenLearnScreen} />
            <Stack.Screen name="ShareLinks" component={ShareLinksScreen} />
            <Stack.Screen name="NewShareLink" component={NewShareLinkScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            {__DEV__ && <Stack.Screen name="Gallery" component={GalleryScreen} />}
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
