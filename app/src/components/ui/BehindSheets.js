import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheets = create(() => 0);
const countSheet = (step) => useOpenSheets.setState((count) => count + step);

export function useCovering(isShown) {
    useEffect(() => {
        if (!isShown) return undefined;
        countSheet(1);
        return () => countSheet(-1);
    }, [isShown]);
}

/** Keeps a phone's screen reader out of the screens while a sheet is open. A browser needs no help. */
export const BehindSheets = ({ children }) => {
    const isCovered = useOpenSheets() > 0;
    return (
        <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={styles.screens}
        >
            {children}
        </View>
    );
};

const styles = StyleSheet.create({ screens: { flex: 1 } });
