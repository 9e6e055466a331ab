import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COUNTRIES, type Country } from '@/domain/community/regions';

import { ListCard } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Input } from '../ui/TextField';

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
  const matches = COUNTRIES.map((country) => ({ country, name: t(`region.countries.${country}`) }))
    .filter(({ name }) => normalizeName(name).includes(normalizeName(search)))
    .sort((first, second) => collator.compare(first.name, second.name));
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
            {matches.map(({ country, name }) => (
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
    </Sheet>
  );
}
