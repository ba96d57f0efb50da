import { RequestSignaturesScreen } from '../../screens/signing/RequestSignaturesScreen.js';
import { SavedSignatureScreen } from '../../screens/signing/SavedSignatureScreen.js';
import { SignaturesScreen } from '../../screens/signing/SignaturesScreen.js';
import { SignScreen } from '../../screens/signing/SignScreen.js';

// On iOS a stroke from left to right would otherwise also swipe the screen away.
const options = { gestureEnabled: false };

export const signingRoutes = [
    { name: 'Signatures', path: 'signatures', component: SignaturesScreen },
    { name: 'Sign', path: 'signatures/:id', component: SignScreen, options },
    {
        name: 'RequestSignatures',
        path: 'request-signatures/:fileId',
        component: RequestSignaturesScreen,
    },
    { name: 'SavedSignature', path: 'signature', component: SavedSignatureScreen, options },
];
