/** One hour of one day of the week. */
export interface TimeSlot {
  /** 0 (Monday) to 6 (Sunday). */
  weekday: number;
  /** 0 to 23. */
  hour: number;
}
