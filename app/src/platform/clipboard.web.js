import { Clipboard } from 'react-native';

// Unlike navigator.clipboard, this also works on a page served without HTTPS.
export const copyText = async (text) => Clipboard.setString(text);
