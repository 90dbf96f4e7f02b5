import type { Celebration, Common, Mass, ReadingKind } from '../vocabulary';

export interface AppointedPassage {
  /** One passage. "cf. " marks an adapted verse. Empty for an acclamation with no known verse. */
  citation: string;
  /** The citation of a psalm's refrain, or its first words in Latin if it is not scripture. */
  response?: string;
}

export interface AppointedReading extends AppointedPassage {
  kind: ReadingKind;
  /** Marks the Gospel that is read before Palm Sunday's procession. */
  procession?: boolean;
  alternatives: (AppointedPassage & { shorterForm: boolean })[];
}

/** A hymn that is sung before the Gospel acclamation. */
export interface AppointedSequence {
  hymn: 'victimae-paschali' | 'veni-sancte-spiritus';
  optional: boolean;
}

export interface AppointedSet {
  celebration: Celebration;
  mass: Mass;
  /** True for a saint who is only commemorated, and so takes the weekday's readings. */
  fromWeekday: boolean;
  common?: Common;
  /** In the order they are read. */
  readings: AppointedReading[];
  sequence?: AppointedSequence;
}
