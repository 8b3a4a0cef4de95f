export type AccountParams = {
  SignIn: undefined;
  Accounts: undefined;
  ServerCode: undefined;
};
