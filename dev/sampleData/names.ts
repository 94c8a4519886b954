import type { StudentInput } from '@/domain/student';

const FIRST_NAMES = `Aisha Amara Ben Chloé Daniel Elif Finn Grace Hugo Isla Jonah Kiran Leo Maya
  Noah Olivia Priya Quinn Rosa Sam Tariq Uma Victor Willow Xavier Yusuf Zara Zoë Arjun Bella Callum
  Dina Ewan Freya Gabriel Hana Idris`.split(/\s+/);

const LAST_NAMES = `Khan Okafor Carter Martin Novak Demir O’Brien Liu Silva Murray Weiss Patel Rossi
  Cohen Berg Grant Nair Adams Vega Reid Aziz Sharma Muñoz Hughes Laurent Yilmaz Ahmed Walsh Kowalski
  Tanaka Mensah Clarke Nguyen Ibrahim Evans Costa Fraser Lindqvist Bennett Osei Dunn`.split(/\s+/);

/** Returns up to 37 distinct fictional names. Each `classIndex` pairs them differently. */
export function generateStudentInputs(classIndex: number, studentCount: number): StudentInput[] {
  return Array.from({ length: studentCount }, (_, index) => ({
    firstName: FIRST_NAMES[(index + classIndex * 11) % FIRST_NAMES.length] ?? '',
    lastName: LAST_NAMES[(index + classIndex * 17) % LAST_NAMES.length] ?? null,
    note: null,
  }));
}
