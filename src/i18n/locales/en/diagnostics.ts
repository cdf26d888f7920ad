export const diagnostics = {
  title: 'Diagnostics',
  description: 'Helps to find a fault',
  intro:
    'If something doesn’t work, this log helps to find out why. It holds codes, counts and times, and never a caption, a name or any sound. It leaves this phone only if you share it.',
  share: 'Share the log',
  shareFailed: 'The log couldn’t be shared. Try again.',
  errors: 'Errors',
  measurements: 'Measurements',
  events: 'Events',
  empty: 'None so far',
} as const;
