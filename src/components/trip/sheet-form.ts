/** A sheet passes its dismissal to the form inside it, which saves its input or asks before discarding it. */
export interface SheetForm {
  requestClose: () => void;
}
