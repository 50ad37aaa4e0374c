// Replaces expo-secure-store, for which jest-expo has no working mock.
const items = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'this-device-only';
export const getItemAsync = async (key) => items.get(key) ?? null;
export const setItemAsync = jest.fn(async (key, value) => items.set(key, value));
export const deleteItemAsync = async (key) => items.delete(key);
