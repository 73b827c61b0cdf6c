export const radius = { control: 8, card: 12, sheet: 16, hero: 20, round: 999 } as const
