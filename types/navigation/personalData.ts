export type PersonalDataParams = {
  Duplicates: undefined;
  AuditLog: undefined;
};
