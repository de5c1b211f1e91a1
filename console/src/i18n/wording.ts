/** The shape of one language's texts, which the other language has to match key for key. */
export type Wording<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Wording<Texts[Key]>;
};

/** Each area adds its namespace here by declaration merging, beside its `addWording` call. */
export interface Namespaces {
  shell: typeof import('./shell').ja;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'shell';
    resources: Namespaces;
  }
}
