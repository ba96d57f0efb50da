import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

export const Spinner = () => <ActivityIndicator aria-label="Loading" style={styles.spinner} />;

const styles = StyleSheet.create({ spinner: { padding: 32 } });
