/** Theme colour names, in the order that reports list the outcomes. */
export const OUTCOME_COLORS = {
  first: 'primary',
  independent: 'success',
  assisted: 'accentText',
  noResponse: 'textSecondary',
};

/** Theme colour names for prompt levels 0 to 3, then for no response. */
export const PROMPT_COLORS = [
  'success',
  'primaryFill',
  'violet',
  'accent',
  'outline',
];
