export const iron = {};
