/**
 * The keys of the English `Source`, with any text. The `_one` plural forms are optional because
 * Chinese has none; `resources.test.ts` checks them for the other languages.
 */
export type Translation<Source> = {
  [Key in Exclude<keyof Source, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & Partial<Record<Extract<keyof Source, `${string}_one`>, string>>;
