interface TextTree {
  [key: string]: string | TextTree;
}

type Translation<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string
    ? string
    : Translation<Tree[Key]>;
};

interface Texts<English> {
  en: English;
  es: Translation<NoInfer<English>>;
  eu: Translation<NoInfer<English>>;
}

/** One namespace. The English texts set the keys that the other two must have. */
export const defineTexts = <const English extends TextTree>(
  texts: Texts<English>,
): Texts<English> => texts;
