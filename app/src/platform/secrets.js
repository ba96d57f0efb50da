import * as Keychain from 'react-native-keychain';

// Readable while the phone is locked in a pocket, and never copied to a backup or another phone.
const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

export const secrets = {
    async get(service) {
        const found = await Keychain.getGenericPassword({ service });
        return found ? found.password : null;
    },
    async set(service, value) {
        const saved = await Keychain.setGenericPassword(service, value, { service, accessible });
        if (!saved) throw new Error("The phone's keychain refused to keep the sign-in");
    },
    remove: (service) => Keychain.resetGenericPassword({ service }),
};
