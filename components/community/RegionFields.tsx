import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import {
  getPostcodeFormat,
  hasPostcodeAreas,
  WHOLE_COUNTRY_PREFIX,
  type Country,
} from '@/domain/community/regions';
import { useAction } from '@/hooks/useAction';
import { useMessages } from '@/hooks/useMessages';
import type { ProfileForm } from '@/hooks/useProfileForm';

import { Button, IconButton } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';
import { CountrySheet } from './CountrySheet';

interface Props {
  form: ProfileForm;
}

/** The postcode, or a switch for the whole of a country that has no postcode areas. */
function AreaField({ form, country }: Props & { country: Country }): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const { field, fieldState } = useController({ control: form.control, name: 'postcode' });
  const { example } = getPostcodeFormat(country);

  if (hasPostcodeAreas(country)) {
    return (
      <FormTextField
        control={form.control}
        name="postcode"
        label={t('region.postcodeLabel')}
        hint={t('region.postcodeHint', { example })}
        inputMode={/^\d+$/.test(example) ? 'numeric' : 'text'}
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
      />
    );
  }
  return (
    <>
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('region.wholeCountry', { country: t(`region.countries.${country}`) })}
          subtitle={t('region.wholeCountryHint')}
          value={field.value === WHOLE_COUNTRY_PREFIX}
          onChange={(isOn) => field.onChange(isOn ? WHOLE_COUNTRY_PREFIX : '')}
        />
      </View>
      <ErrorText message={describeIssue(fieldState.error?.message)} />
    </>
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

  function pickCountry(picked: Country): void {
    if (!hasPostcodeAreas(picked)) form.setValue('postcode', WHOLE_COUNTRY_PREFIX);
    else if (form.getValues('postcode') === WHOLE_COUNTRY_PREFIX) form.setValue('postcode', '');
    country.onChange(picked);
  }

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
      <Column style={styles.area}>
        <ErrorText message={describeIssue(countryState.error?.message)} />
        <AreaField form={form} country={country.value ?? 'DE'} />
        <LocationField form={form} />
      </Column>
      {isChoosingCountry && (
        <CountrySheet
          value={country.value}
          onPick={pickCountry}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  area: { padding: SPACING.md },
  switchRow: { marginHorizontal: -SPACING.md, marginTop: -SPACING.md },
});
