/** Heights are minimums: every control grows with its text. */
export const sizes = { target: 44, field: 50, largeButton: 56 } as const
