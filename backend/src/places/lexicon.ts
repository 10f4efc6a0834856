/** What search knows of Spanish, Basque and English. All of it is in folded words. */

/** Riders add these where the data may not have them: "calle de la Paz" for "PAZ". */
const FILLERS = new Set(
  `de del el la las los y en no n num the of in at
   calle c av avda avenida paseo barrio bo parada
   kalea kale etorbidea auzoa street st road avenue stop`.split(/\s+/),
);

/** Landmarks that a stop's name may give in one language only. */
const EQUIVALENTS = [
  'aeropuerto aireportua airport',
  'ambulatorio anbulatorioa',
  'ayuntamiento udaletxea',
  'cementerio hilerria cemetery',
  'colegio escuela ikastetxea eskola school',
  'estacion geltokia station',
  'hospital ospitalea',
  'iglesia eliza church',
  'museo museoa museum',
  'parque parkea park',
  'playa hondartza beach',
  'plaza enparantza square',
  'polideportivo kiroldegia',
  'puente zubia bridge',
  'puerto portua harbour',
  'universidad unibertsitatea university',
].map((group) => group.split(' '));

const BASQUE_SPELLINGS: [RegExp, string][] = [
  [/ch/g, 'tx'],
  [/gu(?=[ei])/g, 'g'],
  [/c(?=[ei])/g, 'z'],
  [/qu|c/g, 'k'],
  [/v/g, 'b'],
  [/y/g, 'i'],
];

export const isFiller = (word: string): boolean => FILLERS.has(word);

export const equivalentsOf = (word: string): string[] =>
  EQUIVALENTS.find((group) => group.includes(word)) ?? [];

/** One sound, one spelling: "guernica" is "gernika". */
export const inBasqueSpelling = (word: string): string =>
  BASQUE_SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), word);
