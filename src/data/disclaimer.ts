export const DISCLAIMER =
  'Underfoot is a wellness app. It is not a medical device or a substitute for professional care. If you are in crisis, contact a professional or emergency services.';
