export const accountCodes = '';
