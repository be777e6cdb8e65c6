export const space = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, lg: 20, xl: 24 };

export const radius = { small: 8, control: 12, card: 16, dialog: 20, hero: 28, pill: 999 };

export const size = { touch: 44, control: 50, content: 760, wide: 768, listPane: 360, rail: 96 };
