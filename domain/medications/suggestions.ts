export interface Suggestion {
  name: string;
  brandNames: string[];
  isSteroid: boolean;
}

/** Names only: the app never suggests a dose. */
const STEROIDS: Record<string, string[]> = {
  Deflazacort: ['Emflaza', 'Calcort'],
  Prednisolone: [],
  Prednisone: [],
  Vamorolone: ['Agamree'],
  Hydrocortisone: [],
};

const OTHER_MEDICINES: Record<string, string[]> = {
  Givinostat: ['Duvyzat'],
  Eteplirsen: ['Exondys 51'],
  Golodirsen: ['Vyondys 53'],
  Viltolarsen: ['Viltepso'],
  Casimersen: ['Amondys 45'],
  Lisinopril: [],
  Enalapril: [],
  Captopril: [],
  Perindopril: [],
  Ramipril: [],
  Losartan: [],
  Eplerenone: [],
  Spironolactone: [],
  Carvedilol: [],
  Bisoprolol: [],
  Metoprolol: [],
  'Vitamin D3': [],
  Calcium: [],
  'Zoledronic acid': [],
  Alendronate: [],
  Testosterone: [],
  Omeprazole: [],
  Macrogol: [],
  Melatonin: [],
  Paracetamol: [],
  Ibuprofen: [],
};

const MAX_SUGGESTION_COUNT = 4;

const SUGGESTIONS: Suggestion[] = Object.entries({ ...STEROIDS, ...OTHER_MEDICINES }).map(
  ([name, brandNames]) => ({ name, brandNames, isSteroid: name in STEROIDS }),
);

function listNames({ name, brandNames }: Suggestion): string[] {
  return [name, ...brandNames].map((text) => text.toLowerCase());
}

/** Returns the medicines with a name or brand name that starts with `typedName`. */
export function listSuggestions(typedName: string): Suggestion[] {
  const prefix = typedName.trim().toLowerCase();
  if (prefix === '') return [];
  return SUGGESTIONS.filter((suggestion) =>
    listNames(suggestion).some((name) => name.startsWith(prefix)),
  ).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the medicine whose name or brand name is exactly `typedName`, in any case. */
export function findSuggestion(typedName: string): Suggestion | undefined {
  const name = typedName.trim().toLowerCase();
  return SUGGESTIONS.find((suggestion) => listNames(suggestion).includes(name));
}
