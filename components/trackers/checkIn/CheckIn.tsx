import { useState, type ReactNode } from 'react';

import type { Profile } from '@/domain/profiles';
import { findUnansweredId, listCheckInQuestions } from '@/domain/trackers/checkIn';
import { useLocalNow } from '@/hooks/useNow';
import type { TrackerOverview } from '@/services/trackers';

import { CheckInQuestionPage } from './CheckInQuestionPage';
import { CheckInSummary } from './CheckInSummary';

interface Props {
  profile: Profile;
  overviews: TrackerOverview[];
}

interface Step {
  /** `null` is the summary. */
  trackerId: string | null;
  isFromSummary?: boolean;
}

/** Asks for each daily tracker that has no entry today, then shows the day's answers. */
export function CheckIn({ profile, overviews }: Props): ReactNode {
  const today = useLocalNow(profile.timeZone).date;
  const questions = listCheckInQuestions(overviews, today);
  const [step, setStep] = useState<Step>({ trackerId: findUnansweredId(questions, 0) });
  const index = questions.findIndex(({ tracker }) => tracker.id === step.trackerId);
  const question = questions[index];

  if (!question) {
    return (
      <CheckInSummary
        profile={profile}
        trackers={overviews.map(({ tracker }) => tracker)}
        questions={questions}
        onOpenQuestion={(trackerId) => setStep({ trackerId, isFromSummary: true })}
      />
    );
  }
  const previousId = step.isFromSummary ? undefined : questions[index - 1]?.tracker.id;
  const nextId = step.isFromSummary ? null : findUnansweredId(questions, index + 1);
  return (
    <CheckInQuestionPage
      key={question.tracker.id}
      profile={profile}
      question={question}
      pageIndex={index}
      pageCount={questions.length + 1}
      onBack={previousId ? () => setStep({ trackerId: previousId }) : null}
      onNext={() => setStep({ trackerId: nextId })}
    />
  );
}
