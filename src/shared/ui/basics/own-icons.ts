/** What Material Design Icons lacks, drawn as its outlined icons are: strokes of 2 on a grid of 24. */
export const OWN_ICONS = {
  'scored-tablet': 'M2.5 9.5a9.5 5.5 0 1 0 19 0a9.5 5.5 0 1 0-19 0v5a9.5 5.5 0 0 0 19 0v-5M6.5 14l11-9',
  tube: 'M5.5 2.5h13L15.5 17h-7zM6.5 6h11M10 17v4.5h4V17M12 9.5v4M10 11.5h4',
  'first-aid-kit':
    'M5 7h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2zM8.5 7V5a1.5 1.5 0 0 1 1.5-1.5h4A1.5 1.5 0 0 1 15.5 5v2M12 10.5v6M9 13.5h6',
}
