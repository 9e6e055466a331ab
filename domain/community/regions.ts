interface PostcodeFormat {
  /** Matches the part of a postcode that names the region. */
  prefixPattern: RegExp;
  example: string;
}

const TWO_DIGITS: PostcodeFormat = { prefixPattern: /^\d{2}/, example: '10' };
const THREE_DIGITS: PostcodeFormat = { prefixPattern: /^\d{3}/, example: '100' };

// prettier-ignore
const TWO_DIGIT_COUNTRIES = [
  'AT', 'AU', 'BE', 'BG', 'BR', 'CH', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU',
  'IL', 'IT', 'JP', 'KR', 'LT', 'LU', 'LV', 'MX', 'NL', 'NO', 'NZ', 'PL', 'PT', 'RO', 'RS', 'SE',
  'SI', 'SK', 'TR', 'UA', 'ZA',
] as const;

const OTHER_FORMATS = {
  CA: { prefixPattern: /^[A-Z]\d/, example: 'M5' },
  // The postcode area is the one or two letters before the first digit.
  GB: { prefixPattern: /^[A-Z]{1,2}(?![A-Z])/, example: 'SW' },
  IE: { prefixPattern: /^[A-Z]\d/, example: 'D0' },
  IN: THREE_DIGITS,
  US: THREE_DIGITS,
} satisfies Record<string, PostcodeFormat>;

export type Country = (typeof TWO_DIGIT_COUNTRIES)[number] | keyof typeof OTHER_FORMATS;
export const COUNTRIES = [...TWO_DIGIT_COUNTRIES, ...Object.keys(OTHER_FORMATS)] as Country[];

const GRID_CELL_KM = 10;
const KM_PER_DEGREE = 111.2;

export interface PostcodeRegion {
  country: Country;
  prefix: string;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export function findCountry(code: string | null | undefined): Country | null {
  return COUNTRIES.find((country) => country === code) ?? null;
}

export function getPostcodeFormat(country: Country): PostcodeFormat {
  const formats: Partial<Record<Country, PostcodeFormat>> = OTHER_FORMATS;
  return formats[country] ?? TWO_DIGITS;
}

/** Returns the region's part of a whole or partial postcode, or `null` if it is too short. */
export function parsePostcodePrefix(country: Country, text: string): string | null {
  const postcode = text.normalize('NFKC').toUpperCase().replace(/[\s-]/g, '');
  return getPostcodeFormat(country).prefixPattern.exec(postcode)?.[0] ?? null;
}

export function encodePostcodeRegion({ country, prefix }: PostcodeRegion): string {
  return `post:${country}:${prefix}`;
}

export function decodePostcodeRegion(regionCode: string | null | undefined): PostcodeRegion | null {
  const [, countryCode, prefix] = regionCode?.split(':') ?? [];
  const country = findCountry(countryCode);
  return country && prefix ? { country, prefix } : null;
}

/** Returns the code of the cell around `coordinates`. Cells are 10 km wide at every latitude. */
export function encodeGridRegion({ latitude, longitude }: Coordinates): string {
  const cellHeight = GRID_CELL_KM / KM_PER_DEGREE;
  const row = Math.floor(latitude / cellHeight);
  const rowLatitudeRadians = ((row + 0.5) * cellHeight * Math.PI) / 180;
  const column = Math.floor((longitude * Math.cos(rowLatitudeRadians)) / cellHeight);
  return `grid:${row}:${column}`;
}
