export const stockImport = {};
