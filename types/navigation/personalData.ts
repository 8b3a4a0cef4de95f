export type PersonalDataParams = {
  Duplicates: undefined;
  MergePeople: { personId: string; duplicateId: string };
  PersonalDataSearch: undefined;
  PersonalData: { personId: string };
  AuditLog: undefined;
};
