export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, gutter: 16 } as const

export const radius = { control: 8, card: 12, sheet: 16, hero: 20, round: 999 } as const

/** Heights are minimums: every control grows with its text. */
export const sizes = { target: 44, field: 50, largeButton: 56 } as const
