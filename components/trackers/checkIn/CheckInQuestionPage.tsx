import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import { getTrackerAppearance } from '@/domain/trackers/catalogue';
import { listQuickAnswers, type CheckInQuestion } from '@/domain/trackers/checkIn';
import { buildAnswerFormSchema, formatValueForInput } from '@/domain/trackers/forms';
import type { EntryValue } from '@/domain/trackers/records';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMessages } from '@/hooks/useMessages';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import { saveCheckInAnswer } from '@/services/trackers';
import { sleepMs } from '@/utils/async';

import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/ConfirmSheet';
import { ErrorText } from '../../ui/Field';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { PagedScreen } from '../PagedScreen';
import { PageHeading } from '../PageHeading';
import { ValueInput } from '../ValueInput';
import { AnswerGrid } from './AnswerGrid';

/** The answer stays visible this long, so that an unsteady second tap misses the next question. */
const CONFIRMATION_MS = 400;

interface Props {
  profile: Profile;
  question: CheckInQuestion;
  pageIndex: number;
  pageCount: number;
  onBack: (() => void) | null;
  onNext(): void;
}

export function CheckInQuestionPage(props: Props): ReactNode {
  const { profile, question, pageIndex, pageCount, onBack, onNext } = props;
  const { tracker, answer, previousEntry } = question;
  const { t } = useTranslation();
  const account = useAccount();
  const { haptics } = useAdapters();
  const { decimalSeparator, formatTime } = useFormatter();
  const { describeIssue } = useMessages();
  const { getTrackerName, getPrompt, getScaleEnds, formatBareValue, formatValue } =
    useTrackerLabels();

  const quickAnswers = listQuickAnswers(tracker);
  const [isTyping, setIsTyping] = useState(
    answer ? !quickAnswers.includes(answer.value) : quickAnswers.length === 0,
  );
  const [tappedValue, setTappedValue] = useState<EntryValue>();
  const [blockedMove, setBlockedMove] = useState<{ run(): void } | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildAnswerFormSchema(tracker)),
    defaultValues: { value: answer ? formatValueForInput(answer.value, decimalSeparator) : '' },
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const guard = useDiscardGuard(formState.isDirty);

  const saving = useAction(async (value: EntryValue) => {
    setTappedValue(value);
    const confirmation = sleepMs(CONFIRMATION_MS);
    await saveCheckInAnswer(account, profile, question, value);
    haptics.signalSuccess();
    await confirmation;
    onNext();
  });

  function requestMove(move: () => void): void {
    if (saving.isRunning) return;
    if (formState.isDirty) setBlockedMove({ run: move });
    else move();
  }

  const [lowLabel, highLabel] = getScaleEnds(tracker);
  const quickInput = (
    <>
      {tracker.valueType === 'scale0to10' && (
        <Row justify="space-between" wraps>
          <Text color="secondaryText">{`0 · ${lowLabel}`}</Text>
          <Text color="secondaryText">{`10 · ${highLabel}`}</Text>
        </Row>
      )}
      <AnswerGrid
        label={getPrompt(tracker)}
        options={quickAnswers.map((value) => ({ value, label: formatBareValue(value) }))}
        value={saving.isRunning ? tappedValue : answer?.value}
        onChange={(value) => void saving.run(value)}
      />
      {tracker.valueType === 'count' && (
        <Button
          variant="plain"
          label={t('checkIn.otherNumber')}
          onPress={() => setIsTyping(true)}
        />
      )}
    </>
  );
  const typedInput = (
    <ValueInput
      tracker={tracker}
      latestValue={previousEntry?.value}
      text={field.value}
      error={describeIssue(fieldState.error?.message)}
      onChange={field.onChange}
    />
  );
  const footer = (
    <>
      <ErrorText message={saving.errorMessage} />
      <Row wraps>
        {onBack && (
          <Button variant="neutral" label={t('common.back')} onPress={() => requestMove(onBack)} />
        )}
        <Button
          variant="secondary"
          label={t(answer && !saving.isRunning ? 'checkIn.keep' : 'checkIn.skip')}
          onPress={() => requestMove(onNext)}
          style={{ flexGrow: 1 }}
        />
        {isTyping && (
          <Button
            label={t('common.save')}
            onPress={handleSubmit(({ value }) => saving.run(value))}
            style={{ flexGrow: 2 }}
          />
        )}
      </Row>
    </>
  );

  return (
    <PagedScreen
      caption={t('checkIn.titleFor', { name: profile.displayName })}
      pageIndex={pageIndex}
      pageCount={pageCount}
      footer={footer}
    >
      <Column justify="center" style={{ flexGrow: 1 }}>
        <PageHeading
          {...getTrackerAppearance(tracker)}
          title={getTrackerName(tracker)}
          message={isTyping ? undefined : getPrompt(tracker)}
        />
        {answer && !saving.isRunning && (
          <Text variant="small" numberOfLines={3} isCentered>
            {t('checkIn.replaces', {
              value: formatValue(tracker, answer.value),
              time: formatTime(answer.localTime),
            })}
          </Text>
        )}
      </Column>
      {isTyping ? typedInput : quickInput}
      <DiscardSheet {...guard} />
      <DiscardSheet
        isAsking={blockedMove !== null}
        discardChanges={() => blockedMove?.run()}
        keepEditing={() => setBlockedMove(null)}
      />
    </PagedScreen>
  );
}
