import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { COUNTRIES, getPostcodeFormat, type Country } from '@/domain/community/regions';
import { useAction } from '@/hooks/useAction';
import { useMessages } from '@/hooks/useMessages';
import type { ProfileForm } from '@/hooks/useProfileForm';

import { Button, IconButton } from '../ui/Button';
import { Card, Divider, ListCard } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { Icon, IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FormTextField, Input } from '../ui/TextField';

interface Props {
  form: ProfileForm;
}

interface CountrySheetProps {
  value: Country | null | undefined;
  onPick(country: Country): void;
  onClose(): void;
}

function CountrySheet({ value, onPick, onClose }: CountrySheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = COUNTRIES.map((country) => ({ country, name: t(`region.countries.${country}`) }))
    .filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()))
    .sort((first, second) => first.name.localeCompare(second.name));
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
        <ListCard>
          {matches.map(({ country, name }) => (
            <ListRow
              key={country}
              role="radio"
              aria-checked={country === value}
              title={name}
              trailing={country === value ? <Icon name="checkmark" /> : null}
              onPress={() => {
                onPick(country);
                onClose();
              }}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

function LocationField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const { field } = useController({ control: form.control, name: 'gridRegion' });
  const [failure, setFailure] = useState<'denied' | 'unavailable' | null>(null);

  const locating = useAction(async () => {
    setFailure(null);
    const result = await location.findGridRegion();
    if (result.status !== 'found') return setFailure(result.status);
    field.onChange(result.gridRegion);
    if (form.formState.isSubmitted) await form.trigger('postcode');
  });

  return (
    <Column gap="sm">
      {field.value ? (
        <Row>
          <IconBadge icon="navigate" />
          <Column isFlexible>
            <Text variant="bodyStrong">{t('region.locationSet')}</Text>
          </Column>
          <IconButton
            icon="close"
            label={t('region.removeLocation')}
            onPress={() => field.onChange(null)}
          />
        </Row>
      ) : (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t('region.useLocation')}
          isLoading={locating.isRunning}
          onPress={locating.run}
        />
      )}
      <ErrorText
        message={failure ? t(`region.locationErrors.${failure}`) : locating.errorMessage}
      />
      <Text variant="small">{t('region.locationHint')}</Text>
    </Column>
  );
}

/** The Nearby opt-in and the region of Profile Create and Edit. */
export function RegionFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const { control } = form;
  const { field: optIn } = useController({
    control,
    name: 'nearbyOptIn',
    rules: { deps: 'postcode' },
  });
  const { field: country, fieldState: countryState } = useController({
    control,
    name: 'country',
    rules: { deps: 'postcode' },
  });
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const { example } = getPostcodeFormat(country.value ?? 'DE');

  return (
    <Card isFlush caption={t('region.caption')}>
      <SwitchRow
        title={t('region.optIn')}
        subtitle={t('region.optInHint')}
        value={optIn.value ?? false}
        onChange={optIn.onChange}
      />
      <Divider />
      <ListRow
        title={t('region.countryLabel')}
        subtitle={t(country.value ? `region.countries.${country.value}` : 'region.chooseCountry')}
        onPress={() => setIsChoosingCountry(true)}
      />
      <Divider />
      <Column style={{ padding: SPACING.md }}>
        <ErrorText message={describeIssue(countryState.error?.message)} />
        <FormTextField
          control={control}
          name="postcode"
          label={t('region.postcodeLabel')}
          hint={t('region.postcodeHint', { example })}
          inputMode={/^\d+$/.test(example) ? 'numeric' : 'text'}
          autoCapitalize="characters"
          autoComplete="postal-code"
          autoCorrect={false}
        />
        <LocationField form={form} />
      </Column>
      {isChoosingCountry && (
        <CountrySheet
          value={country.value}
          onPick={country.onChange}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </Card>
  );
}
