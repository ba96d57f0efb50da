import { press, type } from '../support/wholeApp.js';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SearchBox } from '../../../src/components/common/SearchBox.js';
import { BehindSheets } from '../../../src/components/ui/BehindSheets.js';
import { Sheet } from '../../../src/components/ui/Sheet.js';

const show = (element) => render(element, { wrapper: PaperProvider });
const takers = [];

beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, taker) => {
        takers.push(taker);
        return { remove: () => takers.splice(takers.indexOf(taker), 1) };
    });
});

test('a sheet puts the keyboard away, and the back button closes the one on top', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    const closed = [];
    const closeUpper = () => closed.push('upper');
    const sheets = () => (
        <>
            <Sheet title="Lower" onClose={() => closed.push('lower')} />
            <Sheet title="Upper" onClose={closeUpper} />
        </>
    );
    show(sheets());
    screen.rerender(sheets());
    takers.at(-1)();
    expect(closed).toEqual(['upper']);
    expect(dismiss).toHaveBeenCalledTimes(2);
});

test('sheets make way for a screen that opens over their own, as a ringing call does', async () => {
    const Stack = createNativeStackNavigator();
    const navigation = createNavigationContainerRef();
    const onClose = jest.fn();
    const Writing = () => (
        <Sheet title="Outer" onClose={onClose}>
            <Sheet title="Inner" onClose={onClose}>
                <SearchBox label="Search" value="" onChange={() => {}} />
            </Sheet>
        </Sheet>
    );
    const Ringing = () => null;
    show(
        <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Writing" component={Writing} />
                <Stack.Screen name="Ringing" component={Ringing} />
            </Stack.Navigator>
        </NavigationContainer>,
    );
    await type('Search', 'Hợp');

    act(() => navigation.navigate('Ringing'));
    expect(screen.queryAllByText(/Outer|Inner/)).toEqual([]);
    act(() => takers.at(-1)());
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('Hợp');
    takers.at(-1)();
    expect(onClose).toHaveBeenCalledTimes(1);
});

test('a screen reader cannot reach the screen behind a sheet', () => {
    const page = (isOpen) => (
        <BehindSheets>
            <SearchBox label="Search" value="" onChange={() => {}} />
            {isOpen && <Sheet title="Open" onClose={() => {}} />}
        </BehindSheets>
    );
    const hidden = { includeHiddenElements: true };
    show(page(true));
    expect(screen.getByLabelText('Search', hidden)).not.toBeVisible();
    screen.rerender(page(false));
    expect(screen.getByLabelText('Search')).toBeVisible();
});

test('a sheet that throws can be closed', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const onClose = jest.fn();
    const Faulty = () => null.title;
    show(
        <Sheet title="Share" onClose={onClose}>
            <Faulty />
        </Sheet>,
    );
    await press('Go back');
    expect(onClose).toHaveBeenCalled();
});

test('a search box shows a keystroke before its owner does, and then follows its owner', async () => {
    const box = (value) => <SearchBox label="Search" value={value} onChange={() => {}} />;
    show(box(''));
    await type('Search', 'a');
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('a');
    screen.rerender(box('a'));
    screen.rerender(box(''));
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});
