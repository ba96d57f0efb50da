import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Icon } from './components/common/Icon.js';
import { CrashGuard } from './components/ui/CrashGuard.js';
import { ToastHost } from './components/ui/toast.js';
import { ClientContext } from './hooks/useWorkspace.js';
import { Entrance } from './navigation/Entrance.js';
import { platform } from './platform/index.js';
import { createClient } from './stores/client.js';
import { paperTheme } from './theme/index.js';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

export const App = () => {
    const [client] = useState(() => createClient(platform));
    useEffect(() => {
        client.start();
        return () => void client.stop();
    }, [client]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ClientContext value={client}>
                        <StatusBar barStyle="dark-content" />
                        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                            <CrashGuard>
                                <Entrance />
                            </CrashGuard>
                        </PaperProvider>
                        <ToastHost />
                    </ClientContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
