import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { takeBackButton } from '../platform/backButton.js';
import { useSteadyCallback } from './useSteadyCallback.js';

/** While its screen is in front, the device's back button calls `onBack`, if there is one. */
export function useBackButton(onBack) {
    const isTaken = useIsFocused() && Boolean(onBack);
    const goBack = useSteadyCallback(() => onBack());
    useEffect(() => (isTaken ? takeBackButton(goBack) : undefined), [isTaken, goBack]);
}
