import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import type { Profile } from '@/domain/profiles';
import { questionKind, type Question } from '@/domain/visitReport/questions';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useQuestions } from '@/hooks/useVisitReport';
import { buildUpdate } from '@/storage/recordStore';

import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon, IconBadge } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/States';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { QuestionSheet } from './QuestionSheet';

interface RowProps {
  question: Question;
  onEdit(): void;
}

function QuestionRow({ question, onEdit }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { records } = useAccount();
  const confirmSave = useSaveFeedback();
  const { text, isAsked } = question;
  const saveAsked = (value: boolean): Promise<void> =>
    records.commitWrites([buildUpdate(questionKind, question, { isAsked: value })]);
  const reopening = useAction(() => saveAsked(false), { showsErrorToast: true });
  const marking = useAction(
    async () => {
      await saveAsked(true);
      confirmSave(t('questions.markedAsked'), { label: t('common.undo'), onPress: reopening.run });
    },
    { showsErrorToast: true },
  );
  return (
    <Row gap="none" align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={isAsked}
        aria-label={t('questions.askedNamed', { text })}
        onPress={() => (isAsked ? reopening : marking).run()}
        style={styles.checkbox}
      >
        <Icon
          name={isAsked ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isAsked ? colors.accent : undefined}
        />
      </Touchable>
      <Touchable
        aria-label={t('questions.editNamed', { text })}
        onPress={onEdit}
        style={styles.text}
      >
        <Text color={isAsked ? 'secondaryText' : 'text'}>{text}</Text>
      </Touchable>
    </Row>
  );
}

export function QuestionList({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const query = useQuestions(profile.id);
  const [sheet, setSheet] = useState<{ question?: Question } | null>(null);
  const [showsAsked, setShowsAsked] = useState(false);
  const open = query.data?.filter(({ isAsked }) => !isAsked) ?? [];
  const asked = query.data?.filter(({ isAsked }) => isAsked).reverse() ?? [];
  const renderRow = (question: Question): ReactNode => (
    <QuestionRow key={question.id} question={question} onEdit={() => setSheet({ question })} />
  );
  return (
    <QueryView query={query}>
      {() => (
        <Column gap="sm">
          <Text role="heading" variant="heading">
            {t('questions.title')}
          </Text>
          <ListCard>
            {open.map(renderRow)}
            <ListRow
              title={t('questions.add')}
              titleColor="accent"
              subtitle={open.length === 0 ? t('questions.empty') : undefined}
              leading={<IconBadge icon="add" />}
              trailing={null}
              onPress={() => setSheet({})}
            />
          </ListCard>
          {open.length > 0 && <Text variant="small">{t('questions.hint')}</Text>}
          {asked.length > 0 && (
            <Button
              variant="plain"
              label={
                showsAsked
                  ? t('questions.hideAsked')
                  : t('questions.showAsked', { count: asked.length })
              }
              onPress={() => setShowsAsked(!showsAsked)}
            />
          )}
          {showsAsked && asked.length > 0 && <ListCard>{asked.map(renderRow)}</ListCard>}
          {sheet && <QuestionSheet profile={profile} {...sheet} onClose={() => setSheet(null)} />}
        </Column>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: 68, paddingLeft: SPACING.xs, alignItems: 'center' },
  text: { flex: 1, minHeight: 56, paddingVertical: 10, paddingRight: SPACING.md },
});
