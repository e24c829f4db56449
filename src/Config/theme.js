/** Colours that are the same in light and dark. */
const FIXED_COLORS = {
    onHeader: "#FFFFFF",
    headerControl: "rgba(0, 0, 0, 0.16)",
    quantityBadge: "#FFC107",
    onQuantityBadge: "#212121",
    gradientStart: "#0D47A1",
    gradientEnd: "#1976D2",
    onColor: "#FFFFFF",
    coverLabel: "rgba(24, 24, 24, 0.82)",
    scrim: "rgba(0, 0, 0, 0.54)",
    transparent: "transparent",
};

export const PALETTES = {
    light: {
        ...FIXED_COLORS,
        header: "#1976D2",
        primary: "#1976D2",
        onPrimary: "#FFFFFF",
        primaryContainer: "#E3F2FD",
        onPrimaryContainer: "#1565C0",
        primaryMuted: "#90CAF9",
        background: "#F5F5F5",
        surface: "#FFFFFF",
        raisedSurface: "#FFFFFF",
        track: "#E6E6E6",
        key: "#F5F5F5",
        tagHighlight: "transparent",
        border: "#E6E6E6",
        outline: "#8E8E8E",
        onSurface: "#212121",
        onSurfaceVariant: "#616161",
        success: "#256B29",
        successContainer: "#E8F5E9",
        warning: "#9A4A00",
        warningContainer: "#FFF3E0",
        error: "#C62828",
        errorContainer: "#FFEBEE",
    },
    dark: {
        ...FIXED_COLORS,
        header: "#14273D",
        primary: "#64B5F6",
        onPrimary: "#0A1929",
        primaryContainer: "#173049",
        onPrimaryContainer: "#90CAF9",
        primaryMuted: "#2F5E8C",
        background: "#101418",
        surface: "#1B2128",
        raisedSurface: "#36414D",
        track: "#232B34",
        key: "#28313B",
        // Laid over a colour tag, it lifts the tag to 3:1 against the dark surfaces.
        tagHighlight: "rgba(255, 255, 255, 0.35)",
        border: "#2D3640",
        outline: "#73808C",
        onSurface: "#ECEFF1",
        onSurfaceVariant: "#A7B2BC",
        success: "#81C784",
        successContainer: "#18301C",
        warning: "#FFB74D",
        warningContainer: "#382810",
        error: "#EF9A9A",
        errorContainer: "#3A1B1D",
    },
};

/** Pairs of palette keys that meet WCAG AA together. */
export const TONES = {
    primary: { background: "primary", foreground: "onPrimary" },
    tonal: { background: "primaryContainer", foreground: "onPrimaryContainer" },
    selected: { background: "primaryMuted", foreground: "onSurface" },
    surface: { background: "surface", foreground: "onPrimaryContainer" },
    plain: { background: "transparent", foreground: "onPrimaryContainer" },
    neutral: { background: "background", foreground: "onSurfaceVariant" },
    disabled: { background: "border", foreground: "onSurfaceVariant" },
    success: { background: "successContainer", foreground: "success" },
    warning: { background: "warningContainer", foreground: "warning" },
    error: { background: "errorContainer", foreground: "error" },
    plainError: { background: "transparent", foreground: "error" },
    plainNeutral: { background: "transparent", foreground: "onSurfaceVariant" },
    header: { background: "transparent", foreground: "onHeader" },
    cover: { background: "coverLabel", foreground: "onColor" },
};

export const TAG_COLORS = {
    purple: "#5E35B1",
    blue: "#0277BD",
    teal: "#00796B",
    green: "#2E7D32",
    ochre: "#8D6E00",
    orange: "#D13F12",
    pink: "#C2185B",
    slate: "#455A64",
};

export const FONTS = {
    regular: { family: "Poppins-Regular", weight: "400" },
    medium: { family: "Poppins-Medium", weight: "500" },
    semiBold: { family: "Poppins-SemiBold", weight: "600" },
    bold: { family: "Poppins-Bold", weight: "700" },
};

export const TEXT_VARIANTS = {
    micro: { fontSize: 11, lineHeight: 16, weight: "medium" },
    caption: { fontSize: 12, lineHeight: 18, weight: "regular" },
    tile: { fontSize: 12, lineHeight: 16, weight: "medium" },
    table: { fontSize: 13, lineHeight: 19, weight: "regular" },
    body: { fontSize: 14, lineHeight: 21, weight: "regular" },
    label: { fontSize: 14, lineHeight: 21, weight: "medium" },
    heading: { fontSize: 16, lineHeight: 24, weight: "semiBold" },
    subtitle: { fontSize: 18, lineHeight: 26, weight: "semiBold" },
    title: { fontSize: 20, lineHeight: 28, weight: "semiBold" },
    amount: { fontSize: 24, lineHeight: 32, weight: "bold" },
    display: { fontSize: 36, lineHeight: 48, weight: "bold" },
    hero: { fontSize: 76, lineHeight: 96, weight: "bold" },
};

/** Every layout is designed for text up to this scale. */
export const MAX_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const SHADOWS = {
    card: "0 1px 3px rgba(0, 0, 0, 0.1)",
    floating: "0 4px 12px rgba(0, 0, 0, 0.22)",
    panel: "0 -2px 12px rgba(0, 0, 0, 0.12)",
};

export const SIZES = {
    touchTarget: 44,
    button: 52,
    header: 58,
    key: 48,
    keyGap: 6,
    maxContentWidth: 720,
    maxSheetWidth: 520,
};

export const BREAKPOINTS = {
    narrowWidth: 360,
    wideWidth: 720,
    shortHeight: 640,
    landscapePhoneHeight: 480,
};

export const ANIMATION_DURATION_MS = 200;
export const PRESSED_OPACITY = 0.6;
