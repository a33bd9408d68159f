import type { Entry } from '../../domain/catalogue/schemas';

/** An entry with its nation's name in the app's language. */
export interface LabelledEntry extends Entry {
  nationName: string;
}
