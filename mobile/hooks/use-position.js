import { useAppStore } from './use-runtime';

/** @returns {{ lat: number, lng: number } | null} null without permission or without a fix. */
export const usePosition = () => useAppStore('location', (location) => location.position);
