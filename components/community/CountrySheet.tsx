import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COUNTRIES, type Country } from '@/domain/community/regions';

import { ListCard } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Input } from '../ui/TextField';

const MAX_ROW_COUNT = 7;
/** Listed before anything is typed: countries that use the app's language. */
const SUGGESTED_COUNTRIES: readonly Country[] = ['AU', 'CA', 'IE', 'NZ', 'GB', 'US'];

interface Props {
  value: Country | null | undefined;
  onPick(country: Country): void;
  onClose(): void;
}

/** Drops case and accents, so that "reunion" finds Réunion. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

export function CountrySheet({ value, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const collator = new Intl.Collator();
  const query = normalizeName(search);
  const getMatchIndex = (name: string): number => normalizeName(name).indexOf(query);
  const matches = COUNTRIES.filter(
    (country) => query !== '' || country === value || SUGGESTED_COUNTRIES.includes(country),
  )
    .map((country) => ({ country, name: t(`region.countries.${country}`) }))
    .filter(({ name }) => getMatchIndex(name) >= 0)
    .sort(
      (first, second) =>
        getMatchIndex(first.name) - getMatchIndex(second.name) ||
        collator.compare(first.name, second.name),
    );
  return (
    <Sheet title={t('region.chooseCountry')} onClose={onClose}>
      <Input
        label={t('region.searchCountries')}
        placeholder={t('region.searchCountries')}
        inputMode="search"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      {matches.length === 0 ? (
        <Text color="secondaryText">{t('region.noCountry')}</Text>
      ) : (
        <View role="radiogroup" aria-label={t('region.countryLabel')}>
          <ListCard>
            {matches.slice(0, MAX_ROW_COUNT).map(({ country, name }) => (
              <RadioRow
                key={country}
                title={name}
                isSelected={country === value}
                onPress={() => {
                  onPick(country);
                  onClose();
                }}
              />
            ))}
          </ListCard>
        </View>
      )}
      {(query === '' || matches.length > MAX_ROW_COUNT) && (
        <Text variant="small">{t('region.moreCountries')}</Text>
      )}
    </Sheet>
  );
}
