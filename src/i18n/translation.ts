/** The keys of an English resource with any string as each value, so a missing key fails `tsc`. */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
