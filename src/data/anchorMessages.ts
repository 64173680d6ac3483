/** Anchor wording. It can be read on a locked screen, so it says nothing about the user. */
export const ANCHOR_MESSAGES = [
  { title: 'Feet on the floor', body: 'Notice what is holding you up. Tap for one easy minute.' },
  { title: 'A small pause', body: 'Whatever is next can wait sixty seconds.' },
  { title: 'Shoulders', body: 'Let them drop a little. Tap to breathe for a minute.' },
  { title: 'Look up', body: 'Find one colour you like, then take a slow minute.' },
  { title: 'Right here', body: 'One soft breath in, and a longer one out.' },
  { title: 'Listen', body: 'What is the furthest sound you can hear? Stay for a minute.' },
  { title: 'Your hands', body: 'Warm or cool? Let them rest while you breathe.' },
  { title: 'One minute', body: 'Nothing to fix. Just a few easy breaths.' },
  { title: 'Soften your jaw', body: 'Let a little space in. Tap when you’re ready.' },
  { title: 'The air around you', body: 'Notice it on your skin, then follow a breath or two.' },
  { title: 'Lean back', body: 'Let the chair or the ground take your weight for a minute.' },
  { title: 'Between things', body: 'There is room here for five slow breaths.' },
  { title: 'Underfoot', body: 'The ground is still there. Tap to spend a minute on it.' },
] as const;
