export * from './MemberPickers';
