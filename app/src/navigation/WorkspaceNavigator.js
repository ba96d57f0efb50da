import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Portal } from 'react-native-paper';
import { BehindSheets } from '../components/ui/BehindSheets.js';
import { ConfirmHost } from '../components/ui/confirm.js';
import { CrashGuard } from '../components/ui/CrashGuard.js';
import { colors } from '../theme/index.js';
import { linking } from './linking.js';
import { overlays, stackScreens, tabs } from './routes/index.js';
import { TabBar } from './TabBar.js';

const Stack = createNativeStackNavigator();
const Bottom = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const OWN_HEADER = { headerShown: false };
const WINDOW_TITLE = { formatter: () => 'Employee Workflow' };

const guarded = ({ navigation, children }) => (
    <CrashGuard onLeave={() => navigation.canGoBack() && navigation.goBack()}>
        {children}
    </CrashGuard>
);

const TabScreens = () => (
    <Bottom.Navigator
        screenOptions={OWN_HEADER}
        screenLayout={guarded}
        tabBar={(props) => <TabBar {...props} />}
    >
        {tabs.map(({ name, component }) => (
            <Bottom.Screen key={name} name={name} component={component} />
        ))}
    </Bottom.Navigator>
);

export const WorkspaceNavigator = () => (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={WINDOW_TITLE}>
        <Portal.Host>
            <BehindSheets>
                <Stack.Navigator screenOptions={OWN_HEADER} screenLayout={guarded}>
                    <Stack.Screen name="Tabs" component={TabScreens} />
                    {stackScreens.map(({ name, component, options }) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                            options={options}
                            getId={({ params }) => params?.id}
                        />
                    ))}
                </Stack.Navigator>
            </BehindSheets>
            {overlays.map((Overlay, index) => (
                <Overlay key={index} />
            ))}
            <ConfirmHost />
        </Portal.Host>
    </NavigationContainer>
);
