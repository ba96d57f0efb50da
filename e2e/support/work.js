import { button, expect } from './fixtures.js';

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });

export async function pickDate(page, label, date) {
    await button(page, new RegExp(`^${label}`)).click();
    await page.locator('input[type=date]').fill(date);
}

/** The pushes that a closed phone of this person would be sent, as a function that lists them. */
export async function listenForPushes(server, person) {
    const phone = await server.signIn(...Object.values(person.credentials));
    await phone.post('/devices', { pushToken: phone.refreshToken.slice(-20), platform: 'android' });
    const { heard, socket } = await phone.connect();
    return async (push) => {
        await expect.poll(() => heard('push:new')).toContainEqual(expect.objectContaining(push));
        socket.close();
    };
}
