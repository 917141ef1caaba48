import type * as en from "./en";

export type Messages = typeof en;

/** Chinese has a single plural category, so it omits the `_one` keys. */
type Translated<Group> = {
  [Key in keyof Group as Exclude<Key, `${string}_one`>]: Group[Key] extends string ? string : Translated<Group[Key]>;
};

export type Translation<GroupName extends keyof Messages> = Translated<Messages[GroupName]>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}
