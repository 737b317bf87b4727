/** Each entry is a word in full, followed by the ways in which people shorten it. */
function byShortForm(entries: string[]): Map<string, string> {
  return new Map(
    entries.flatMap((entry) => {
      const forms = entry.split(' ');
      return forms.map((form) => [form, forms[0] ?? form] as const);
    }),
  );
}

export const DIRECTIONS = byShortForm([
  'north n',
  'south s',
  'east e',
  'west w',
  'northeast ne',
  'northwest nw',
  'southeast se',
  'southwest sw',
]);

/** Types that follow the name, as in "Main Street" and "Potsdamer Straße". */
export const TRAILING_TYPES = byShortForm([
  'allee',
  'alley aly',
  'avenue ave av avn',
  'boulevard blvd bvd bd boul',
  'bypass byp',
  'causeway cswy',
  'circle cir circ',
  'close cl',
  'court ct crt',
  'crescent cres',
  'drive dr drv',
  'expressway expy',
  'freeway fwy',
  'gasse',
  'highway hwy hiway',
  'lane ln',
  'loop',
  'parkway pkwy pky pkway',
  'place pl',
  'platz',
  'plaza plz',
  'road rd',
  'square sq',
  'straat',
  'strasse str',
  'street st',
  'terrace ter terr tce',
  'trail trl',
  'turnpike tpke',
  'way wy',
  'weg',
]);

/** "Pl." and "St." stand for either, so these count as one type. */
export const SAME_TYPES = byShortForm(['place platz', 'street strasse straat']);

/** Types that come before the name, as in "Calle Mayor" and "Rue Capois". */
export const LEADING_TYPES = byShortForm([
  'avenida avda avinguda',
  'avenue ave av',
  'boulevard blvd bd boul',
  'calle carrer',
  'camino',
  'carretera ctra carr',
  'chemin',
  'impasse imp',
  'paseo',
  'plaza plz pza',
  'rua',
  'rue',
  'via',
]);

/** Types that German and Dutch join to the name: "Hauptstraße", "Hauptstr.". */
export const JOINED_TYPE = /^([a-z]{3,}?)(strasse|str|platz|allee|gasse|weg|straat)$/;

/** Words that are shortened wherever they stand, in the names of streets and of towns. */
export const NAME_WORDS = byShortForm([
  'beach bch',
  'caddesi cad cd',
  'center ctr centre',
  'county cty',
  'cove cv',
  'creek crk',
  'crossing xing',
  'extension ext',
  'fort ft',
  'gardens gdns',
  'harbor hbr harbour',
  'heights hts',
  'junction jct',
  'junior jr',
  'lake lk',
  'mount mt',
  'mountain mtn',
  'park pk',
  'point pt',
  'ridge rdg',
  'route rte rt',
  'sokak sok sk sokagi',
  'springs spgs',
  'valley vly',
  'village vlg',
]);

/** What a word means before a name: "St Andrews" is a saint, "Andrews St" a street. */
export const TITLES = byShortForm(['saint st sankt', 'sainte ste', 'doctor dr', 'santa sta']);

/** The words before the number of a numbered road: "US 98", "State Road 77", "Co Hwy 30A". */
export const ROAD_CLASSES = new Set(
  'us u s state sr county co cr fm highway hwy hiway route road rd'.split(' '),
);

/** In order, so that "fifth" is the fifth. */
export const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');
