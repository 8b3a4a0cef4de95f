export type AccountParams = {
  SignIn: undefined;
  AcceptInvitation: undefined;
  ResetPassword: undefined;
  /** The server redirects here with one of the two parameters. */
  CompanySignIn: { code?: string; error?: string } | undefined;
  EnterServer: undefined;
  ScanServer: undefined;
  ChangePassword: undefined;
  Accounts: undefined;
  Account: { userId: string };
  InviteAccount: { userId: string };
  EditAccount: { userId: string };
  ServerCode: undefined;
};
