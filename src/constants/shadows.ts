/** Inline styles, because on phones a shadow class added after the first render remounts its view. */
export const shadows = {
  card: { boxShadow: '0 4px 10px -2px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 8px 20px -2px rgba(0, 0, 0, 0.22)' },
};
