import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/profiles';
import { useSickDayPlan } from '@/hooks/useEmergencyCard';

import { SubScreen } from '../navigation/SubScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/States';
import { Text } from '../ui/Text';
import { CallList } from './CallList';
import { SickDayPlanSheet } from './SickDayPlanSheet';

/** Opens when a steroid dose is flagged as vomited. It shows the family's words, and no dose. */
export function SickDayPlanScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const query = useSickDayPlan(profile.id);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <SubScreen
      title={t('sickDayPlan.title')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
    >
      <Banner
        tone="danger"
        title={t('sickDayPlan.urgentTitle')}
        message={t('sickDayPlan.urgentMessage', { name: profile.displayName })}
      />
      <QueryView query={query}>
        {({ plan, contacts }) => (
          <>
            {plan ? (
              <Card caption={t('sickDayPlan.caption')}>
                <Text selectable style={{ fontSize: 18, lineHeight: 27 }}>
                  {plan}
                </Text>
              </Card>
            ) : (
              <Card>
                <Text role="heading" variant="title">
                  {t('sickDayPlan.emptyTitle')}
                </Text>
                <Text>{t('sickDayPlan.emptyMessage', { name: profile.displayName })}</Text>
              </Card>
            )}
            <CallList contacts={contacts} />
            <Button
              variant="secondary"
              icon="create-outline"
              label={t(plan ? 'sickDayPlan.edit' : 'sickDayPlan.write')}
              onPress={() => setIsEditing(true)}
            />
            {isEditing && (
              <SickDayPlanSheet profile={profile} plan={plan} onClose={() => setIsEditing(false)} />
            )}
          </>
        )}
      </QueryView>
    </SubScreen>
  );
}
