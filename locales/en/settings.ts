export const settings = {
  settings: {
    account: 'Account',
  },
};
