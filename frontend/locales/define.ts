type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/** English also needs the singular of each `_other` key; Japanese has no such form. */
type Singulars<Source> = {
  [Key in keyof Source as Key extends `${infer Stem}_other` ? `${Stem}_one` : never]: string;
};

/** One subject's text. The compiler refuses a key that one language has and the other lacks. */
export function defineMessages<Source>(messages: {
  ja: Source;
  en: NoInfer<Translation<Source> & Singulars<Source>>;
}): typeof messages {
  return messages;
}
