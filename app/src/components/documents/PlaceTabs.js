import { PLACE_NAMES } from '../../stores/documents/locations.js';
import { Pills } from '../ui/Pills.js';
import { Tabs } from '../ui/Tabs.js';

const TABS = ['mine', 'shared', 'company', 'recent', 'starred'].map((value) => ({
    value,
    label: PLACE_NAMES[value],
}));
const SHARED = [
    { value: 'shared', label: 'With me' },
    { value: 'groups', label: 'Groups' },
];

// Six tabs do not fit a small phone, so the groups' folders are a part of Shared.
export const PlaceTabs = ({ place, onGo }) => (
    <Tabs options={TABS} value={place === 'groups' ? 'shared' : place} onChange={onGo} />
);

export const isSharedPlace = (location) => SHARED.some(({ value }) => value === location);

export const SharedPills = ({ location, onGo }) => (
    <Pills label="Shared by" options={SHARED} value={location} onChange={onGo} />
);
