export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {card: 20, field: 14, thumbnail: 12, full: 999} as const;

export const sizes = {
    screenMargin: 16,
    touchTarget: 44,
    button: 50,
    /** Visible height of chips and compact buttons, whose touch area is `touchTarget` high. */
    compactControl: 36,
    /** Fits the narrowest screen. */
    maxChipWidth: 280,
    thumbnail: 48,
    profileAvatar: 84,
} as const;

export const opacities = {pressed: 0.65, disabled: 0.45} as const;
