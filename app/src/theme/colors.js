export const colors = {
    primary: '#4F46E5',
    primaryBright: '#6366F1',
    primaryPale: '#EEF2FF',
    onPrimary: '#FFFFFF',
    onPrimarySoft: '#E0E7FF',
    danger: '#DC2626',
    page: '#F8FAFC',
    card: '#FFFFFF',
    border: '#E5E7EB',
    divider: '#F3F4F6',
    text: '#111827',
    textSoft: '#374151',
    textSecondary: '#6B7280',
    highlight: '#FDE68A',
    scrim: 'rgba(17, 24, 39, 0.45)',
    night: '#111827',
    transparent: 'transparent',
};

/** `tint` is for icons and stripes, `fill` for grounds, and `text` is readable on that fill. */
export const tones = {
    primary: { tint: '#6366F1', fill: '#EEF2FF', text: '#4F46E5' },
    success: { tint: '#10B981', fill: '#D1FAE5', text: '#065F46' },
    warning: { tint: '#F59E0B', fill: '#FEF3C7', text: '#92400E' },
    error: { tint: '#EF4444', fill: '#FEE2E2', text: '#991B1B' },
    blue: { tint: '#2196F3', fill: '#DBEAFE', text: '#1E40AF' },
    violet: { tint: '#8B5CF6', fill: '#EDE9FE', text: '#5B21B6' },
    cyan: { tint: '#06B6D4', fill: '#CFFAFE', text: '#155E75' },
    neutral: { tint: '#6B7280', fill: '#F3F4F6', text: '#374151' },
};

/** A colour at 15 %, the ground of an icon tile. */
export const washOf = (tint) => `${tint}26`;

const IDENTITY_COLORS = [
    '#7C3AED',
    '#047857',
    '#B45309',
    '#0E7490',
    '#BE185D',
    '#1D4ED8',
    '#4338CA',
];

/** The same dark colour for a person or a group every time: an avatar's ground, a sender's name. */
export function identityColor(id = '') {
    const sum = [...id].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 9973, 0);
    return IDENTITY_COLORS[sum % IDENTITY_COLORS.length];
}
