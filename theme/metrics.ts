export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { badge: 8, iconButton: 12, control: 14, card: 16, sheet: 24 };

export const MIN_TOUCH_SIZE = 44;

/** Forms and lists stop growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

/** Above this font scale, columns of text stack. */
export const LARGE_FONT_SCALE = 1.3;
