/** The fictional demo family's test login. */
export const DEMO_LOGIN = {
  email: 'demo@example.org',
  phrase:
    'pipe crop since stove mercy gold crush puppy bind ankle rug design truly provide supply barely music path fever acquire dutch library predict want',
};
