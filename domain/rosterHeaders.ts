export type NameField = 'firstName' | 'lastName' | 'fullName' | 'surnameFirst';

/** A `private` column is never read. An `unrelated` one is read only if the teacher selects it. */
export type HeaderField = NameField | 'role' | 'private' | 'unrelated';

export interface Header {
  field: HeaderField;
  /** Orders the columns of one field: the lowest is read first. */
  priority: number;
  /** True for "Known as", whose cells hold a first name in some exports and a full name in others. */
  isNickname?: boolean;
}

/** In lower case, without accents, separators, a subject ("pupil") or a qualifier ("legal"). */
const HEADER_ALIASES: Record<NameField | 'role', string> = {
  firstName: `firstname firstnames first fname forename forenames givenname givennames given
    christianname prenom vorname voornaam nombre nombres enwcyntaf`,
  lastName: `lastname lastnames last lname surname surnames familyname family secondname namelast
    lastinitial nom nomdefamille nachname familienname achternaam apellido apellidos cyfenw`,
  fullName: `name names fullname fullnames displayname firstlast firstandlastname firstlastname
    namefirstlast forenamesurname firstnamelastname firstnamesurname nameandsurname naam enw`,
  surnameFirst: `lastfirst lastfirstname lastfirstmiddle lastfirstm lastfirstmi namelastfirst
    lastnamefirstname surnameforename surnamefirstname namesurnameforename sortablename`,
  role: 'role roles rolename usertype membertype enrollmenttype enrolmenttype',
};

const FIELDS_BY_ALIAS = new Map(
  Object.entries(HEADER_ALIASES).flatMap(([field, aliases]) =>
    aliases.split(/\s+/).map((alias) => [alias, field as HeaderField] as const),
  ),
);

const SUBJECT = /(?:nameof)?(?:student|pupil|child(?:ren)?|learner|participant)(?:s(?!urname))?/;
const PREFERRED_QUALIFIER = /preferred|chosen/;
const LEGAL_QUALIFIER = /legal|official/;
const NICKNAME = /^(?:nickname|knownas|goesby|(?:preferred|chosen)name)$/;

const CREDENTIAL_WORDS = /\b(?:pass ?(?:word|code|phrase)s?|pwd?|pin|user ?names?|log ?[io]n)\b/;
const PRIVATE_WORDS =
  /\b(?:id|upn|uln|number|code|e ?mail|dob|d o b|birth\w*|phone|mobile|address|postcode)\b/;
const UNRELATED_WORDS =
  /\b(?:parents?|guardian|carer|mother|father|contact|teacher|tutor|staff|middle|class|form|reg|group|section|course|school|house|homeroom|year|grade|gender|sex|status|notes?|comments?)\b/;

/** Converts "Student_FirstName" to "student first name". */
function normalizeHeader(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z\d]+/g, ' ');
}

function findAliasedHeader(key: string): Header | null {
  const keyWithoutSubject = key.replace(SUBJECT, '');
  if (key !== '' && keyWithoutSubject === '') return { field: 'fullName', priority: 1 };
  if (NICKNAME.test(keyWithoutSubject)) return { field: 'fullName', priority: 4, isNickname: true };

  const alias = keyWithoutSubject.replace(PREFERRED_QUALIFIER, '').replace(LEGAL_QUALIFIER, '');
  const field = FIELDS_BY_ALIAS.get(alias);
  if (!field) return null;
  if (PREFERRED_QUALIFIER.test(key)) return { field, priority: 0 };
  if (LEGAL_QUALIFIER.test(key)) return { field, priority: 3 };
  return { field, priority: SUBJECT.test(key) ? 1 : 2 };
}

export function mentionsCredentials(text: string): boolean {
  return CREDENTIAL_WORDS.test(normalizeHeader(text));
}

/** Returns null if `text` is not a known column header. */
export function parseHeader(text: string): Header | null {
  const words = normalizeHeader(text);
  const header = findAliasedHeader(words.replace(/ |\b(?:required|optional)\b/g, ''));
  if (header) return header;
  if (CREDENTIAL_WORDS.test(words) || PRIVATE_WORDS.test(words))
    return { field: 'private', priority: 0 };
  return UNRELATED_WORDS.test(words) ? { field: 'unrelated', priority: 0 } : null;
}

export function isNameHeader(header: Header | null): boolean {
  return header !== null && !['role', 'private', 'unrelated'].includes(header.field);
}
