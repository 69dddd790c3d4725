export const limits = {
  steps: 50,
  totalMinutes: 48 * 60,
  stepMinutes: 1440,
  /** Buffers and lead times. */
  marginMinutes: 120,
  stepName: 60,
  templateName: 40,
  title: 80,
  place: 200,
} as const;
