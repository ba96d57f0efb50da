export const StoredImage = () => null;
