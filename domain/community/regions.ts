import { countries } from '@/locales/en/countries';

export type Country = keyof typeof countries;
export const COUNTRIES = Object.keys(countries) as Country[];

/** Takes the place of the postcode prefix in a country that has no postcode format here. */
export const WHOLE_COUNTRY_PREFIX = 'ALL';

interface PostcodeFormat {
  /** Matches the part of a postcode that names the region. */
  prefixPattern: RegExp;
  example: string;
}

const TWO_DIGITS: PostcodeFormat = { prefixPattern: /^\d{2}/, example: '10' };
const THREE_DIGITS: PostcodeFormat = { prefixPattern: /^\d{3}/, example: '100' };
const WHOLE_COUNTRY: PostcodeFormat = { prefixPattern: /^ALL$/, example: WHOLE_COUNTRY_PREFIX };

// prettier-ignore
const TWO_DIGIT_COUNTRIES: readonly Country[] = [
  'AT', 'AU', 'BE', 'BG', 'BR', 'CH', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU',
  'IL', 'IT', 'JP', 'KR', 'LT', 'LU', 'LV', 'MX', 'NL', 'NO', 'NZ', 'PL', 'PT', 'RO', 'RS', 'SE',
  'SI', 'SK', 'TR', 'UA', 'ZA',
];

const OTHER_FORMATS: Partial<Record<Country, PostcodeFormat>> = {
  CA: { prefixPattern: /^[A-Z]\d/, example: 'M5' },
  // The postcode area is the one or two letters before the first digit.
  GB: { prefixPattern: /^[A-Z]{1,2}(?![A-Z])/, example: 'SW' },
  IE: { prefixPattern: /^[A-Z]\d/, example: 'D0' },
  IN: THREE_DIGITS,
  US: THREE_DIGITS,
};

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
  if (TWO_DIGIT_COUNTRIES.includes(country)) return TWO_DIGITS;
  return OTHER_FORMATS[country] ?? WHOLE_COUNTRY;
}

export function hasPostcodeAreas(country: Country): boolean {
  return getPostcodeFormat(country) !== WHOLE_COUNTRY;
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
