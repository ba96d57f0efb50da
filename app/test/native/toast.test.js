import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { toast, ToastHost } from '../../src/components/ui/toast.js';

jest.useFakeTimers();

test('a toast that comes as the one before runs out has its own full time', () => {
    render(
        <SafeAreaInsetsContext value={{ top: 0 }}>
            <ToastHost />
        </SafeAreaInsetsContext>,
    );
    act(() => toast.success('Saved'));
    act(() => {
        jest.advanceTimersByTime(2499);
        toast.error('The storage is full');
        jest.advanceTimersByTime(1);
    });

    act(() => jest.advanceTimersByTime(5999));
    expect(screen.queryByText('The storage is full')).not.toBeNull();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByText('The storage is full')).toBeNull();
});
