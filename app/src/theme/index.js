import { Platform } from 'react-native';
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { colors, tones } from './colors.js';

export { colors, identityColor, tones, washOf } from './colors.js';

export const fontFamily = Platform.select({ web: 'Roboto, system-ui, sans-serif' });
export const codeFontFamily = Platform.select({ ios: 'Menlo', default: 'monospace' });

const style = (fontSize, fontWeight, lineHeight) => ({
    fontFamily,
    fontSize,
    fontWeight,
    lineHeight,
});

export const textStyles = {
    display: style(28, '800', 34),
    headline: style(22, '700', 28),
    title: style(18, '800', 24),
    section: style(16, '700', 22),
    rowTitle: style(15, '700', 20),
    reading: style(15, '400', 21),
    body: style(14, '500', 20),
    detail: style(13, '400', 18),
    label: style(13, '700', 18),
    caption: style(12, '500', 16),
};

export const space = { page: 16, gap: 12 };
export const radius = { tile: 10, field: 12, card: 16, pill: 20 };
export const TOUCH_SIZE = 44;

export const fieldFrame = {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
};

export const shadows = {
    card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)' },
    raised: { boxShadow: '0 4px 12px rgba(17, 24, 39, 0.2)' },
};

export const paperTheme = {
    ...DefaultTheme,
    roundness: 14,
    fonts: configureFonts({ config: fontFamily ? { fontFamily } : {} }),
    colors: {
        ...DefaultTheme.colors,
        primary: colors.primary,
        primaryContainer: colors.primaryPale,
        background: colors.page,
        surface: colors.card,
        surfaceVariant: colors.border,
        onSurface: colors.text,
        onSurfaceVariant: colors.textSecondary,
        outline: colors.border,
        error: tones.error.text,
    },
};
